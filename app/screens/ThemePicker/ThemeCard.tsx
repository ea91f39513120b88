import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card, HeroCard, PressableCard } from "@/components/Card";
import { ProgressBar } from "@/components/ProgressBar";
import { RadioMark } from "@/components/RadioMark";
import { Row } from "@/components/Row";
import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import type { Driver } from "@/domain/schemas";
import { useDriverProgress } from "@/hooks/useDriverProgress";
import { formatDecimal } from "@/utils/formatNumber";

type ThemeCardProps = { driver: Driver; isSelected: boolean; onPress(): void };

/** Keeps the accent colour visible in the miniature before the first trips. */
const MIN_PREVIEW_PERCENT = 15;

/** A miniature of the Trips tab in the surrounding theme. */
export function ThemeCard({ driver, isSelected, onPress }: ThemeCardProps): ReactElement {
  const theme = useTheme();
  const { totalKm, progressPercent } = useDriverProgress(driver);
  return (
    <PressableCard
      role="radio"
      aria-label={theme.name}
      aria-checked={isSelected}
      isHighlighted={isSelected}
      style={[styles.card, { backgroundColor: theme.background }]}
      onPress={onPress}
    >
      <HeroCard aria-hidden style={styles.hero}>
        <AppText allowFontScaling={false} variant="heading" color="onHero" numberOfLines={1}>
          {formatDecimal(totalKm)}
        </AppText>
        <ProgressBar
          label="Progress to goal"
          percent={Math.max(progressPercent, MIN_PREVIEW_PERCENT)}
          isOnHero
        />
      </HeroCard>
      <Card style={styles.row}>
        <View style={[styles.thumbnail, { backgroundColor: theme.primary }]} />
        <View style={styles.lines}>
          <View style={[styles.line, { backgroundColor: theme.borderStrong }]} />
          <View style={[styles.line, styles.shortLine, { backgroundColor: theme.border }]} />
        </View>
      </Card>
      <Row gap="xs" style={styles.footer}>
        <AppText weight={600} style={styles.name}>
          {theme.name}
        </AppText>
        <RadioMark isSelected={isSelected} />
      </Row>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: 10, borderRadius: RADIUS.tab + 2, borderWidth: 2 },
  hero: { gap: SPACING.sm, padding: 10, borderRadius: RADIUS.card },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, padding: 10 },
  thumbnail: { width: 24, height: 24, borderRadius: 7 },
  lines: { flex: 1, gap: SPACING.xs },
  line: { height: 6, borderRadius: RADIUS.full },
  shortLine: { width: "60%" },
  footer: { paddingVertical: SPACING.xs, paddingLeft: SPACING.xs },
  name: { flex: 1 },
});
