import { View } from "react-native";

import type { PlatformViews } from "@/services/platformViews";

/** Each view exposes its props, so tests can read them and fire its events. */
export const fakeViews: PlatformViews = {
  DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
  RouteMap: (props) => <View testID="route-map" {...props} />,
};
