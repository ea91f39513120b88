import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { HeroCard } from "@/components/Card";
import { Confetti } from "@/components/Confetti";
import { ProgressRing } from "@/components/ProgressRing";
import { StatTiles } from "@/components/StatTiles";
import { SPACING } from "@/constants/layout";
import { computeRemainingKm } from "@/domain/distance";
import type { Driver } from "@/domain/schemas";
import type { Statistics } from "@/domain/statistics";
import { summarizeGoal } from "@/domain/statistics/summaries";
import { useDriverProgress } from "@/hooks/useDriverProgress";
import { formatDuration } from "@/utils/formatDuration";
import {
  formatDecimal,
  formatGoalProgress,
  formatInteger,
  formatPercent,
} from "@/utils/formatNumber";

type GoalPageProps = { statistics: Statistics; driver: Driver; today: Date };

const MAX_RING_SIZE = 232;

export function GoalPage({ statistics, driver, today }: GoalPageProps): ReactElement {
  const { totalKm, tripCount, durationMin } = statistics;
  const { trips, progressPercent } = useDriverProgress(driver);
  const remainingKm = computeRemainingKm(totalKm, driver.goalKm);
  const ringSize = Math.min(MAX_RING_SIZE, useWindowDimensions().height * 0.31);

  return (
    <>
      <HeroCard accessible style={[styles.card, { paddingVertical: ringSize / 10 }]}>
        {remainingKm === 0 && <Confetti />}
        <ProgressRing
          percent={progressPercent}
          size={ringSize}
          strokeWidth={ringSize / 13}
          isOnHero
        >
          <View style={{ width: ringSize * 0.74 }}>
            <AppText
              allowFontScaling={false}
              variant="display"
              fontSize={ringSize / 5.8}
              color="onHero"
              isCentered
            >
              {formatPercent(progressPercent)}
            </AppText>
            <AppText
              allowFontScaling={false}
              fontSize={ringSize / 16}
              color="onHeroMuted"
              isCentered
            >
              {formatGoalProgress(totalKm, driver.goalKm)}
            </AppText>
          </View>
        </ProgressRing>
        <AppText variant="small" weight={500} color="onHero" isCentered style={styles.summary}>
          {summarizeGoal(trips, driver.goalKm, today)}
        </AppText>
      </HeroCard>
      <StatTiles
        stats={[
          { value: formatDecimal(remainingKm), label: "km to go" },
          { value: formatInteger(tripCount), label: tripCount === 1 ? "trip" : "trips" },
          { value: formatDuration(durationMin), label: "at the wheel" },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: SPACING.lg },
  summary: { maxWidth: 260, lineHeight: 20 },
});
