import { nativeApplicationVersion } from "expo-application";
import { modelName, osVersion } from "expo-device";
import { getLocales } from "expo-localization";
import { Platform } from "react-native";

import type { DeviceInfo } from "../deviceInfo";

const UNKNOWN = "unknown";

export const deviceInfo: DeviceInfo = {
  appVersion: nativeApplicationVersion ?? UNKNOWN,
  deviceModel: modelName ?? UNKNOWN,
  // On some Android devices, expo-device's osName is a build fingerprint.
  systemVersion: `${Platform.OS === "ios" ? "iOS" : "Android"} ${osVersion ?? UNKNOWN}`,
  getDecimalSeparator: () => getLocales()[0].decimalSeparator ?? ".",
};
