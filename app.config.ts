import type { ExpoConfig } from "expo/config";
import { type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

import { version } from "./package.json";

const APPLICATION_ID = "app.kilopost";
const BRAND_COLOR = "#056F68";
const DATABASE_SIZE_PROPERTY = "AsyncStorage_db_size_in_MB";

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

/** Raises Android's AsyncStorage limit from 6 MB, beyond which every write rejects. */
const withDatabaseSize: ConfigPlugin<number> = (config, sizeMb) =>
  withGradleProperties(config, (gradleConfig) => {
    const otherItems = gradleConfig.modResults.filter(
      (item) => item.type !== "property" || item.key !== DATABASE_SIZE_PROPERTY,
    );
    gradleConfig.modResults = [
      ...otherItems,
      { type: "property", key: DATABASE_SIZE_PROPERTY, value: String(sizeMb) },
    ];
    return gradleConfig;
  });

const config: ExpoConfig = {
  name: "Kilopost",
  slug: "kilopost",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  // "automatic" lets Appearance.setColorScheme apply the chosen theme to system dialogs.
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        "Kilopost shows your logbook to a computer on your Wi-Fi so that you can print it.",
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    permissions: [
      // expo-task-manager schedules persisted jobs and crashes on the first fix without this.
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.POST_NOTIFICATIONS",
    ],
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  extra: {
    hasMapsApiKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
  },
  plugins: [
    ["react-native-maps", { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "Kilopost uses the camera to take a driver’s photo.",
        photosPermission: "Kilopost uses the picture that you choose as a driver’s photo.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Kilopost uses your location to measure the distance and route of a practice drive, also while the phone is locked.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never requested, but the App Store requires the text because the library links CoreMotion.
        motionUsagePermission: "Kilopost does not read your motion or fitness activity.",
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: "./assets/notification-icon.png",
      },
    ],
  ],
};

export default withDatabaseSize(config, 200);
