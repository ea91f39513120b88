import { memo, type ReactElement } from "react";
import { StyleSheet, type TouchableOpacityProps, View } from "react-native";
import SwipeButton from "rn-swipe-button";

import { AppText } from "@/components/AppText";
import { GradientFill } from "@/components/GradientFill";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { ANIMATION_DURATION_MS } from "@/constants/layout";
import { COMPACT_MAX_FONT_SCALE } from "@/constants/textStyles";
import { useTheme } from "@/context/ThemeContext";

// The library forwards these props to its TouchableOpacity but does not declare them.
declare module "rn-swipe-button" {
  interface Props extends Pick<TouchableOpacityProps, "accessibilityLabel" | "accessibilityHint"> {
    onPress?(): void;
  }
}

type SlideToStopProps = {
  isBusy: boolean;
  onSlide(): void;
  /** Called for a tap, an incomplete slide, or an activation by a screen reader. */
  onPress(): void;
};

const THUMB_SIZE = 52;
const RAIL_PADDING = 5;
const RAIL_RADIUS = THUMB_SIZE / 2 + 2 * RAIL_PADDING;

/** Memoized, because the library resets a slide in progress whenever it renders. */
export const SlideToStop = memo(function SlideToStop({
  isBusy,
  onSlide,
  onPress,
}: SlideToStopProps): ReactElement {
  const theme = useTheme();
  return (
    <GradientFill style={styles.rail}>
      <View aria-hidden style={styles.title}>
        <Row gap="sm">
          <AppText weight={600} color="onPrimary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {isBusy ? "Stopping…" : "Slide to stop"}
          </AppText>
          <Icon name="chevron-double-right" color="onPrimary" />
        </Row>
      </View>
      <SwipeButton
        accessibilityLabel="Stop recording"
        accessibilityHint="Asks before it stops"
        title=""
        // The library's own screen reader mode would stop without confirmation.
        screenReaderEnabled={false}
        height={THUMB_SIZE}
        containerStyles={styles.container}
        railBackgroundColor="transparent"
        railBorderColor="transparent"
        railFillBackgroundColor="transparent"
        railFillBorderColor="transparent"
        railStyles={styles.container}
        thumbIconBackgroundColor={theme.surface}
        thumbIconBorderColor={theme.surface}
        thumbIconComponent={StopIcon}
        finishRemainingSwipeAnimationDuration={ANIMATION_DURATION_MS}
        shouldResetAfterSuccess
        onSwipeSuccess={() => onSlide()}
        onSwipeFail={onPress}
        onPress={() => onPress()}
      />
    </GradientFill>
  );
});

function StopIcon(): ReactElement {
  return <Icon name="stop" color="danger" size={26} />;
}

const styles = StyleSheet.create({
  rail: { padding: RAIL_PADDING, borderRadius: RAIL_RADIUS },
  title: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  container: { margin: 0 },
});
