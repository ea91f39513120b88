import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { useTripLog } from "@/context/StoresContext";

import { BackupScreen } from "../screens/Backup";
import { BadgesScreen } from "../screens/Badges";
import { BugReportScreen } from "../screens/BugReport";
import { DriverFormScreen } from "../screens/DriverForm";
import { DriversScreen } from "../screens/Drivers";
import { ExportScreen } from "../screens/Export";
import { LoadErrorScreen } from "../screens/LoadError";
import { PrintScreen } from "../screens/Print";
import { RestoreScreen } from "../screens/Restore";
import { TagFormScreen } from "../screens/TagForm";
import { TagsScreen } from "../screens/Tags";
import { ThemePickerScreen } from "../screens/ThemePicker";
import { TripFormScreen } from "../screens/TripForm";
import { TripMapScreen } from "../screens/TripMap";
import { VehicleFormScreen } from "../screens/VehicleForm";
import { VehiclesScreen } from "../screens/Vehicles";
import type { StackParams } from "./routes";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackParams>();

// The full-screen back gesture of iOS 26 would compete with row swipes and the map.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** No screen is a native modal, because one would cover the sheets and toasts. */
export function RootStack(): ReactElement {
  const hasLoadFailed = useTripLog((log) => log.loadStatus === "failed");
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={hasLoadFailed ? LoadErrorScreen : Tabs} />
      <Stack.Screen name="TripForm" component={TripFormScreen} />
      <Stack.Screen name="DriverForm" component={DriverFormScreen} />
      <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
      <Stack.Screen name="Drivers" component={DriversScreen} />
      <Stack.Screen name="TripMap" component={TripMapScreen} />
      <Stack.Screen name="Vehicles" component={VehiclesScreen} />
      <Stack.Screen name="Tags" component={TagsScreen} />
      <Stack.Screen name="TagForm" component={TagFormScreen} />
      <Stack.Screen name="Badges" component={BadgesScreen} />
      <Stack.Screen name="ThemePicker" component={ThemePickerScreen} />
      <Stack.Screen name="Print" component={PrintScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="BugReport" component={BugReportScreen} />
    </Stack.Navigator>
  );
}
