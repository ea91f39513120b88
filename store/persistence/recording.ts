import { z } from "zod";

import { type Recording, recordingSchema } from "@/domain/recording";
import { RETAINED_POINT_COUNT } from "@/domain/track/filter";
import type { TrackPoint } from "@/domain/track/geometry";

import { type Generation, hasValue, readValue, removeValues, writeValue } from "./generation";
import { getRecordingChunkKey, listRecordingChunkKeys, RECORDING_KEY } from "./keys";
import { decodeTrack, encodedTrackSchema, encodeTrack } from "./trackEncoding";
import { readPoints } from "./tracks";

const CHUNK_POINT_COUNT = 100;

const rowSchema = recordingSchema
  .extend({ recentPoints: encodedTrackSchema, chunkCount: z.int().nonnegative() })
  .nullable();

/** The track of `recording` is the points of `chunkCount` chunks, then its `recentPoints`. */
type RecordingRow = { recording: Recording; chunkCount: number };

/** Reads no chunk, so the cost of a headless launch does not grow with the drive. */
export async function readRecordingRow(generation: Generation): Promise<RecordingRow | null> {
  const row = await readValue(generation, RECORDING_KEY, rowSchema);
  if (!row) return null;
  const { chunkCount, recentPoints, ...fields } = row;
  return { recording: { ...fields, recentPoints: decodeTrack(recentPoints) }, chunkCount };
}

/** A missing chunk is empty: the row holds the distance, and a gap must not block the launch. */
export function readRecordingChunks(
  generation: Generation,
  chunkCount: number,
): Promise<TrackPoint[][]> {
  return Promise.all(listRecordingChunkKeys(chunkCount).map((key) => readPoints(generation, key)));
}

/** iOS drops a key after one failed read. Resolves to no points unless that happened to the row. */
export async function readPointsOfLostRecording(generation: Generation): Promise<TrackPoint[]> {
  if (await hasValue(generation, RECORDING_KEY)) return [];
  let chunkCount = 0;
  while (await hasValue(generation, getRecordingChunkKey(chunkCount))) chunkCount += 1;
  return (await readRecordingChunks(generation, chunkCount)).flat();
}

/**
 * Moves each full chunk out of `recentPoints`, then writes the row, which commits them. Resolves to
 * the stored row and the chunks that this call wrote.
 */
export async function writeRecording(
  generation: Generation,
  row: RecordingRow,
): Promise<RecordingRow & { newChunks: TrackPoint[][] }> {
  const recentPoints = [...row.recording.recentPoints];
  const newChunks: TrackPoint[][] = [];
  let { chunkCount } = row;
  while (recentPoints.length >= CHUNK_POINT_COUNT + RETAINED_POINT_COUNT) {
    const chunk = recentPoints.splice(0, CHUNK_POINT_COUNT);
    await writeValue(generation, getRecordingChunkKey(chunkCount), encodeTrack(chunk));
    newChunks.push(chunk);
    chunkCount += 1;
  }
  await writeValue(generation, RECORDING_KEY, {
    ...row.recording,
    recentPoints: encodeTrack(recentPoints),
    chunkCount,
  });
  return { recording: { ...row.recording, recentPoints }, chunkCount, newChunks };
}

export async function removeRecording(generation: Generation, chunkCount: number): Promise<void> {
  // Storing null distinguishes a removed row from a lost one.
  await writeValue(generation, RECORDING_KEY, null);
  // The removal is committed. The next launch removes the chunks that remain after a failure.
  await Promise.allSettled([removeValues(generation, listRecordingChunkKeys(chunkCount))]);
}
