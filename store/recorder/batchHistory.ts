// Android delivers batches as independent jobs, so one can arrive after its successor.

import type { LocationFix } from "@/domain/track/fixRules";

import type { AppliedBatch } from "../state";

const MAX_HISTORY_FIX_COUNT = 60;
const MAX_DELAY_MS = 60_000;

/**
 * Returns the batch to apply and the history that ends with it. If `newBatch` is late, the result
 * also contains the batches after it and starts from the state before them.
 */
export function mergeIntoHistory(
  history: AppliedBatch[],
  newBatch: AppliedBatch,
): { batch: AppliedBatch; history: AppliedBatch[] } {
  const knownTimesMs = new Set(listFixes(history).map((fix) => fix.timestampMs));
  const unknownFixes = newBatch.fixes.filter((fix) => !knownTimesMs.has(fix.timestampMs));
  const lateIndex = history.findIndex((batch) =>
    unknownFixes.some((fix) => isWithinBatch(fix, batch)),
  );
  const earlierBatches = lateIndex === -1 ? history : history.slice(0, lateIndex);
  const mergedBatches = [...history.slice(earlierBatches.length), newBatch];
  const batch = { fixes: listFixes(mergedBatches), previousState: mergedBatches[0].previousState };
  return { batch, history: trimHistory([...earlierBatches, batch]) };
}

function listFixes(batches: AppliedBatch[]): LocationFix[] {
  return batches.flatMap((batch) => batch.fixes);
}

/** Returns true if `fix` follows the state before `batch` and shortly precedes one of its fixes. */
function isWithinBatch(
  { timestampMs }: LocationFix,
  { fixes, previousState }: AppliedBatch,
): boolean {
  const { lastValidFix, resumedAtMs } = previousState.recording;
  const startMs = lastValidFix?.timestampMs ?? resumedAtMs;
  const delaysMs = fixes.map((other) => other.timestampMs - timestampMs);
  return (
    timestampMs >= startMs && delaysMs.some((delayMs) => delayMs > 0 && delayMs <= MAX_DELAY_MS)
  );
}

function trimHistory(history: AppliedBatch[]): AppliedBatch[] {
  const batches = [...history];
  while (listFixes(batches).length > MAX_HISTORY_FIX_COUNT) batches.shift();
  return batches;
}
