import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ToastManager from "toastify-react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { RADIUS, SIZE, SPACING } from "@/constants/layout";
import { FLOATING_SHADOW } from "@/constants/palette";
import { useTheme } from "@/context/ThemeContext";

type ToasterProps = {
  /** Leaves room for the floating button at the right, so that it stays usable. */
  hasFloatingButton: boolean;
};

type ToastParams = { text1?: string };
type ToastCardProps = { message?: string; leading?: ReactNode; trailing?: ReactNode };

const TOAST_RENDERERS = {
  success: ({ text1 }: ToastParams) => (
    <ToastCard message={text1} leading={<Icon name="check-circle" color="success" />} />
  ),
  error: ({ text1 }: ToastParams) => (
    <ToastCard message={text1} leading={<Icon name="alert-circle" color="danger" />} />
  ),
};

export function Toaster({ hasFloatingButton }: ToasterProps): ReactElement {
  const insets = useSafeAreaInsets();
  const right = SPACING.lg + (hasFloatingButton ? SIZE.floatingButton + SPACING.md : 0);
  return (
    <View style={[styles.area, { right }]}>
      <ToastManager
        config={TOAST_RENDERERS}
        position="bottom"
        bottomOffset={insets.bottom + SIZE.tabBar + SPACING.lg + 3}
        // The default modal blocks every touch on the screen.
        useModal={false}
        showProgressBar={false}
      />
    </View>
  );
}

function ToastCard({ message, leading, trailing }: ToastCardProps): ReactElement {
  const theme = useTheme();
  const backgroundColor = theme.isDark ? theme.surfaceMuted : theme.surface;
  return (
    <Row style={[styles.card, { backgroundColor, borderColor: theme.borderStrong }]}>
      {leading}
      <AppText variant="small" weight={600} style={styles.message}>
        {message}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  area: { position: "absolute", top: 0, bottom: 0, left: SPACING.lg, pointerEvents: "box-none" },
  card: {
    minHeight: 52,
    alignSelf: "stretch",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1 },
});
