import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAppNavigation } from "@/app/navigation/routes";
import { AppText } from "@/components/AppText";
import { PressableCard } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { KilometreMarker } from "@/components/KilometreMarker";
import { Row } from "@/components/Row";
import { SPACING } from "@/constants/layout";
import type { Driver } from "@/domain/schemas";
import { useMilestones } from "@/hooks/useMilestones";

const MARKER_COUNT = 5;

/** Shows the latest badges and the next one, and opens the Badges screen. */
export function BadgeStrip({ driver }: { driver: Driver }): ReactElement {
  const navigation = useAppNavigation();
  const { milestones, earnedCount } = useMilestones(driver);
  const visibleMilestones = milestones
    .slice(0, Math.max(earnedCount + 1, MARKER_COUNT))
    .slice(-MARKER_COUNT);
  const progress = `${earnedCount} of ${milestones.length}`;

  return (
    <PressableCard
      aria-label={`Badges: ${progress}`}
      style={styles.card}
      onPress={() => navigation.navigate("Badges")}
    >
      <Row gap="xs">
        <Row gap="sm" style={styles.markers}>
          {visibleMilestones.map(({ milestoneKm, earnedAt }) => (
            <KilometreMarker
              key={milestoneKm}
              text={String(milestoneKm)}
              width={30}
              isLocked={!earnedAt}
            />
          ))}
        </Row>
        <View style={styles.texts}>
          <AppText variant="small" weight={600}>
            Badges
          </AppText>
          <AppText variant="caption" color="textMuted">
            {progress}
          </AppText>
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </Row>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { margin: SPACING.lg, marginBottom: SPACING.sm, paddingRight: SPACING.xs },
  markers: { flex: 1, overflow: "hidden" },
  texts: { alignItems: "flex-end" },
});
