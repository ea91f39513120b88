import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { useRecorder, useTripLog } from "@/context/StoresContext";
import { useInterruptedDriverForm } from "@/hooks/useInterruptedDriverForm";

import { TabFrame } from "../tabs/frame/TabFrame";
import { MoreTab } from "../tabs/more";
import { RecordTab } from "../tabs/record";
import { StatsTab } from "../tabs/stats";
import { TripsTab } from "../tabs/trips";
import type { ScreenProps, TabParams } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs({ navigation }: ScreenProps<"Tabs">): ReactElement {
  const hasDrivers = useTripLog((log) => log.drivers.length > 0);
  const hasRecording = useRecorder((state) => state.recording !== null);
  useInterruptedDriverForm(({ driverId }) => {
    // Without drivers, every tab already shows the form.
    if (hasDrivers) navigation.navigate("DriverForm", { driverId });
  });

  return (
    <Tab.Navigator
      initialRouteName={hasRecording ? "Record" : "Trips"}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Trips">{() => <TabFrame Content={TripsTab} />}</Tab.Screen>
      <Tab.Screen name="Record">{() => <TabFrame Content={RecordTab} />}</Tab.Screen>
      <Tab.Screen name="Stats">{() => <TabFrame Content={StatsTab} />}</Tab.Screen>
      <Tab.Screen name="More">{() => <TabFrame Content={MoreTab} />}</Tab.Screen>
    </Tab.Navigator>
  );
}
