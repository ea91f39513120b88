import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

import { GradientFill } from "@/components/GradientFill";
import { PressableOpacity, type PressableOpacityProps } from "@/components/PressableOpacity";
import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

type PressableCardProps = PressableOpacityProps & { isHighlighted?: boolean };

function useCardStyle(isHighlighted = false): StyleProp<ViewStyle> {
  const theme = useTheme();
  const borderColor = isHighlighted ? theme.primary : theme.border;
  return [styles.card, { backgroundColor: theme.surface, borderColor }];
}

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useCardStyle(), style]} {...props} />;
}

export function PressableCard({
  isHighlighted,
  style,
  ...props
}: PressableCardProps): ReactElement {
  return <PressableOpacity style={[useCardStyle(isHighlighted), style]} {...props} />;
}

/** The dark gradient card. Its content uses the `onHero` and `heroAccent` colours. */
export function HeroCard({ style, ...props }: ViewProps): ReactElement {
  return <GradientFill colors="hero" style={[styles.hero, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, borderRadius: RADIUS.card, borderWidth: 1 },
  hero: { padding: SPACING.lg, gap: SPACING.md, borderRadius: RADIUS.hero },
});
