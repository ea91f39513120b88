import { millisecondsInMinute } from "date-fns/constants";

import { applyRecordingEvent, FIX_TIMEOUT_MS, pauseAtLastPoint, type Recording } from "./recording";
import { applyFix, type FilterState, startNewSegment } from "./track/filter";
import type { LocationFix } from "./track/fixRules";

/** Time that runs backwards by more than this indicates a changed clock. */
const CLOCK_TOLERANCE_MS = millisecondsInMinute;

/** Applies a batch in timestamp order. Cached fixes from before Start or Resume are discarded. */
export function applyFixBatch(previous: Recording, fixes: LocationFix[], nowMs: number): Recording {
  const recording = adjustForClockChange(previous, fixes, nowMs);
  const orderedFixes = fixes
    .filter((fix) => fix.timestampMs >= recording.resumedAtMs)
    .sort((left, right) => left.timestampMs - right.timestampMs);
  const filterState = orderedFixes.reduce<FilterState>(applyFix, recording);
  return { ...recording, ...filterState, heartbeatMs: nowMs };
}

/** Excludes the time and the distance between the last point and the first current fix. */
export function excludeGap(recording: Recording, fixes: LocationFix[], nowMs: number): Recording {
  const currentTimesMs = fixes
    .map((fix) => fix.timestampMs)
    .filter((timeMs) => nowMs - timeMs <= FIX_TIMEOUT_MS);
  return applyRecordingEvent(
    pauseAtLastPoint(recording),
    "resume",
    Math.min(nowMs, ...currentTimesMs),
  );
}

/** A reference time in the future would make the filter discard every later fix as outdated. */
function adjustForClockChange(
  recording: Recording,
  fixes: LocationFix[],
  nowMs: number,
): Recording {
  if (recording.heartbeatMs - nowMs > CLOCK_TOLERANCE_MS)
    return excludeGap(recording, fixes, nowMs);

  const referenceMs = recording.lastValidFix?.timestampMs ?? 0;
  const timesMs = [nowMs, ...fixes.map((fix) => fix.timestampMs)];
  const isReferenceInFuture = timesMs.every((timeMs) => referenceMs - timeMs > CLOCK_TOLERANCE_MS);
  return isReferenceInFuture ? { ...recording, ...startNewSegment(recording) } : recording;
}
