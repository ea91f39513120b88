import type { ReactElement } from "react";
import { StyleSheet, type ViewProps } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PressableOpacity } from "@/components/PressableOpacity";
import type { IconName } from "@/constants/icons";
import { RADIUS, SIZE, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

type ChipProps = Pick<ViewProps, "onLayout"> & {
  label: string;
  icon?: IconName;
  role?: "checkbox" | "radio" | "tab" | "button";
  isSelected?: boolean;
  onPress(): void;
};

export function Chip(props: ChipProps): ReactElement {
  const { label, icon, role = "checkbox", isSelected, onPress, onLayout } = props;
  const theme = useTheme();
  const color = isSelected ? "primary" : "text";
  const surface = isSelected
    ? { backgroundColor: theme.primarySoft, borderColor: theme.primary }
    : { backgroundColor: theme.surface, borderColor: theme.border };
  const state = role === "tab" ? { "aria-selected": isSelected } : { "aria-checked": isSelected };

  return (
    <PressableOpacity
      role={role}
      aria-label={label}
      {...state}
      hitSlop={(SIZE.touchTarget - SIZE.chip) / 2}
      style={[styles.chip, surface]}
      onLayout={onLayout}
      onPress={onPress}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant="small"
        weight={isSelected ? 700 : 500}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZE.chip,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADIUS.full,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
