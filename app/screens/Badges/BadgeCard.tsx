import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { KilometreMarker } from "@/components/KilometreMarker";
import { Row } from "@/components/Row";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import type { Milestone } from "@/domain/badges";
import { formatDate } from "@/utils/formatDate";
import { formatCompactKm } from "@/utils/formatNumber";

export function BadgeCard({ milestoneKm, isGoal, earnedAt, remainingKm }: Milestone): ReactElement {
  const theme = useTheme();
  const name = `${formatCompactKm(milestoneKm)} ${isGoal ? "goal badge" : "badge"}`;
  const status = earnedAt ? "Earned" : "Locked";
  const detail = earnedAt
    ? formatDate(earnedAt)
    : `${formatCompactKm(Math.ceil(remainingKm))} to go`;

  return (
    <Card
      accessible
      role="img"
      aria-label={`${name}: ${status}, ${detail}`}
      style={[styles.card, isGoal && { borderColor: theme.primary }]}
    >
      <KilometreMarker text={String(milestoneKm)} width={62} isLocked={!earnedAt} />
      <Row gap="xs" style={styles.status}>
        {!earnedAt && <Icon name="lock-outline" color="textMuted" size={15} />}
        <AppText variant="small" weight={600} color={earnedAt ? "text" : "textMuted"}>
          {status}
        </AppText>
      </Row>
      <AppText variant="caption" color="textMuted" isCentered>
        {detail}
      </AppText>
      {isGoal && (
        <AppText variant="caption" weight={700} color="primary">
          Your goal
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: "center",
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
  },
  status: { marginTop: SPACING.sm },
});
