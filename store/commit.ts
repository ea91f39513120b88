import { normalizeTripLog, type TripLog } from "@/domain/tripLog";

import { writeTripLogChange } from "./persistence/tripLog";
import { getCurrentDate, type Stores } from "./state";

/**
 * Normalizes, persists and then publishes `change`, which may add, replace or remove one driver,
 * vehicle, tag or trip. The caller must be inside `database.runExclusive`.
 */
export async function commitChange(stores: Stores, change: Partial<TripLog>): Promise<void> {
  const previous = stores.tripLog.getState();
  if (previous.loadStatus !== "ready") {
    throw new Error(`Cannot change the trip log: loadStatus=${previous.loadStatus}`);
  }
  const changed = { ...previous, ...change };
  const next = normalizeTripLog(changed, getCurrentDate(stores));
  await writeTripLogChange(stores.database.getGeneration(), previous, next);

  stores.tripLog.setState(({ newBadges }) => ({
    ...next,
    newBadges: next.badges.filter(
      (badge) => newBadges.includes(badge) || !changed.badges.includes(badge),
    ),
  }));
}

/** Queues a change that `buildChange` computes from the trip log at the time that it runs. */
export function updateTripLog(
  stores: Stores,
  buildChange: (log: TripLog) => Partial<TripLog> | Promise<Partial<TripLog>>,
): Promise<void> {
  return stores.database.runExclusive(async () =>
    commitChange(stores, await buildChange(stores.tripLog.getState())),
  );
}
