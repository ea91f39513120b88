import { findById, removeById, upsertById } from "@/domain/collections";
import { sortTripsNewestFirst } from "@/domain/trips";

import { removeOrphanedData } from "./cleanup";
import { commitChange } from "./commit";
import type { Stores } from "./state";

/** Deletes the trip. Its track stays stored until `finalizeTripDeletions` or the next launch. */
export function deleteTrip(stores: Stores, tripId: string): Promise<void> {
  return stores.database.runExclusive(async () => {
    const { trips, badges, undoableDeletions } = stores.tripLog.getState();
    const trip = findById(trips, tripId);
    if (!trip) throw new Error(`Unknown trip: tripId=${tripId}`);
    await commitChange(stores, { trips: removeById(trips, tripId) });
    stores.tripLog.setState({ undoableDeletions: [...undoableDeletions, { trip, badges }] });
  });
}

/** Restores every undoable trip, last deletion first, and its badges with their original dates. */
export function undoTripDeletions(stores: Stores): Promise<void> {
  return stores.database.runExclusive(async () => {
    for (const deletion of [...stores.tripLog.getState().undoableDeletions].reverse()) {
      const { trips, badges, undoableDeletions } = stores.tripLog.getState();
      await commitChange(stores, {
        trips: sortTripsNewestFirst(upsertById(trips, deletion.trip)),
        badges: [...deletion.badges, ...badges],
      });
      stores.tripLog.setState({ undoableDeletions: undoableDeletions.slice(0, -1) });
    }
  });
}

export async function finalizeTripDeletions(stores: Stores): Promise<void> {
  await stores.database.runExclusive(async () =>
    stores.tripLog.setState({ undoableDeletions: [] }),
  );
  await removeOrphanedData(stores);
}
