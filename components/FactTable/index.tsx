import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Row } from "@/components/Row";
import { SIZE, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

type FactTableProps = {
  /** Each row is a label followed by its values. A row with an empty label holds headings. */
  rows: string[][];
};

export function FactTable({ rows }: FactTableProps): ReactElement {
  const theme = useTheme();
  const dividerStyle = { borderTopWidth: 1, borderColor: theme.border };
  return (
    <Card style={styles.card}>
      {rows.map(([label, ...values], rowIndex) => (
        <Row key={label} accessible gap="sm" style={[styles.row, rowIndex > 0 && dividerStyle]}>
          <AppText variant="small" color="textMuted" style={styles.label}>
            {label}
          </AppText>
          {values.map((value, columnIndex) => (
            <AppText
              key={columnIndex}
              variant="small"
              weight={600}
              color={label ? "text" : "primary"}
              style={styles.value}
            >
              {value}
            </AppText>
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  row: { minHeight: SIZE.touchTarget, paddingVertical: SPACING.sm },
  label: { flex: 3 },
  value: { flex: 4, textAlign: "right" },
});
