// Keeps the recorder store and its persisted copy in sync. The caller of each asynchronous function
// must be inside `database.runExclusive`.

import { FIX_TIMEOUT_MS, reconstructRecording, type Recording } from "@/domain/recording";
import type { TrackPoint } from "@/domain/track/geometry";

import {
  readPointsOfLostRecording,
  readRecordingChunks,
  readRecordingRow,
  removeRecording,
  writeRecording,
} from "../persistence/recording";
import { IDLE_RECORDER_STATE, type RecorderState, type StoredTrack, type Stores } from "../state";

export function listRecordedPoints(
  state: Pick<RecorderState, "chunks" | "recording">,
): TrackPoint[] {
  return [...state.chunks, state.recording?.recentPoints ?? []].flat();
}

/** Reads the root key and the recording row once per process, and no key of the trip log. */
export async function ensureRecorderLoaded(stores: Stores): Promise<void> {
  if (stores.recorder.getState().isLoaded) return;
  const generation = await stores.database.loadGeneration();
  const row = generation && (await readRecordingRow(generation));
  const nowMs = stores.services.clock.getTimeMs();
  const isInterrupted = row !== null && wasInterrupted(row.recording, nowMs);
  stores.recorder.setState({ ...row, isInterrupted, isLoaded: true });
}

/** A recent heartbeat means that the task kept delivering to the previous JavaScript runtime. */
function wasInterrupted({ state, heartbeatMs }: Recording, nowMs: number): boolean {
  return state === "paused" || (state === "recording" && nowMs - heartbeatMs > FIX_TIMEOUT_MS);
}

export async function loadRecordingChunks(stores: Stores): Promise<void> {
  const { chunkCount } = stores.recorder.getState();
  const chunks = await readRecordingChunks(stores.database.getGeneration(), chunkCount);
  stores.recorder.setState({ chunks });
}

/** Offers the chunks of a recording whose row is lost as an unsaved drive of `driverId`. */
export async function recoverLostRecording(stores: Stores, driverId: string): Promise<void> {
  const points = await readPointsOfLostRecording(stores.database.getGeneration());
  if (points.length === 0) return;
  const id = stores.services.randomGenerator.createUuid();
  await commitOrBufferRecording(stores, reconstructRecording(id, driverId, points));
}

/** Persists and then publishes `recording`, whose `recentPoints` follow `storedTrack`. */
export async function commitRecording(
  stores: Stores,
  recording: Recording,
  storedTrack: StoredTrack = stores.recorder.getState(),
): Promise<void> {
  const { chunkCount, chunks } = storedTrack;
  const generation = stores.database.getGeneration();
  const { newChunks, ...row } = await writeRecording(generation, { recording, chunkCount });
  stores.recorder.setState({
    ...row,
    chunks: newChunks.length > 0 ? [...chunks, ...newChunks] : chunks,
    hasWriteError: false,
  });
}

/** Like `commitRecording`, but a failed write keeps `recording` in memory for the next attempt. */
export async function commitOrBufferRecording(
  stores: Stores,
  recording: Recording,
  { chunkCount, chunks }: StoredTrack = stores.recorder.getState(),
): Promise<void> {
  try {
    await commitRecording(stores, recording, { chunkCount, chunks });
  } catch {
    stores.recorder.setState({ recording, chunkCount, chunks, hasWriteError: true });
  }
}

/** Returns to idle after the recording became a trip. The next launch retries a failed removal. */
export async function clearSavedRecording(stores: Stores): Promise<void> {
  const { chunkCount } = stores.recorder.getState();
  await Promise.allSettled([removeRecording(stores.database.getGeneration(), chunkCount)]);
  stores.recorder.setState(IDLE_RECORDER_STATE);
}
