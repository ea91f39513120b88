import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Polyline } from "react-native-svg";

import { useTheme } from "@/context/ThemeContext";
import { downsampleTrack, type TrackPoint } from "@/domain/track/geometry";
import { projectTrack } from "@/domain/track/projection";
import { useLayoutSize } from "@/hooks/useLayoutSize";

type RouteSketchProps = {
  /** Must not be empty. */
  points: TrackPoint[];
  isOnHero?: boolean;
};

type SizedRouteSketchProps = RouteSketchProps & {
  width: number;
  height: number;
  strokeWidth: number;
};

/** Draws a track without a map, filling its parent. */
export function RouteSketch(props: RouteSketchProps): ReactElement {
  const { width, height, onLayout } = useLayoutSize();
  return (
    <View
      accessible
      role="img"
      aria-label="Route"
      style={StyleSheet.absoluteFill}
      onLayout={onLayout}
    >
      {width > 0 && (
        <SizedRouteSketch
          {...props}
          width={width}
          height={height}
          strokeWidth={Math.min(4.5, height / 22)}
        />
      )}
    </View>
  );
}

export function SizedRouteSketch(props: SizedRouteSketchProps): ReactElement {
  const { points, isOnHero, width, height, strokeWidth } = props;
  const theme = useTheme();
  const lineColor = isOnHero ? theme.heroAccent : theme.primary;
  const markerColor = isOnHero ? theme.onHero : theme.surface;
  const segments = useMemo(
    // More than one point per pixel of width adds no visible detail.
    () => projectTrack(downsampleTrack(points, width), { width, height, padding: strokeWidth * 5 }),
    [points, width, height, strokeWidth],
  );
  const screenPoints = segments.flat();
  const start = screenPoints[0];
  const end = screenPoints[screenPoints.length - 1];
  const marker = { r: strokeWidth * 1.6, strokeWidth: strokeWidth * 0.7 };

  return (
    <Svg width={width} height={height}>
      {segments.map((segment, index) => (
        <Polyline
          key={index}
          points={segment.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(" ")}
          fill="none"
          stroke={lineColor}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      <Circle {...marker} cx={start.x} cy={start.y} fill={markerColor} stroke={lineColor} />
      <Circle cx={end.x} cy={end.y} r={strokeWidth * 3.5} fill={lineColor} opacity={0.22} />
      <Circle {...marker} cx={end.x} cy={end.y} fill={lineColor} stroke={markerColor} />
    </Svg>
  );
}
