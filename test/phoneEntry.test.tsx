// Boots the real phone entry. Only third-party native modules are mocked.

import "@/index";

import { act, render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";

import { buildFixes } from "./drives";
import { fillField, openTab, pressButton, stopDrive } from "./interactions";
import { advanceTimers } from "./renderApp";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-file-system", () => jest.requireActual("./setup/fileSystemMock"));
jest.mock("expo-intent-launcher", () => ({}));
jest.mock("expo-location");
jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isInternetReachable: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("react-native-maps", () => ({}));
jest.mock("react-native-modal-datetime-picker", () => ({}));

// Both calls must have happened while the entry module was evaluated.
const [RootComponent] = registerRootComponent.mock.lastCall;
const [, runLocationTask] = defineTask.mock.lastCall;

function buildLocations(distanceKm) {
  return buildFixes(Date.now(), { distanceKm }).map((fix) => ({
    timestamp: fix.timestampMs,
    coords: { latitude: fix.lat, longitude: fix.lon, accuracy: fix.accuracyM, speed: fix.speedMps },
  }));
}

test("a drive that the registered task delivers is saved to the log", async () => {
  const permission = { granted: true, android: { accuracy: "fine" }, ios: { accuracy: "full" } };
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.reverseGeocodeAsync.mockResolvedValue([{ city: "Lyon" }]);
  render(<RootComponent />);
  await advanceTimers();
  await fillField("Name", "Léa");
  await pressButton("Get started");
  await openTab("Record");
  await pressButton("Start");

  await act(() => runLocationTask({ data: { locations: buildLocations(3) }, error: null }));
  await stopDrive();
  await pressButton("Save trip");

  expect(screen.getByRole("button", { name: /Lyon → Lyon/ })).toHaveTextContent(/3\.0 km/);
});
