import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { CircleButton } from "@/components/CircleButton";
import { Row } from "@/components/Row";
import { ANIMATION_DURATION_MS, RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { useAndroidBackButton } from "@/hooks/useAndroidBackButton";

import { useDismissal } from "./useDismissal";

type ModalSheetProps = {
  title: string;
  renderContent(dismiss: () => void): ReactNode;
  /** Called after the closing animation. */
  onDismiss(): void;
};

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

/** A bottom sheet that opens on mount and sizes itself to its content. */
export function ModalSheet({ title, renderContent, onDismiss }: ModalSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const { dismiss, animatedIndex } = useDismissal(onDismiss);

  useEffect(() => modalRef.current?.present(), []);
  useAndroidBackButton(dismiss);

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + SPACING.lg}
      animatedIndex={animatedIndex}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={onDismiss}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          onAccessibilityEscape={dismiss}
        >
          <Row style={styles.titleRow}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <CircleButton icon="close" label="Close" color="textMuted" onPress={dismiss} />
          </Row>
          {renderContent(dismiss)}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

function Background({ style }: Pick<ViewProps, "style">): ReactElement {
  const theme = useTheme();
  return <View style={[style, styles.background, { backgroundColor: theme.surface }]} />;
}

function Handle(): ReactElement {
  const theme = useTheme();
  return <View style={[styles.handle, { backgroundColor: theme.border }]} />;
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: { alignSelf: "center", width: 40, height: 4, marginVertical: 10, borderRadius: 2 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  titleRow: { marginRight: -10, marginBottom: -SPACING.xs },
  title: { flex: 1 },
});
