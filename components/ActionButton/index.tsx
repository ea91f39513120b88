import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/AppText";
import { GradientFill } from "@/components/GradientFill";
import { Icon } from "@/components/Icon";
import { PressableOpacity } from "@/components/PressableOpacity";
import type { IconName } from "@/constants/icons";
import { RADIUS, SIZE, SPACING } from "@/constants/layout";
import type { ColorToken } from "@/constants/themes";
import { useTheme } from "@/context/ThemeContext";

type Variant = "primary" | "outlined" | "danger" | "text";

type ActionButtonProps = {
  label: string;
  variant?: Variant;
  icon?: IconName;
  /** Shows a spinner in place of the icon. */
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress(): void;
};

const CONTENT_COLORS: Record<Variant, ColorToken> = {
  primary: "onPrimary",
  outlined: "primary",
  danger: "onDanger",
  text: "primary",
};

export function ActionButton(props: ActionButtonProps): ReactElement {
  const { label, variant = "primary", icon, isBusy, isDisabled, onPress } = props;
  const theme = useTheme();
  const color = CONTENT_COLORS[variant];
  const variantStyles: Partial<Record<Variant, ViewStyle>> = {
    outlined: { backgroundColor: theme.surface, borderColor: theme.primary, borderWidth: 1 },
    danger: { backgroundColor: theme.danger },
    text: { minHeight: SIZE.touchTarget },
  };
  const Surface = variant === "primary" ? GradientFill : View;

  return (
    <PressableOpacity aria-label={label} aria-busy={isBusy} disabled={isDisabled} onPress={onPress}>
      <Surface style={[styles.surface, variantStyles[variant]]}>
        {isBusy && <ActivityIndicator aria-hidden color={theme[color]} />}
        {!isBusy && icon && <Icon name={icon} color={color} />}
        <AppText
          variant={variant === "text" ? "small" : "body"}
          weight={600}
          color={color}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      </Surface>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  surface: {
    minHeight: SIZE.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
