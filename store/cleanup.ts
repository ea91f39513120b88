import { removeUnreferencedKeys } from "./persistence/maintenance";
import { removeUnreferencedPhotoFiles } from "./photos/files";
import type { Stores } from "./state";

/**
 * Removes the keys and photo files that nothing refers to, provided that the load fully succeeded.
 * It never rejects: orphaned data only occupies space, and the next launch retries.
 */
export function removeOrphanedData(stores: Stores): Promise<void> {
  return stores.database.runExclusive(async () => {
    const { loadStatus, drivers, trips, undoableDeletions } = stores.tripLog.getState();
    if (loadStatus !== "ready") return;
    const referencedTrips = [...trips, ...undoableDeletions.map((deletion) => deletion.trip)];
    await Promise.allSettled([
      removeUnreferencedPhotoFiles(stores.services, drivers),
      removeUnreferencedKeys(stores.database.getGeneration(), {
        tripIds: referencedTrips.map((trip) => trip.id),
        chunkCount: stores.recorder.getState().chunkCount,
      }),
    ]);
  });
}
