import { startActivityAsync } from "expo-intent-launcher";
import { openSettings } from "expo-linking";
import { Platform } from "react-native";

import { systemSettings } from "./systemSettings";

jest.mock("expo-application", () => ({ applicationId: "app.kilopost" }));
jest.mock("expo-intent-launcher/build/ExpoIntentLauncher", () => ({}));
jest.mock("expo-intent-launcher");
jest.mock("expo-linking");

const openPage = Platform.select({ android: startActivityAsync, ios: openSettings });

test("opens the app's settings page", async () => {
  await systemSettings.openAppSettings();

  expect(openPage.mock.lastCall).toEqual(
    Platform.select({
      android: ["android.settings.APPLICATION_DETAILS_SETTINGS", { data: "package:app.kilopost" }],
      ios: [],
    }),
  );
});

test("opens the location settings page", async () => {
  await systemSettings.openLocationSettings();

  expect(openPage.mock.lastCall).toEqual(
    Platform.select({ android: ["android.settings.LOCATION_SOURCE_SETTINGS"], ios: [] }),
  );
});
