import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PressableOpacity } from "@/components/PressableOpacity";
import type { IconName } from "@/constants/icons";
import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange(value: Value): void;
};

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  const theme = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: theme.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "onPrimary" : "textMuted";
        return (
          <PressableOpacity
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            style={[styles.segment, isSelected && { backgroundColor: theme.primary }]}
            onPress={() => onChange(option.value)}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <AppText variant="small" weight={600} color={color}>
              {option.label}
            </AppText>
          </PressableOpacity>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  segment: {
    minHeight: 40,
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.hero,
  },
});
