import { applyFixBatch } from "@/domain/recording";
import { type LocationFix, reportsMovement } from "@/domain/track/fixRules";

import type { Stores } from "../state";
import { commitOrBufferRecording, ensureRecorderLoaded } from "./recordingState";

/** Handles one batch of the location task, with or without a UI, and resolves once it is stored. */
export function recordFixes(stores: Stores, fixes: LocationFix[]): Promise<void> {
  return stores.database.runExclusive(async () => {
    await ensureRecorderLoaded(stores);
    const { recording, isInterrupted } = stores.recorder.getState();
    if (recording?.state !== "recording") return;

    // The system restores the task at every launch, possibly hours after a kill and before the UI
    // can offer Resume or Finish. Only movement, as at a tunnel exit, continues the drive.
    if (isInterrupted) {
      if (!fixes.some(reportsMovement)) return;
      stores.recorder.setState({ isInterrupted: false });
    }
    const nowMs = stores.services.clock.getTimeMs();
    await commitOrBufferRecording(stores, applyFixBatch(recording, fixes, nowMs));
  });
}

/** Updates `locationAccess` without showing a system prompt. */
export async function refreshLocationAccess(stores: Stores): Promise<void> {
  stores.recorder.setState({ locationAccess: await stores.services.locationTracker.getAccess() });
}
