import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Row } from "@/components/Row";
import { RADIUS, SPACING } from "@/constants/layout";
import { FLOATING_SHADOW } from "@/constants/palette";
import { useTheme } from "@/context/ThemeContext";

type ToastCardProps = { message?: string; leading?: ReactNode; trailing?: ReactNode };

export function ToastCard({ message, leading, trailing }: ToastCardProps): ReactElement {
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
  card: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1 },
});
