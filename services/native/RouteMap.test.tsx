import { render } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";
import MapView, { Polyline } from "react-native-maps";

import { THEMES } from "@/constants/themes";

import { hasMapsApiKey, RouteMap } from "./RouteMap";

jest.mock("expo-constants", () => ({ expoConfig: {} }));
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: jest.fn(({ children }) => children),
  Marker: () => null,
  Polyline: jest.fn(() => null),
  PROVIDER_GOOGLE: "google",
}));

const POINTS = [
  { lat: 45, lon: 4, segment: 0 },
  { lat: 45.5, lon: 4, segment: 0 },
  { lat: 46, lon: 4, segment: 1 },
];

function renderMap(theme = THEMES.lagoon) {
  render(<RouteMap points={POINTS} isPreview={false} theme={theme} onLoaded={jest.fn()} />);
  return MapView.mock.lastCall[0];
}

test("opens Google Maps on a region around the route", () => {
  expect(renderMap()).toMatchObject({
    provider: "google",
    initialRegion: { latitude: 45.5, longitude: 4, latitudeDelta: 1.4, longitudeDelta: 0.005 },
  });
});

test("draws one polyline per segment", () => {
  renderMap();

  expect(Polyline.mock.calls.map(([props]) => props.coordinates.length)).toEqual([2, 1]);
});

test("uses a dark style in a dark theme", () => {
  expect(renderMap(THEMES.midnight).customMapStyle[0].stylers).toEqual([{ color: "#131F27" }]);
});

test.each([true, false])("reports the platform's key as configured: %s", (isConfigured) => {
  Constants.expoConfig.extra = { hasMapsApiKey: { [Platform.OS]: isConfigured } };

  expect(hasMapsApiKey()).toBe(isConfigured);
});
