import { execSync } from "node:child_process";

// The native project files as all config plugins would write them.
const { android, ios } = JSON.parse(
  execSync("npx expo config --type introspect --json", {
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  }),
)._internal.modResults;
const { manifest } = android.manifest;

test("the Android manifest adds only the permissions that the app uses", () => {
  const permissions = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

  expect(permissions.sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "READ_EXTERNAL_STORAGE",
    "RECEIVE_BOOT_COMPLETED",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("Android's cloud backup is off", () => {
  expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
});

test("Android's database may grow to 200 MB", () => {
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "200",
  });
});

test("iOS may receive locations in the background", () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain("location");
});

test("iOS declares neither the microphone nor permanent location access", () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

  expect(usageKeys.sort()).toEqual([
    "NSCameraUsageDescription",
    "NSLocalNetworkUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSMotionUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});
