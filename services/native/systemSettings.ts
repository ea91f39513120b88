import { applicationId } from "expo-application";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { openSettings } from "expo-linking";
import { Appearance, Platform } from "react-native";

import type { SystemSettings } from "../systemSettings";

// iOS lets an app open only its own settings page.
export const systemSettings: SystemSettings = {
  async openAppSettings() {
    if (Platform.OS === "ios") return openSettings();
    await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
      data: `package:${applicationId}`,
    });
  },
  async openLocationSettings() {
    if (Platform.OS === "ios") return openSettings();
    await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS);
  },
  setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
  setScreenKeptAwake: (isKeptAwake) =>
    isKeptAwake ? activateKeepAwakeAsync() : deactivateKeepAwake(),
};
