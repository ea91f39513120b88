import type { ReactElement } from "react";
import { processColor, StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/layout";
import type { Theme } from "@/constants/themes";
import { useTheme } from "@/context/ThemeContext";
import { applyOpacity } from "@/utils/color";

type ColorDotProps = { color: string; size: number };

/** The colour of a restored vehicle can be any text. Text that is not a colour becomes grey. */
export function resolveColor(text: string, theme: Theme): string {
  const color = text.trim().toLowerCase();
  return processColor(color) ? color : theme.borderStrong;
}

/** Its outline keeps white and black visible in every theme. */
export function ColorDot({ color, size }: ColorDotProps): ReactElement {
  const theme = useTheme();
  const backgroundColor = resolveColor(color, theme);
  const borderColor = applyOpacity(theme.text, 0.35);
  return <View style={[styles.dot, { width: size, height: size, backgroundColor, borderColor }]} />;
}

const styles = StyleSheet.create({
  dot: { borderRadius: RADIUS.full, borderWidth: 1 },
});
