import { millisecondsInMinute } from "date-fns/constants";
import { getPosition } from "suncalc";

import { roundToTenth } from "./distance";
import { computeElapsedMs, type Recording } from "./recording";
import { MAX_DURATION_MIN } from "./schemas";
import { formatCoordinates } from "./track/coordinateLabel";
import { computeHaversineKm, type TrackPoint } from "./track/geometry";
import { createTripDraft, type TripDraft } from "./trips";

const MAX_TRAILING_IDLE_MS = 15 * millisecondsInMinute;
const MOVEMENT_WINDOW_MS = 2 * millisecondsInMinute;
/** Twice the worst accepted accuracy, so the drift of a stationary receiver is not movement. */
const MIN_MOVEMENT_KM = 0.1;
/** The apparent altitude of the sun's centre when its upper edge is on the horizon. */
const SUNSET_ALTITUDE_DEGREES = -0.27;

export type RecordedTrip = {
  draft: TripDraft;
  /** True if the duration ends at the last movement instead of at Stop. */
  isIdleTimeTrimmed: boolean;
};

/** Returns the trip that the form offers for a stopped `recording` with the track `points`. */
export function buildRecordedTrip(
  recording: Recording,
  points: TrackPoint[],
  vehicleId: string | null,
): RecordedTrip {
  const firstPoint = points.at(0);
  const lastPoint = points.at(-1);
  const totalMs = computeElapsedMs(recording, Infinity);
  const lastMovement = points.findLast((_, index) => endsMovement(points, index)) ?? lastPoint;
  const movingMs = computeElapsedMs(recording, lastMovement?.timestampMs ?? Infinity);
  const isIdleTimeTrimmed = totalMs - movingMs > MAX_TRAILING_IDLE_MS;
  const durationMin = Math.round((isIdleTimeTrimmed ? movingMs : totalMs) / millisecondsInMinute);

  const draft = createTripDraft({
    id: recording.id,
    driverId: recording.driverId,
    vehicleId,
    startAt: recording.startedAt,
    source: "gps",
    durationMin: Math.min(durationMin, MAX_DURATION_MIN),
    distanceKm: roundToTenth(recording.distanceKm),
    fromLabel: firstPoint ? formatCoordinates(firstPoint) : "",
    toLabel: lastPoint ? formatCoordinates(lastPoint) : "",
    night: firstPoint ? isSunBelowHorizon(firstPoint) : false,
  });
  return { draft, isIdleTimeTrimmed };
}

/** Returns true if the point at `index` is MIN_MOVEMENT_KM away from a point shortly before it. */
function endsMovement(points: TrackPoint[], index: number): boolean {
  const point = points[index];
  for (let earlierIndex = index - 1; earlierIndex >= 0; earlierIndex -= 1) {
    const earlierPoint = points[earlierIndex];
    if (earlierPoint.segment !== point.segment) return false;
    if (computeHaversineKm(earlierPoint, point) >= MIN_MOVEMENT_KM) return true;
    if (point.timestampMs - earlierPoint.timestampMs > MOVEMENT_WINDOW_MS) return false;
  }
  return false;
}

function isSunBelowHorizon({ timestampMs, lat, lon }: TrackPoint): boolean {
  return getPosition(new Date(timestampMs), lat, lon).altitude < SUNSET_ALTITUDE_DEGREES;
}
