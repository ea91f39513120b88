import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { HeroCard } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ProgressBar } from "@/components/ProgressBar";
import { Row } from "@/components/Row";
import { SPACING } from "@/constants/layout";
import { findNextMilestone } from "@/domain/badges";
import type { Driver } from "@/domain/schemas";
import { useDriverProgress } from "@/hooks/useDriverProgress";
import { formatCompactKm, formatDecimal, formatPercent } from "@/utils/formatNumber";

export function GoalCard({ driver }: { driver: Driver }): ReactElement {
  const { totalKm, progressPercent } = useDriverProgress(driver);
  return (
    <HeroCard testID="goal-card" style={styles.card}>
      <View accessible style={styles.figures}>
        <AppText variant="display" color="onHero" style={styles.total}>
          {formatDecimal(totalKm)}
        </AppText>
        <View style={styles.goal}>
          <AppText weight={600} color="onHeroMuted">
            of {formatCompactKm(driver.goalKm)}
          </AppText>
          <AppText variant="heading" color="heroAccent">
            {formatPercent(progressPercent)}
          </AppText>
        </View>
      </View>
      <ProgressBar label="Progress to goal" percent={progressPercent} isOnHero />
      <Row gap="sm" style={styles.nextBadge}>
        <Icon name="flag" color="onHeroMuted" size={16} />
        <AppText variant="small" color="onHeroMuted" style={styles.nextBadgeText}>
          {describeNextBadge(totalKm, driver.goalKm)}
        </AppText>
      </Row>
    </HeroCard>
  );
}

function describeNextBadge(totalKm: number, goalKm: number): string {
  const next = findNextMilestone(totalKm, goalKm);
  if (!next) return "Goal reached, and every badge earned";
  const remaining = formatCompactKm(next.remainingKm);
  if (next.milestoneKm === goalKm) return `${remaining} to your goal`;
  if (next.previousKm === 0) return `${remaining} to your first badge`;
  return `${remaining} to your ${formatCompactKm(next.milestoneKm)} badge`;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
  total: { letterSpacing: -1 },
  goal: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  nextBadge: { marginTop: SPACING.xs },
  nextBadgeText: { flex: 1 },
});
