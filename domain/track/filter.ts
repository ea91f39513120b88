import { z } from "zod";

import {
  continuesJump,
  exceedsMaxSpeed,
  isMoving,
  isSampleDue,
  isUsableFix,
  type LocationFix,
  locationFixSchema,
} from "./fixRules";
import { computeHaversineKm, type TrackPoint } from "./geometry";

const CONFIRMING_FIX_COUNT = 3;
const SUSTAINED_MOVEMENT_FIX_COUNT = 5;
const MAX_REJECTION_DURATION_MS = 30_000;

export const filterStateSchema = z.object({
  /** The unrounded sum of the haversine distances between the sampled points. */
  distanceKm: z.number(),
  /** The reference for the speed rule. The last sampled point ages while the car is stationary. */
  lastValidFix: locationFixSchema.nullable(),
  /** The fixes that the speed rule has rejected since `lastValidFix`. */
  rejectedFixes: z.array(locationFixSchema),
  /** The number of consecutive valid fixes that showed movement. */
  movingFixCount: z.int(),
  /** The time of the last point that was sampled during sustained movement. */
  lastMovementMs: z.number().nullable(),
  segment: z.object({ index: z.int(), startDistanceKm: z.number(), validFixCount: z.int() }),
});

export type FilterState = z.infer<typeof filterStateSchema> & {
  /** The end of the track. The filter needs its last RETAINED_POINT_COUNT points. */
  recentPoints: TrackPoint[];
};

export const RETAINED_POINT_COUNT = CONFIRMING_FIX_COUNT;

export const INITIAL_FILTER_STATE: FilterState = {
  distanceKm: 0,
  lastValidFix: null,
  rejectedFixes: [],
  movingFixCount: 0,
  lastMovementMs: null,
  segment: { index: 0, startDistanceKm: 0, validFixCount: 0 },
  recentPoints: [],
};

/** Disconnects the next fix from the track, so the displacement to it adds no distance. */
export function startNewSegment(state: FilterState): FilterState {
  if (state.segment.validFixCount === 0) return state;
  const index = state.segment.index + 1;
  return {
    ...removeStationarySegment(state),
    lastValidFix: null,
    rejectedFixes: [],
    segment: { index, startDistanceKm: state.distanceKm, validFixCount: 0 },
  };
}

/** Removes a last segment that is one isolated point, which would misplace the start or the end. */
export function removeStationarySegment(state: FilterState): FilterState {
  return state.distanceKm === state.segment.startDistanceKm ? clearSegment(state) : state;
}

/** Returns the state after `fix` has been rejected, accepted, or accepted and sampled. */
export function applyFix(state: FilterState, fix: LocationFix): FilterState {
  const { lastValidFix } = state;
  if (!isUsableFix(fix)) return state;
  if (!lastValidFix) return acceptFix(state, fix);
  if (fix.timestampMs <= lastValidFix.timestampMs) return state;
  const isJump =
    exceedsMaxSpeed(lastValidFix, fix) ||
    continuesJump(lastValidFix, state.rejectedFixes.at(-1), fix);
  if (!isJump) return acceptFix(state, fix);

  // In an unconfirmed segment the earlier fixes may be the outliers.
  if (state.segment.validFixCount < CONFIRMING_FIX_COUNT) {
    return acceptFix(clearSegment(state), fix);
  }

  const rejectedFixes = [...state.rejectedFixes, fix];
  if (fix.timestampMs - rejectedFixes[0].timestampMs <= MAX_REJECTION_DURATION_MS) {
    return { ...state, rejectedFixes };
  }
  // The reference was wrong, so the rejected fixes are real driving and begin the new segment.
  return rejectedFixes.reduce(applyFix, startNewSegment(state));
}

function clearSegment(state: FilterState): FilterState {
  const { segment } = state;
  return {
    ...state,
    distanceKm: segment.startDistanceKm,
    segment: { ...segment, validFixCount: 0 },
    recentPoints: state.recentPoints.filter((point) => point.segment !== segment.index),
  };
}

function acceptFix(state: FilterState, fix: LocationFix): FilterState {
  const { segment, recentPoints, lastValidFix } = state;
  const movingFixCount = lastValidFix && isMoving(lastValidFix, fix) ? state.movingFixCount + 1 : 0;
  const acceptedState: FilterState = {
    ...state,
    lastValidFix: fix,
    rejectedFixes: [],
    movingFixCount,
    segment: { ...segment, validFixCount: segment.validFixCount + 1 },
  };
  const lastPoint = segment.validFixCount > 0 ? recentPoints.at(-1) : undefined;
  if (lastPoint && !isSampleDue(lastPoint, fix)) return acceptedState;

  const { lat, lon, timestampMs, accuracyM } = fix;
  const point = { lat, lon, timestampMs, accuracyM: accuracyM ?? 0, segment: segment.index };
  return {
    ...acceptedState,
    distanceKm: state.distanceKm + (lastPoint ? computeHaversineKm(lastPoint, point) : 0),
    recentPoints: [...recentPoints, point],
    lastMovementMs:
      movingFixCount >= SUSTAINED_MOVEMENT_FIX_COUNT ? timestampMs : state.lastMovementMs,
  };
}
