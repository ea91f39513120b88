import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { HeroCard } from "@/components/Card";
import { DriverAvatar } from "@/components/DriverAvatar";
import { Grid } from "@/components/Grid";
import { Row } from "@/components/Row";
import { ScrollBody } from "@/components/Screen/ScrollBody";
import { StackScreen } from "@/components/Screen/StackScreen";
import { MIN_REGULAR_SCREEN, SPACING } from "@/constants/layout";
import type { Driver } from "@/domain/schemas";
import { useActiveDriver } from "@/hooks/useActiveDriver";
import { useMilestones } from "@/hooks/useMilestones";
import { formatCompactKm } from "@/utils/formatNumber";

import { BadgeCard } from "./BadgeCard";

export function BadgesScreen(): ReactElement {
  const driver = useActiveDriver();
  return <StackScreen title="Badges">{driver && <BadgeOverview driver={driver} />}</StackScreen>;
}

function BadgeOverview({ driver }: { driver: Driver }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { milestones, earnedCount } = useMilestones(driver);
  const next = milestones.at(earnedCount);

  return (
    <ScrollBody>
      <HeroCard>
        <Row gap="lg">
          <DriverAvatar
            driver={driver}
            size={62}
            progressPercent={(earnedCount / milestones.length) * 100}
            isOnHero
          />
          <View accessible style={styles.texts}>
            <AppText variant="title" color="onHero">
              {earnedCount} of {milestones.length} earned
            </AppText>
            <AppText variant="small" color="onHeroMuted">
              {next ? `${formatCompactKm(next.remainingKm)} to the next one` : "You have them all"}
            </AppText>
          </View>
        </Row>
      </HeroCard>
      <Grid columnCount={width / fontScale >= MIN_REGULAR_SCREEN.width ? 3 : 2}>
        {milestones.map((milestone) => (
          <BadgeCard key={milestone.milestoneKm} {...milestone} />
        ))}
      </Grid>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: SPACING.xs },
});
