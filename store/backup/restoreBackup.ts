import { buildPhotoUri } from "@/domain/photo/files";
import type { Driver } from "@/domain/schemas";
import { normalizeTripLog } from "@/domain/tripLog";
import type { Services } from "@/services";

import { removeOrphanedData } from "../cleanup";
import { writeLastBackupAt } from "../persistence/lastBackup";
import { writeEncodedTrack } from "../persistence/tracks";
import { writeTripLog } from "../persistence/tripLog";
import { reconcileLocationTask } from "../recorder/controls";
import { getCurrentDate, IDLE_RECORDER_STATE, INITIAL_TRIP_LOG_STATE, type Stores } from "../state";
import type { Backup } from "./readBackup";
import type { ProgressListener } from "./writeBackup";

/**
 * Replaces all data, including an unsaved recording, with `backup`. Everything is written under new
 * keys and file names, and one last write activates it, so a failure or kill before that write
 * leaves the previous data unchanged.
 */
export async function restoreBackup(
  stores: Stores,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<void> {
  try {
    await stores.database.runExclusive(() => replaceData(stores, backup, onProgress));
    await reconcileLocationTask(stores);
  } finally {
    // Removes the previous data after a success, and the partial copy after a failure.
    await removeOrphanedData(stores);
  }
}

async function replaceData(
  stores: Stores,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<void> {
  const { database, services } = stores;
  const generation = database.openGeneration(services.randomGenerator.createUuid());
  const drivers = await storeDriverPhotos(services, backup);
  const log = normalizeTripLog({ ...backup.log, drivers }, getCurrentDate(stores));
  let writtenTrackCount = 0;
  for (const [tripId, track] of backup.tracksByTripId) {
    await writeEncodedTrack(generation, tripId, track);
    writtenTrackCount += 1;
    onProgress?.(writtenTrackCount / backup.tracksByTripId.size);
  }
  await writeTripLog(generation, log);
  await writeLastBackupAt(generation, backup.exportedAt);
  await database.activateGeneration(generation);

  stores.recorder.setState(IDLE_RECORDER_STATE);
  stores.tripLog.setState({
    ...INITIAL_TRIP_LOG_STATE,
    ...log,
    lastBackupAt: backup.exportedAt,
    loadStatus: "ready",
  });
}

/** File names are new UUIDs, because an id from the file could contain a path. */
async function storeDriverPhotos(services: Services, backup: Backup): Promise<Driver[]> {
  const photoUris = new Map<string, string>();
  for (const [driverId, photo] of backup.photosByDriverId) {
    if (!photo) continue;
    const photoUri = buildPhotoUri(services.randomGenerator.createUuid(), photo.format);
    await services.photoStorage.writeBase64(photoUri, photo.base64);
    photoUris.set(driverId, photoUri);
  }
  return backup.log.drivers.map((driver) => ({
    ...driver,
    photoUri: photoUris.get(driver.id) ?? null,
  }));
}
