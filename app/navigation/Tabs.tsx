import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { TabFrame } from "../tabs/frame/TabFrame";
import { RecordTab } from "../tabs/record";
import { TripsTab } from "../tabs/trips";
import type { TabParams } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Trips">{() => <TabFrame Content={TripsTab} />}</Tab.Screen>
      <Tab.Screen name="Record">{() => <TabFrame Content={RecordTab} />}</Tab.Screen>
      <Tab.Screen name="Stats">{() => <TabFrame Content={() => null} />}</Tab.Screen>
      <Tab.Screen name="More">{() => <TabFrame Content={() => null} />}</Tab.Screen>
    </Tab.Navigator>
  );
}
