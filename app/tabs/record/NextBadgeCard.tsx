import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { ProgressBar } from "@/components/ProgressBar";
import { Row } from "@/components/Row";
import { SPACING } from "@/constants/layout";
import { findNextMilestone } from "@/domain/badges";
import { computeProgressPercent } from "@/domain/distance";
import type { Driver } from "@/domain/schemas";
import { useDriverProgress } from "@/hooks/useDriverProgress";
import { formatCompactKm } from "@/utils/formatNumber";

export function NextBadgeCard({ driver }: { driver: Driver }): ReactElement | null {
  const { totalKm } = useDriverProgress(driver);
  const next = findNextMilestone(totalKm, driver.goalKm);
  if (!next) return null;

  const { milestoneKm, previousKm, remainingKm } = next;
  return (
    <Card>
      <Row>
        <IconTile icon="flag" />
        <View style={styles.content}>
          <Row gap="xs" style={styles.texts}>
            <AppText variant="small" weight={600}>
              Next badge: {formatCompactKm(milestoneKm)}
            </AppText>
            <AppText variant="small" color="textMuted">
              {formatCompactKm(remainingKm)} to go
            </AppText>
          </Row>
          <ProgressBar
            label="Progress to the next badge"
            percent={computeProgressPercent(totalKm - previousKm, milestoneKm - previousKm)}
          />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.sm },
  texts: { flexWrap: "wrap", justifyContent: "space-between" },
});
