import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PressableOpacity } from "@/components/PressableOpacity";
import type { IconName } from "@/constants/icons";
import { RADIUS, SPACING } from "@/constants/layout";
import { COMPACT_MAX_FONT_SCALE } from "@/constants/textStyles";
import { useTheme } from "@/context/ThemeContext";

export type RowAction = { label: string; icon: IconName; isDestructive?: boolean; onPress(): void };

type SwipeActionsProps = {
  side: "left" | "right";
  actions: RowAction[];
  /** While false, only the width is reserved, so a closed row has no focusable hidden buttons. */
  isVisible: boolean;
  onSelect(action: RowAction): void;
};

const BUTTON_WIDTH = 76;

export function SwipeActions({
  side,
  actions,
  isVisible,
  onSelect,
}: SwipeActionsProps): ReactElement {
  const theme = useTheme();
  const visibleActions = isVisible ? actions : [];
  const width = actions.length * (BUTTON_WIDTH + SPACING.sm);
  return (
    <View style={[styles.actions, { width }]}>
      {visibleActions.map((action) => {
        const backgroundColor = action.isDestructive ? theme.danger : theme.primary;
        const color = action.isDestructive ? "onDanger" : "onPrimary";
        return (
          <PressableOpacity
            key={action.label}
            aria-label={action.label}
            style={[styles.button, styles[side], { backgroundColor }]}
            onPress={() => onSelect(action)}
          >
            <Icon name={action.icon} color={color} />
            <AppText
              variant="caption"
              weight={600}
              color={color}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {action.label}
            </AppText>
          </PressableOpacity>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: SPACING.sm },
  // The offsets align the buttons with the margins of the list.
  left: { left: SPACING.lg },
  right: { right: SPACING.sm },
  button: {
    width: BUTTON_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
