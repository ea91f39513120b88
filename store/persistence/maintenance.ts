import { EMPTY_TRIP_LOG } from "@/domain/tripLog";

import type { Database } from "./database";
import type { Generation } from "./generation";
import {
  APP_KEY_PREFIX,
  getGenerationPrefix,
  getTrackKey,
  listRecordingChunkKeys,
  RECORDING_CHUNK_KEY_PREFIX,
  ROOT_KEY,
  TRACK_KEY_PREFIX,
} from "./keys";
import { writeTripLog } from "./tripLog";

/** Activates an empty generation. Rejects if drivers exist, since the root key was then lost. */
export async function initializeDatabase(database: Database, generationId: string): Promise<void> {
  const { storage } = database;
  const driverKeys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(APP_KEY_PREFIX) && key.endsWith(":drivers"),
  );
  for (const key of driverKeys) {
    if ((await storage.getItem(key)) !== "[]") {
      throw new Error(`Missing root key although drivers are stored: key=${key}`);
    }
  }
  const generation = database.openGeneration(generationId);
  await writeTripLog(generation, EMPTY_TRIP_LOG);
  await database.activateGeneration(generation);
}

/** Removes other generations, and the tracks and recording chunks that are not in `references`. */
export async function removeUnreferencedKeys(
  { id, storage }: Generation,
  references: { tripIds: string[]; chunkCount: number },
): Promise<void> {
  const prefix = getGenerationPrefix(id);
  const referencedKeys = new Set([
    ...references.tripIds.map(getTrackKey),
    ...listRecordingChunkKeys(references.chunkCount),
  ]);
  const isUnreferenced = (absoluteKey: string): boolean => {
    if (absoluteKey === ROOT_KEY || !absoluteKey.startsWith(APP_KEY_PREFIX)) return false;
    if (!absoluteKey.startsWith(prefix)) return true;
    const key = absoluteKey.slice(prefix.length);
    const holdsPoints =
      key.startsWith(TRACK_KEY_PREFIX) || key.startsWith(RECORDING_CHUNK_KEY_PREFIX);
    return holdsPoints && !referencedKeys.has(key);
  };
  await storage.removeItems((await storage.getAllKeys()).filter(isUnreferenced));
}
