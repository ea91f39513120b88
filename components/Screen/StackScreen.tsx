import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CircleButton } from "@/components/CircleButton";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

import { TitleBar } from "./TitleBar";

type StackScreenProps = {
  title: string;
  /** Shows a cross in place of the back arrow. */
  isModal?: boolean;
  /** A control at the end of the title bar. */
  titleAction?: ReactNode;
  /** The main action. It stays at the bottom of the screen, or above the keyboard. */
  footer?: ReactNode;
  /** Replaces going back in the navigator. */
  onClose?(): void;
  children: ReactNode;
};

export function StackScreen(props: StackScreenProps): ReactElement {
  const { title, isModal, titleAction, footer, onClose, children } = props;
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const footerStyle = {
    backgroundColor: theme.surface,
    borderColor: theme.border,
    paddingBottom: insets.bottom + SPACING.md,
  };
  const backButton = (
    <CircleButton
      icon={isModal ? "close" : "arrow-left"}
      label={isModal ? "Cancel" : "Back"}
      onPress={onClose ?? navigation.goBack}
    />
  );

  return (
    <View style={[styles.fill, { backgroundColor: theme.background }]}>
      <TitleBar title={title} leading={backButton} trailing={titleAction} />
      <View style={[styles.fill, !footer && { paddingBottom: insets.bottom }]}>{children}</View>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View style={[styles.footer, footerStyle]}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
