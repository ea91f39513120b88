import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import {
  FONT_FAMILIES,
  type FontWeight,
  LINE_HEIGHT_RATIO,
  TEXT_VARIANTS,
  type TextVariant,
} from "@/constants/textStyles";
import type { ColorToken } from "@/constants/themes";
import { useTheme } from "@/context/ThemeContext";

type AppTextProps = TextProps & {
  variant?: TextVariant;
  /** Overrides the size of `variant`. */
  fontSize?: number;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  color?: ColorToken;
  isCentered?: boolean;
  /** Gives all digits the same width, for a number that changes. */
  isTabular?: boolean;
};

export function AppText({
  variant = "body",
  fontSize = TEXT_VARIANTS[variant].fontSize,
  weight = TEXT_VARIANTS[variant].weight,
  color = "text",
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  const fontStyle = {
    color: theme[color],
    fontFamily: FONT_FAMILIES[weight],
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
  };
  return (
    <Text
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      style={[fontStyle, isCentered && styles.centered, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
