import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { GradientFill } from "@/components/GradientFill";
import { Icon } from "@/components/Icon";
import { PressableOpacity } from "@/components/PressableOpacity";
import { RADIUS, SIZE, SPACING } from "@/constants/layout";
import { FLOATING_SHADOW } from "@/constants/palette";

export function AddTripButton({ onPress }: { onPress(): void }): ReactElement {
  return (
    <PressableOpacity aria-label="Add trip" style={styles.button} onPress={onPress}>
      <GradientFill style={styles.circle}>
        <Icon name="plus" color="onPrimary" size={28} />
      </GradientFill>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: SPACING.lg,
    bottom: SPACING.lg,
    borderRadius: RADIUS.full,
    boxShadow: FLOATING_SHADOW,
  },
  circle: {
    width: SIZE.floatingButton,
    height: SIZE.floatingButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: SIZE.floatingButton / 2,
  },
});
