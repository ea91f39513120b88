import type { Badge, Driver } from "@/domain/schemas";

import type { Stores } from "./state";

/** Returns the badges that have not been announced, per driver, and marks them as announced. */
export function takeNewBadges({ tripLog }: Stores): { driver: Driver; badges: Badge[] }[] {
  const { drivers, newBadges } = tripLog.getState();
  tripLog.setState({ newBadges: [] });
  return drivers
    .map((driver) => ({
      driver,
      badges: newBadges.filter((badge) => badge.driverId === driver.id),
    }))
    .filter(({ badges }) => badges.length > 0);
}
