import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { TripDraft } from "@/domain/trips";

export type TabParams = {
  Trips: undefined;
  Record: undefined;
  Stats: undefined;
  More: undefined;
};

export type TripFormParams =
  { mode: "create" } | { mode: "recorded" } | { mode: "edit" | "return"; tripId: string };

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  TripForm: TripFormParams;
  /** Without a `driverId`, the form adds a driver. */
  DriverForm: { driverId?: string };
  /** If no vehicle has `vehicleId`, the form adds one with that id. */
  VehicleForm: { vehicleId: string };
  Drivers: undefined;
  TripMap: { trip: TripDraft };
  Vehicles: undefined;
  Tags: undefined;
  TagForm: { tagId?: string };
  Badges: undefined;
  ThemePicker: undefined;
  Print: undefined;
  Backup: undefined;
  Restore: undefined;
  Export: undefined;
  BugReport: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}
