import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { SPACING } from "@/constants/layout";

type RowProps = ViewProps & { gap?: keyof typeof SPACING };

/** Lays its children out horizontally and centres them vertically. */
export function Row({ gap = "md", style, ...viewProps }: RowProps): ReactElement {
  return <View style={[styles.row, { gap: SPACING[gap] }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
});
