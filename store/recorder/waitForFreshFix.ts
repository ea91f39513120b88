import type { RecorderState, Stores } from "../state";

const MAX_FIX_AGE_MS = 2000;
const FRESH_FIX_TIMEOUT_MS = 1500;

/**
 * Resolves once a running recording has a current fix, or after FRESH_FIX_TIMEOUT_MS. Stopping the
 * task discards deferred fixes, and a current fix shows that they have been delivered.
 */
export async function waitForFreshFix({ recorder, services }: Stores): Promise<void> {
  const minTimestampMs = services.clock.getTimeMs() - MAX_FIX_AGE_MS;
  const hasStaleFix = ({ recording }: RecorderState): boolean =>
    recording?.state === "recording" &&
    recording.lastValidFix !== null &&
    recording.lastValidFix.timestampMs < minTimestampMs;
  if (!hasStaleFix(recorder.getState())) return;

  await new Promise<void>((resolve) => {
    const timer = setTimeout(stopWaiting, FRESH_FIX_TIMEOUT_MS);
    const unsubscribe = recorder.subscribe((state) => {
      if (!hasStaleFix(state)) stopWaiting();
    });
    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}
