import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { RouteSketch } from "@/components/RouteSketch";
import { RADIUS } from "@/constants/layout";
import { usePlatformViews } from "@/context/PlatformViewsContext";
import { useTheme } from "@/context/ThemeContext";
import type { TrackPoint } from "@/domain/track/geometry";

import type { MapState } from "./useMapState";

type RouteViewProps = {
  points: TrackPoint[];
  mapState: MapState;
  isPreview?: boolean;
  style: StyleProp<ViewStyle>;
};

/** Shows the route on the map. Until its tiles have loaded, a sketch of the route covers it. */
export function RouteView({
  points,
  mapState,
  isPreview = false,
  style,
}: RouteViewProps): ReactElement {
  const theme = useTheme();
  const { RouteMap } = usePlatformViews();
  return (
    <View style={[styles.frame, isPreview && styles.preview, style]}>
      {RouteMap && mapState.isMounted && (
        <RouteMap
          points={points}
          isPreview={isPreview}
          theme={theme}
          onLoaded={mapState.onLoaded}
        />
      )}
      {mapState.status !== "ready" && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: theme.primarySoft }]}>
          <RouteSketch points={points} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card, overflow: "hidden" },
  preview: { pointerEvents: "none" },
});
