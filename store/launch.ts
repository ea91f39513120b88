import { findById } from "@/domain/collections";
import { normalizeTripLog, type TripLog } from "@/domain/tripLog";

import { removeOrphanedData } from "./cleanup";
import { readLastBackupAt } from "./persistence/lastBackup";
import { initializeDatabase } from "./persistence/maintenance";
import { readTripLog, writeTripLogChange } from "./persistence/tripLog";
import { reconcileLocationTask } from "./recorder/controls";
import {
  clearSavedRecording,
  ensureRecorderLoaded,
  loadRecordingChunks,
  recoverLostRecording,
} from "./recorder/recordingState";
import { getCurrentDate, type Stores } from "./state";

/** Loads everything that the UI needs. A failure sets `loadStatus`, rejects and overwrites nothing. */
export async function loadStores(stores: Stores): Promise<void> {
  try {
    const log = await stores.database.runExclusive(() => readStoredData(stores));
    const lastBackupAt = await readLastBackupAt(stores.database.getGeneration());
    await reconcileLocationTask(stores);
    stores.tripLog.setState({ ...log, lastBackupAt, loadStatus: "ready" });
  } catch (error) {
    stores.tripLog.setState({ loadStatus: "failed", loadError: String(error) });
    throw error;
  }
}

async function readStoredData(stores: Stores): Promise<TripLog> {
  const { database, services } = stores;
  if (!(await database.loadGeneration())) {
    await initializeDatabase(database, services.randomGenerator.createUuid());
  }
  // Loaded first, so that Restore can warn of an unsaved drive even if the log is damaged.
  await ensureRecorderLoaded(stores);
  const storedLog = await readTripLog(database.getGeneration());
  await loadRecordingChunks(stores);

  const { recording } = stores.recorder.getState();
  if (recording && findById(storedLog.trips, recording.id)) await clearSavedRecording(stores);

  const log = normalizeTripLog(storedLog, getCurrentDate(stores));
  const { activeDriverId } = log.settings;
  if (!recording && activeDriverId) await recoverLostRecording(stores, activeDriverId);
  // A full disk must not prevent reading. The next launch derives the same values again.
  await Promise.allSettled([writeTripLogChange(database.getGeneration(), storedLog, log)]);
  return log;
}

/** The launch sequence of the UI. A headless location task runs none of it. */
export async function launchApp(stores: Stores): Promise<void> {
  // `loadStatus` reports a failure.
  await Promise.allSettled([loadStores(stores)]);
  await removeOrphanedData(stores);
}
