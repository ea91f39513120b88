import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { MIN_REGULAR_SCREEN, SPACING } from "@/constants/layout";

type EmptyStateProps = {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons for the next action. */
  children?: ReactNode;
};

/** Explains why a screen has no content. It centres itself in the available height. */
export function EmptyState(props: EmptyStateProps): ReactElement {
  const { illustration, title, message, children } = props;
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_SCREEN.width;
  return (
    <View style={styles.container}>
      {illustration}
      <View style={styles.texts}>
        <AppText role="heading" variant="title" fontSize={isNarrow ? 20 : undefined} isCentered>
          {title}
        </AppText>
        <AppText variant="small" color="textMuted" isCentered style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", gap: SPACING.md },
  texts: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  message: { maxWidth: 310, alignSelf: "center", lineHeight: 20 },
});
