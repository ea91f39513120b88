import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, {
  type LatLng,
  type MapStyleElement,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type Region,
} from "react-native-maps";

import type { Theme } from "@/constants/themes";
import { computeBounds } from "@/domain/track/bounds";
import { type Coordinates, downsampleTrack, splitSegments } from "@/domain/track/geometry";

import type { Themed } from "../platformViews";
import type { RouteMapProps } from "../routeMap";

const REGION_PADDING_RATIO = 1.4;
const MIN_REGION_SPAN_DEGREES = 0.005;
const MAX_POLYLINE_POINT_COUNT = 5000;

/** Mounting the map without an API key crashes natively. */
export function hasMapsApiKey(): boolean {
  return Constants.expoConfig?.extra?.hasMapsApiKey?.[Platform.OS] === true;
}

export function RouteMap({
  points,
  isPreview,
  theme,
  onLoaded,
}: Themed<RouteMapProps>): ReactElement {
  const segments = splitSegments(downsampleTrack(points, MAX_POLYLINE_POINT_COUNT));
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      // Android ignores fitToCoordinates before the map is ready.
      initialRegion={computeRegion(points)}
      customMapStyle={theme.isDark ? buildDarkStyle(theme) : []}
      userInterfaceStyle={theme.isDark ? "dark" : "light"}
      liteMode={isPreview}
      toolbarEnabled={false}
      onMapLoaded={onLoaded}
    >
      {segments.map((segment, index) => (
        <Polyline
          key={index}
          coordinates={segment.map(convertCoordinates)}
          strokeColor={theme.primary}
          strokeWidth={5}
        />
      ))}
      <Marker title="Start" coordinate={convertCoordinates(points[0])} pinColor={theme.success} />
      <Marker
        title="End"
        coordinate={convertCoordinates(points[points.length - 1])}
        pinColor={theme.danger}
      />
    </MapView>
  );
}

function convertCoordinates({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

function computeRegion(points: Coordinates[]): Region {
  const { center, latSpan, lonSpan } = computeBounds(points);
  return {
    ...convertCoordinates(center),
    latitudeDelta: Math.max(latSpan * REGION_PADDING_RATIO, MIN_REGION_SPAN_DEGREES),
    longitudeDelta: Math.max(lonSpan * REGION_PADDING_RATIO, MIN_REGION_SPAN_DEGREES),
  };
}

function buildDarkStyle(theme: Theme): MapStyleElement[] {
  return [
    { elementType: "geometry", stylers: [{ color: theme.surface }] },
    { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
    { elementType: "labels.text.fill", stylers: [{ color: theme.textMuted }] },
    { elementType: "labels.text.stroke", stylers: [{ color: theme.background }] },
    { featureType: "road", elementType: "geometry", stylers: [{ color: theme.border }] },
    { featureType: "water", elementType: "geometry", stylers: [{ color: theme.background }] },
  ];
}
