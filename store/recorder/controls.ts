import {
  applyRecordingEvent,
  createRecording,
  pauseAtLastPoint,
  type Recording,
} from "@/domain/recording";
import type { LocationAccess } from "@/services/locationTracker";

import { removeRecording } from "../persistence/recording";
import { IDLE_RECORDER_STATE, type Stores } from "../state";
import { commitOrBufferRecording, commitRecording } from "./recordingState";
import { waitForFreshFix } from "./waitForFreshFix";

/** Starts a drive if the resolved access is "granted". */
export function startRecording(stores: Stores, driverId: string): Promise<LocationAccess> {
  return openInterval(stores, (nowMs) => {
    const { recording } = stores.recorder.getState();
    if (recording) {
      throw new Error(`Invalid recording transition: state=${recording.state}, event=start`);
    }
    return createRecording(stores.services.randomGenerator.createUuid(), driverId, nowMs);
  });
}

/** Continues a paused drive in a new segment if the resolved access is "granted". */
export function resumeRecording(stores: Stores): Promise<LocationAccess> {
  return openInterval(stores, (nowMs) =>
    applyRecordingEvent(requireRecording(stores), "resume", nowMs),
  );
}

export function pauseRecording(stores: Stores): Promise<Recording> {
  return closeInterval(stores, "pause");
}

/** Ends the drive. It stays stored until `saveTrip` or `discardRecording`. */
export function stopRecording(stores: Stores): Promise<Recording> {
  return closeInterval(stores, "stop");
}

export function discardRecording(stores: Stores): Promise<void> {
  return stores.database.runExclusive(async () => {
    await removeRecording(stores.database.getGeneration(), stores.recorder.getState().chunkCount);
    stores.recorder.setState(IDLE_RECORDER_STATE);
    await stores.services.locationTracker.stopTask();
  });
}

/**
 * Aligns the location task with the stored recording when the UI launches. A drive whose task kept
 * delivering continues; any other is paused at its last point and marked as interrupted.
 */
export function reconcileLocationTask(stores: Stores): Promise<void> {
  return stores.database.runExclusive(async () => {
    const { recording, isInterrupted } = stores.recorder.getState();
    if (recording?.state === "recording") {
      if (!isInterrupted && (await tryRestartTask(stores))) return;
      await commitOrBufferRecording(stores, pauseAtLastPoint(recording));
      stores.recorder.setState({ isInterrupted: true });
    }
    // Unavailable location services must not block the log, and the recorder ignores stray fixes.
    await Promise.allSettled([stores.services.locationTracker.stopTask()]);
  });
}

/** Android restarts the foreground service of a registered task only through another start. */
async function tryRestartTask({ services: { locationTracker } }: Stores): Promise<boolean> {
  try {
    if (!(await locationTracker.isTaskRegistered())) return false;
    await locationTracker.startTask();
    return true;
  } catch {
    return false;
  }
}

function requireRecording(stores: Stores): Recording {
  const { recording } = stores.recorder.getState();
  if (!recording) throw new Error("Invalid recording transition: state=idle");
  return recording;
}

async function openInterval(
  stores: Stores,
  buildRecording: (nowMs: number) => Recording,
): Promise<LocationAccess> {
  const { locationTracker, clock } = stores.services;
  const locationAccess = await locationTracker.requestAccess();
  stores.recorder.setState({ locationAccess });
  if (locationAccess !== "granted") return locationAccess;

  await stores.database.runExclusive(async () => {
    const recording = buildRecording(clock.getTimeMs());
    await locationTracker.startTask();
    try {
      await commitRecording(stores, recording);
    } catch (error) {
      await locationTracker.stopTask();
      throw error;
    }
    stores.recorder.setState({ isInterrupted: false, recentBatches: [] });
  });
  return locationAccess;
}

async function closeInterval(stores: Stores, event: "pause" | "stop"): Promise<Recording> {
  const { locationTracker, clock } = stores.services;
  await waitForFreshFix(stores);
  return stores.database.runExclusive(async () => {
    const recording = applyRecordingEvent(requireRecording(stores), event, clock.getTimeMs());
    // A full disk must not keep the distance counting.
    await commitOrBufferRecording(stores, recording);
    stores.recorder.setState({ isInterrupted: false });
    await locationTracker.stopTask();
    return recording;
  });
}
