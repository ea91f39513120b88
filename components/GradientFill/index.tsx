import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import type { ViewProps } from "react-native";

import { useTheme } from "@/context/ThemeContext";

type GradientFillProps = ViewProps & { colors?: "gradient" | "hero" };

/** A view whose background is one of the theme's two diagonal gradients. */
export function GradientFill({ colors = "gradient", ...props }: GradientFillProps): ReactElement {
  const theme = useTheme();
  return <LinearGradient colors={theme[colors]} start={[0, 0]} end={[1, 1]} {...props} />;
}
