import { readBackup } from "@/store/backup/readBackup";
import { restoreBackup } from "@/store/backup/restoreBackup";
import { writeBackup } from "@/store/backup/writeBackup";
import { readPhotoDataUri } from "@/store/photos/readPhotoDataUri";
import type { Stores } from "@/store/state";
import { loadTrack } from "@/store/trips";

import { createInputFile } from "./fakes/fileTransfer";

export async function createBackupText({ stores, services }) {
  await writeBackup(stores);
  return services.fileTransfer.outputFiles.at(-1).text;
}

export async function restoreText(stores: Stores, text: string) {
  await restoreBackup(stores, await readBackup(createInputFile(text)));
}

/** Returns everything that a backup must preserve, with photo contents in place of file names. */
export async function readUserData(stores: Stores) {
  const { drivers, vehicles, trips, tags, badges, settings } = stores.tripLog.getState();
  const embedPhoto = async (driver) => ({
    ...driver,
    photoUri: await readPhotoDataUri(stores.services, driver),
    photoCrop: undefined,
  });
  return {
    drivers: await Promise.all(drivers.map(embedPhoto)),
    tracks: await Promise.all(trips.map((trip) => loadTrack(stores, trip.id))),
    vehicles,
    trips,
    tags,
    badges,
    settings,
  };
}
