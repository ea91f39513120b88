import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { PermissionsAndroid, Platform } from "react-native";

import { locationTracker } from "./locationTracker";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location");

const PRECISE = Platform.select({
  ios: { ios: { accuracy: "full" } },
  android: { android: { accuracy: "fine" } },
});
const APPROXIMATE = Platform.select({
  ios: { ios: { accuracy: "reduced" } },
  android: { android: { accuracy: "coarse" } },
});

async function runTask(body) {
  const handlers = { onFixes: jest.fn(), onError: jest.fn() };
  locationTracker.defineTask(handlers);
  await TaskManager.defineTask.mock.lastCall[1](body);
  return handlers;
}

test("starts the task with a fix every second that never pauses", async () => {
  await locationTracker.startTask();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith("kilopost-location", {
    accuracy: 5,
    timeInterval: 1000,
    distanceInterval: 0,
    deferredUpdatesInterval: 5000,
    pausesUpdatesAutomatically: false,
    activityType: 2,
    showsBackgroundLocationIndicator: true,
    foregroundService: expect.objectContaining({ killServiceOnDestroy: false }),
  });
});

test.each([
  [true, 1],
  [false, 0],
])("when registered is %s, stops the task %d times", async (isRegistered, expectedCount) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(isRegistered);

  await locationTracker.stopTask();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  ["granted", { granted: true, ...PRECISE }, true],
  ["approximate", { granted: true, ...APPROXIMATE }, true],
  ["denied", { granted: false, canAskAgain: true }, true],
  ["blocked", { granted: false, canAskAgain: false }, true],
  ["servicesOff", { granted: true, ...PRECISE }, false],
])("reports %s access", async (expected, permission, areServicesEnabled) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);

  expect(await locationTracker.getAccess()).toBe(expected);
});

describe("requestAccess", () => {
  beforeEach(() => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...PRECISE });
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    jest.spyOn(Platform, "Version", "get").mockReturnValue(33);
    jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("denied");
  });

  test("requests the notification permission on Android only", async () => {
    await locationTracker.requestAccess();

    expect(PermissionsAndroid.request.mock.calls).toEqual(
      Platform.select({ android: [["android.permission.POST_NOTIFICATIONS"]], ios: [] }),
    );
  });

  test("tolerates a denied notification permission", async () => {
    expect(await locationTracker.requestAccess()).toBe("granted");
  });

  test("never requests background permission", async () => {
    await locationTracker.requestAccess();

    expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

test("converts a delivered location, with a negative speed as unknown", async () => {
  const coords = { latitude: 45.75, longitude: 4.85, accuracy: 6, speed: -1 };

  const { onFixes } = await runTask({ data: { locations: [{ coords, timestamp: 1000 }] } });

  expect(onFixes).toHaveBeenCalledWith([
    { timestampMs: 1000, lat: 45.75, lon: 4.85, accuracyM: 6, speedMps: null },
  ]);
});

test("reports a task error, which has no locations", async () => {
  const { onError } = await runTask({ data: null, error: { code: 1, message: "denied" } });

  expect(onError).toHaveBeenCalledTimes(1);
});
