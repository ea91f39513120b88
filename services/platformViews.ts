import type { ComponentType } from "react";

import type { Theme } from "@/constants/themes";

import type { DateTimePickerProps } from "./dateTimePicker";

export type Themed<Props> = Props & { theme: Theme };

/** The native-only views that an entry point hands to the app. */
export type PlatformViews = {
  DateTimePicker: ComponentType<Themed<DateTimePickerProps>>;
};
