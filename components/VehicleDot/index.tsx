import type { ReactElement } from "react";
import { processColor, StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/layout";
import type { Theme } from "@/constants/themes";
import { useTheme } from "@/context/ThemeContext";
import { applyOpacity } from "@/utils/color";

type VehicleDotProps = { colour: string; size: number };

/** A restored `colour` can be any text. Text that is not a colour is drawn in grey. */
export function resolveVehicleColor(colour: string, theme: Theme): string {
  const color = colour.trim().toLowerCase();
  return processColor(color) ? color : theme.borderStrong;
}

/** Its outline keeps a white or black vehicle visible in every theme. */
export function VehicleDot({ colour, size }: VehicleDotProps): ReactElement {
  const theme = useTheme();
  const backgroundColor = resolveVehicleColor(colour, theme);
  const borderColor = applyOpacity(theme.text, 0.35);
  return <View style={[styles.dot, { width: size, height: size, backgroundColor, borderColor }]} />;
}

const styles = StyleSheet.create({
  dot: { borderRadius: RADIUS.full, borderWidth: 1 },
});
