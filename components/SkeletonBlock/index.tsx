import type { ReactElement } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

type SkeletonBlockProps = { height: DimensionValue; width?: DimensionValue };

/** Reserves the space of content that is loading. */
export function SkeletonBlock({ height, width }: SkeletonBlockProps): ReactElement {
  const theme = useTheme();
  return <View style={[styles.block, { height, width, backgroundColor: theme.surfaceMuted }]} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.card },
});
