import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

export type TabParams = {
  Trips: undefined;
  Record: undefined;
  Stats: undefined;
  More: undefined;
};

export type TripFormParams =
  { mode: "create" } | { mode: "recorded" } | { mode: "edit"; tripId: string };

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  LoadError: undefined;
  TripForm: TripFormParams;
  /** Without a `driverId`, the form adds a driver. */
  DriverForm: { driverId?: string };
  /** If no vehicle has `vehicleId`, the form adds one with that id. */
  VehicleForm: { vehicleId: string };
  Drivers: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}
