import type { ComponentType } from "react";

import type { Theme } from "@/constants/themes";

import type { DateTimePickerProps } from "./dateTimePicker";
import type { RouteMapProps } from "./routeMap";

export type Themed<Props> = Props & { theme: Theme };

/** The native-only views that an entry point hands to the app. */
export type PlatformViews = {
  DateTimePicker: ComponentType<Themed<DateTimePickerProps>>;
  /** Null in a build without a Maps API key. */
  RouteMap: ComponentType<Themed<RouteMapProps>> | null;
};
