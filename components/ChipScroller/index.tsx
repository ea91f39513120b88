import type { ReactElement, Ref } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet } from "react-native";

import { SPACING } from "@/constants/layout";

type ChipScrollerProps = Pick<ScrollViewProps, "role" | "children"> & { ref?: Ref<ScrollView> };

/** One line of chips that scrolls horizontally, from edge to edge of the screen. */
export function ChipScroller(props: ChipScrollerProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
