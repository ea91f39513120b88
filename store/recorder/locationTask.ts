import { millisecondsInMinute } from "date-fns/constants";

import { applyFixBatch, excludeGap } from "@/domain/fixBatch";
import type { LocationFix } from "@/domain/track/fixRules";

import type { Stores } from "../state";
import { mergeIntoHistory } from "./batchHistory";
import { commitOrBufferRecording, ensureRecorderLoaded } from "./recordingState";

/** In a new process, a shorter time without fixes counts as a tunnel, and a longer one as a kill. */
const MAX_SIGNAL_GAP_MS = 15 * millisecondsInMinute;

/** Handles one batch of the location task, with or without a UI, and resolves once it is stored. */
export function recordFixes(stores: Stores, fixes: LocationFix[]): Promise<void> {
  return stores.database.runExclusive(async () => {
    await ensureRecorderLoaded(stores);
    const { recording, chunkCount, chunks, recentBatches, isInterrupted } =
      stores.recorder.getState();
    if (recording?.state !== "recording") return;

    // The system restores the task at every launch, possibly hours after a kill.
    const nowMs = stores.services.clock.getTimeMs();
    const wasKilled = isInterrupted && nowMs - recording.heartbeatMs > MAX_SIGNAL_GAP_MS;
    const previousState = {
      recording: wasKilled ? excludeGap(recording, fixes, nowMs) : recording,
      chunkCount,
      chunks,
    };

    const { batch, history } = mergeIntoHistory(recentBatches, { fixes, previousState });
    const nextRecording = applyFixBatch(batch.previousState.recording, batch.fixes, nowMs);
    await commitOrBufferRecording(stores, nextRecording, batch.previousState);
    stores.recorder.setState({ recentBatches: history, isInterrupted: wasKilled });
  });
}

/** Updates `locationAccess` without showing a system prompt. */
export async function refreshLocationAccess(stores: Stores): Promise<void> {
  stores.recorder.setState({ locationAccess: await stores.services.locationTracker.getAccess() });
}
