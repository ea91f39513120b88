import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { PermissionsAndroid, Platform } from "react-native";

import { THEMES } from "@/constants/themes";
import type { LocationFix } from "@/domain/track/fixRules";

import type { LocationAccess, LocationTracker } from "../locationTracker";

const TASK_NAME = "kilopost-location";
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

const TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Highest,
  // Android combines both intervals with AND, so the track filter applies "5 s or 20 m".
  timeInterval: 1000,
  distanceInterval: 0,
  // Batches background fixes, because Android schedules one job per delivery.
  deferredUpdatesInterval: 5000,
  // The native default is true, and nothing restarts paused updates.
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.AutomotiveNavigation,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: "Recording your drive",
    notificationBody: "Open Kilopost to pause or stop.",
    notificationColor: THEMES.lagoon.primary,
    killServiceOnDestroy: false,
  },
};

function convertLocation({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    timestampMs: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    // iOS reports an unknown speed as a negative value.
    speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
  };
}

async function resolveAccess(
  permission: Location.LocationPermissionResponse,
): Promise<LocationAccess> {
  // Checked first, because iOS reports the permission as denied while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return "servicesOff";
  if (!permission.granted) return permission.canAskAgain ? "denied" : "blocked";
  const isPrecise = permission.android?.accuracy === "fine" || permission.ios?.accuracy === "full";
  return isPrecise ? "granted" : "approximate";
}

/** A denial only hides the notification; the foreground service still runs. */
async function requestNotificationPermission(): Promise<void> {
  if (Platform.OS === "android" && Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
}

export const locationTracker: LocationTracker = {
  defineTask({ onFixes, onError }) {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
      TASK_NAME,
      ({ data, error }) => (error ? onError() : onFixes(data.locations.map(convertLocation))),
    );
  },
  getAccess: async () => resolveAccess(await Location.getForegroundPermissionsAsync()),
  async requestAccess() {
    const access = await resolveAccess(await Location.requestForegroundPermissionsAsync());
    if (access === "granted") await requestNotificationPermission();
    return access;
  },
  startTask: () => Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS),
  async stopTask() {
    // Stopping an unregistered task rejects.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
  isTaskRegistered: () => Location.hasStartedLocationUpdatesAsync(TASK_NAME),
};
