export const APP_KEY_PREFIX = "kilopost:";
export const ROOT_KEY = `${APP_KEY_PREFIX}root`;

export function getGenerationPrefix(generationId: string): string {
  return `${APP_KEY_PREFIX}${generationId}:`;
}

// The remaining keys are relative to a generation prefix.

export const DRIVER_DRAFT_KEY = "driver-draft";
export const LAST_BACKUP_KEY = "last-backup-at";
export const RECORDING_KEY = "recording";
export const RECORDING_CHUNK_KEY_PREFIX = "recording-chunk:";
export const TRACK_KEY_PREFIX = "track:";
export const TRIP_SHARD_KEYS = Array.from({ length: 16 }, (_, index) => `trips:${index}`);

export function getRecordingChunkKey(chunkIndex: number): string {
  return `${RECORDING_CHUNK_KEY_PREFIX}${chunkIndex}`;
}

export function listRecordingChunkKeys(chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, index) => getRecordingChunkKey(index));
}

export function getTrackKey(tripId: string): string {
  return `${TRACK_KEY_PREFIX}${tripId}`;
}

/** The hash is part of the storage format: changing it requires a migration. */
export function getTripShardKey(tripId: string): string {
  let hash = 0;
  for (let index = 0; index < tripId.length; index += 1) {
    hash = (hash * 31 + tripId.charCodeAt(index)) % 65_521;
  }
  return TRIP_SHARD_KEYS[hash % TRIP_SHARD_KEYS.length];
}
