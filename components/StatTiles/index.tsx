import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SPACING } from "@/constants/layout";

type StatTilesProps = { stats: { value: string; label: string }[] };

/** A row of figures with captions. A tile that does not fit wraps to the next line. */
export function StatTiles({ stats }: StatTilesProps): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ value, label }) => (
        <Card key={label} accessible style={styles.tile}>
          <AppText variant="heading">{value}</AppText>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: { flexGrow: 1, minWidth: "28%", gap: 2, paddingLeft: 10, paddingRight: SPACING.xs },
});
