import { type ReactElement, useEffect, useEffectEvent } from "react";
import { StyleSheet } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";
import { HeroCard } from "@/components/Card";
import { Confetti } from "@/components/Confetti";
import { DriverAvatar } from "@/components/DriverAvatar";
import { KilometreMarker } from "@/components/KilometreMarker";
import { Row } from "@/components/Row";
import { useOpenSheet } from "@/components/Sheet/useOpenSheet";
import { SPACING } from "@/constants/layout";
import { useStores, useTripLog } from "@/context/StoresContext";
import { getFirstName } from "@/domain/drivers";
import type { Badge, Driver } from "@/domain/schemas";
import { takeNewBadges } from "@/store/badges";
import { formatCompactKm } from "@/utils/formatNumber";
import { triggerLightHaptic } from "@/utils/haptics";

type CelebrationProps = { driver: Driver; badges: Badge[]; onClose(): void };

/** Opens one sheet for the badges that a change has earned, however many they are. */
export function BadgeCelebration(): null {
  const stores = useStores();
  const hasNewBadges = useTripLog((log) => log.newBadges.length > 0);
  const openSheet = useOpenSheet();

  const announceBadges = useEffectEvent(() => {
    for (const { driver, badges } of takeNewBadges(stores)) {
      triggerLightHaptic();
      const title = badges.length === 1 ? "New badge" : `${badges.length} new badges`;
      void openSheet(title, (close) => (
        <Celebration driver={driver} badges={badges} onClose={close} />
      ));
    }
  });
  useEffect(() => {
    if (hasNewBadges) announceBadges();
  }, [hasNewBadges]);

  return null;
}

function Celebration({ driver, badges, onClose }: CelebrationProps): ReactElement {
  const milestonesKm = badges.map((badge) => badge.milestoneKm);
  const highestKm = Math.max(...milestonesKm);
  const message = milestonesKm.includes(driver.goalKm)
    ? `You have reached your goal of ${formatCompactKm(driver.goalKm)}.`
    : `You have ${formatCompactKm(highestKm)} of practice behind you.`;

  return (
    <>
      <HeroCard style={styles.card}>
        <Confetti />
        <Row gap="lg">
          <DriverAvatar driver={driver} size={84} progressPercent={100} isOnHero />
          <KilometreMarker text={String(highestKm)} width={76} isOnHero />
        </Row>
        <AppText variant="title" color="onHero" isCentered style={styles.title}>
          Well done, {getFirstName(driver.name)}!
        </AppText>
        <AppText variant="small" color="onHeroMuted" isCentered>
          {message}
        </AppText>
      </HeroCard>
      <ActionButton label="Keep going" onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    gap: SPACING.xs,
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.xl,
  },
  title: { marginTop: SPACING.md },
});
