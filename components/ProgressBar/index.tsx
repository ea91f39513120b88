import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { applyOpacity } from "@/utils/color";

type ProgressBarProps = { label: string; percent: number; isOnHero?: boolean };

export function useProgressColors(isOnHero = false): { trackColor: string; fillColor: string } {
  const theme = useTheme();
  return isOnHero
    ? { trackColor: applyOpacity(theme.onHero, 0.16), fillColor: theme.heroAccent }
    : { trackColor: theme.surfaceMuted, fillColor: theme.primary };
}

export function ProgressBar({ label, percent, isOnHero }: ProgressBarProps): ReactElement {
  const { trackColor, fillColor } = useProgressColors(isOnHero);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.bar, { backgroundColor: trackColor }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: fillColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.full, overflow: "hidden" },
});
