import { format } from "date-fns/format";

import { BACKUP_FORMAT, BACKUP_VERSION, type BackupPoint } from "@/domain/backup/format";
import type { TrackPoint } from "@/domain/track/geometry";
import type { TripLog } from "@/domain/tripLog";
import type { SaveOutcome } from "@/services/fileTransfer";

import { writeLastBackupAt } from "../persistence/lastBackup";
import { readPhotoDataUri } from "../photos/readPhotoDataUri";
import { getCurrentDate, type Stores } from "../state";
import { loadTrack } from "../trips";

/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

type BackupResult = { outcome: SaveOutcome; unreadableTrackCount: number };

/** Writes a snapshot one track at a time. It takes no lock, so a running recording continues. */
export async function writeBackup(
  stores: Stores,
  onProgress?: ProgressListener,
): Promise<BackupResult> {
  const log = stores.tripLog.getState();
  let unreadableTrackCount = 0;

  async function writeContent(appendText: (text: string) => void): Promise<void> {
    const recordsJson = await serializeRecords(stores, log);
    appendText(`{${stripBrackets(recordsJson)},"trackPoints":[`);
    let separator = "";
    for (const [index, { id }] of log.trips.entries()) {
      // One damaged track must not prevent a backup of everything else.
      const points = await loadTrack(stores, id).catch(() => {
        unreadableTrackCount += 1;
        return [];
      });
      if (points.length > 0) {
        appendText(separator + stripBrackets(serializePoints(id, points)));
        separator = ",\n";
      }
      onProgress?.((index + 1) / log.trips.length);
    }
    appendText("]}\n");
  }

  // The time in the name keeps a second backup on one day from colliding with the first.
  const name = `kilopost-backup-${format(getCurrentDate(stores), "yyyy-MM-dd-HHmmss")}.json`;
  const outcome = await stores.services.fileTransfer.saveFile({
    name,
    mimeType: "application/json",
    writeContent,
  });
  return { outcome, unreadableTrackCount };
}

export function markBackupSaved(stores: Stores): Promise<void> {
  return stores.database.runExclusive(async () => {
    const lastBackupAt = getCurrentDate(stores).toISOString();
    await writeLastBackupAt(stores.database.getGeneration(), lastBackupAt);
    stores.tripLog.setState({ lastBackupAt });
  });
}

/** Returns the members of the JSON object or array `json`. */
function stripBrackets(json: string): string {
  return json.slice(1, -1);
}

async function serializeRecords(stores: Stores, log: TripLog): Promise<string> {
  const { vehicles, trips, tags, badges, settings } = log;
  const drivers = await Promise.all(
    log.drivers.map(async (driver) => ({
      ...driver,
      photoUri: await readPhotoDataUri(stores.services, driver),
      photoCrop: undefined,
    })),
  );
  const header = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: getCurrentDate(stores).toISOString(),
  };
  return JSON.stringify({ ...header, drivers, vehicles, trips, tags, badges, settings });
}

function serializePoints(tripId: string, points: TrackPoint[]): string {
  const backupPoints = points.map(
    ({ lat, lon, accuracyM, timestampMs, segment }, seq): BackupPoint => {
      const t = new Date(timestampMs).toISOString();
      return { tripId, seq, lat, lon, accuracyM, t, segment: segment === 0 ? undefined : segment };
    },
  );
  return JSON.stringify(backupPoints);
}
