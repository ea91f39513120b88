import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { App } from "@/app/App";
import { nativeServices, nativeViews } from "@/services/native";
import { createStores } from "@/store/createStores";

// Defines the location task at module scope: Android runs it with no component mounted.
const stores = createStores(nativeServices);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { stores, views: nativeViews }));
