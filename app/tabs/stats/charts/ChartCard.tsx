import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SPACING } from "@/constants/layout";

type ChartCardProps = { title: string; summary: string; children: ReactNode };

export function ChartCard({ title, summary, children }: ChartCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="small" color="textMuted">
          {summary}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.lg },
  texts: { gap: SPACING.xs },
});
