import { FIX_TIMEOUT_MS, type Recording } from "./recording";
import { computeImpliedSpeedKmh } from "./track/fixRules";

export type SignalQuality = "waiting" | "good" | "weak" | "lost";

const MAX_GOOD_ACCURACY_M = 20;
const MAX_SPEED_AGE_MS = 10_000;
const KMH_PER_MPS = 3.6;

export function getSignalQuality(recording: Recording, nowMs: number): SignalQuality {
  const { lastValidFix, resumedAtMs } = recording;
  if (nowMs - (lastValidFix?.timestampMs ?? resumedAtMs) >= FIX_TIMEOUT_MS) return "lost";
  if (!lastValidFix) return "waiting";
  return (lastValidFix.accuracyM ?? 0) <= MAX_GOOD_ACCURACY_M ? "good" : "weak";
}

/** Returns the reported speed, else the speed between the last two points, or null if unknown. */
export function getCurrentSpeedKmh(recording: Recording, nowMs: number): number | null {
  const { state, lastValidFix, recentPoints } = recording;
  const isCurrent = (timestampMs: number): boolean => nowMs - timestampMs <= MAX_SPEED_AGE_MS;
  if (state !== "recording" || !lastValidFix || !isCurrent(lastValidFix.timestampMs)) return null;
  if (lastValidFix.speedMps !== null) return lastValidFix.speedMps * KMH_PER_MPS;

  const [previous, last] = recentPoints.slice(-2);
  if (!last || previous.segment !== last.segment || !isCurrent(last.timestampMs)) return null;
  return computeImpliedSpeedKmh(previous, last);
}
