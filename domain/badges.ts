import { computeRemainingKm, sumDistanceKm } from "./distance";
import type { Badge, Driver, Trip } from "./schemas";
import { filterTripsByDriver } from "./trips";

const FIXED_MILESTONES_KM = [100, 250, 500, 1000, 1500, 2000, 3000, 5000];

/** Returns the fixed milestones and `goalKm` in ascending order, without duplicates. */
export function listMilestonesKm(goalKm: number): number[] {
  return [...new Set([...FIXED_MILESTONES_KM, goalKm])].sort((left, right) => left - right);
}

export type Milestone = {
  milestoneKm: number;
  isGoal: boolean;
  /** Undefined while the badge is locked. */
  earnedAt: string | undefined;
  remainingKm: number;
};

function findBadge(badges: Badge[], driverId: string, milestoneKm: number): Badge | undefined {
  return badges.find((badge) => badge.driverId === driverId && badge.milestoneKm === milestoneKm);
}

export function listMilestones(driver: Driver, totalKm: number, badges: Badge[]): Milestone[] {
  return listMilestonesKm(driver.goalKm).map((milestoneKm) => ({
    milestoneKm,
    isGoal: milestoneKm === driver.goalKm,
    earnedAt: findBadge(badges, driver.id, milestoneKm)?.earnedAt,
    remainingKm: computeRemainingKm(totalKm, milestoneKm),
  }));
}

type NextMilestone = {
  milestoneKm: number;
  /** The last milestone reached, or 0. */
  previousKm: number;
  remainingKm: number;
};

/** Returns null once every milestone is reached. */
export function findNextMilestone(totalKm: number, goalKm: number): NextMilestone | null {
  const milestonesKm = listMilestonesKm(goalKm);
  const milestoneKm = milestonesKm.find((km) => km > totalKm);
  if (milestoneKm === undefined) return null;
  const previousKm = milestonesKm.findLast((km) => km <= totalKm) ?? 0;
  return { milestoneKm, previousKm, remainingKm: computeRemainingKm(totalKm, milestoneKm) };
}

/** Returns the badges that `trips` earn for `driver`. Those in `knownBadges` keep their date. */
export function evaluateBadges(
  driver: Driver,
  trips: Trip[],
  knownBadges: Badge[],
  now: Date,
): Badge[] {
  const totalKm = sumDistanceKm(filterTripsByDriver(trips, driver.id));
  return listMilestonesKm(driver.goalKm)
    .filter((milestoneKm) => milestoneKm <= totalKm)
    .map((milestoneKm) => {
      const knownBadge = findBadge(knownBadges, driver.id, milestoneKm);
      return knownBadge ?? { driverId: driver.id, milestoneKm, earnedAt: now.toISOString() };
    });
}
