import { type ReactElement, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { PlatformViewsContext } from "@/context/PlatformViewsContext";
import { StoresContext } from "@/context/StoresContext";
import type { PlatformViews } from "@/services/platformViews";
import { launchApp } from "@/store/launch";
import type { Stores } from "@/store/state";

import { AppShell } from "./shell/AppShell";

type AppProps = { stores: Stores; views: PlatformViews };

export function App({ stores, views }: AppProps): ReactElement {
  useEffect(() => {
    void launchApp(stores);
  }, [stores]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StoresContext value={stores}>
            <PlatformViewsContext value={views}>
              <AppShell />
            </PlatformViewsContext>
          </StoresContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
