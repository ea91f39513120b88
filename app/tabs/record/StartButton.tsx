import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { GradientFill } from "@/components/GradientFill";
import { Icon } from "@/components/Icon";
import { PressableOpacity } from "@/components/PressableOpacity";
import { RADIUS, SPACING } from "@/constants/layout";
import { FLOATING_SHADOW } from "@/constants/palette";
import { useTheme } from "@/context/ThemeContext";

type StartButtonProps = { isBusy: boolean; onPress(): void };

const MAX_DIAMETER = 172;

export function StartButton({ isBusy, onPress }: StartButtonProps): ReactElement {
  const theme = useTheme();
  const diameter = Math.min(MAX_DIAMETER, useWindowDimensions().height * 0.21);
  const padding = diameter * 0.15;
  const circle = { width: diameter, height: diameter, borderRadius: diameter / 2 };

  return (
    <View style={[styles.outerRing, { padding, borderColor: theme.border }]}>
      <View style={[styles.innerRing, { padding, backgroundColor: theme.primarySoft }]}>
        <PressableOpacity
          aria-label="Start"
          aria-busy={isBusy}
          style={styles.button}
          onPress={onPress}
        >
          <GradientFill style={[styles.content, circle]}>
            {isBusy ? (
              <ActivityIndicator aria-hidden size="large" color={theme.onPrimary} />
            ) : (
              <Icon name="near-me" color="onPrimary" size={diameter / 4} />
            )}
            <AppText variant="title" color="onPrimary">
              Start
            </AppText>
          </GradientFill>
        </PressableOpacity>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outerRing: {
    alignSelf: "center",
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderStyle: "dashed",
  },
  innerRing: { borderRadius: RADIUS.full },
  button: { borderRadius: RADIUS.full, boxShadow: FLOATING_SHADOW },
  content: { alignItems: "center", justifyContent: "center", gap: SPACING.xs },
});
