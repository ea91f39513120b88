import { millisecondsInMinute } from "date-fns/constants";
import { getPosition } from "suncalc";

import { roundToTenth } from "./distance";
import { computeElapsedMs, type Recording } from "./recording";
import { MAX_DURATION_MIN } from "./schemas";
import { formatCoordinates } from "./track/coordinateLabel";
import type { TrackPoint } from "./track/geometry";
import { createTripDraft, type TripDraft } from "./trips";

const MAX_TRAILING_IDLE_MS = 15 * millisecondsInMinute;
/** The apparent altitude of the sun's centre when its upper edge is on the horizon. */
const SUNSET_ALTITUDE_DEGREES = -0.27;

type RecordedTrip = {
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
  const lastMovementMs = recording.lastMovementMs ?? lastPoint?.timestampMs ?? Infinity;
  const movingMs = computeElapsedMs(recording, lastMovementMs);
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

function isSunBelowHorizon({ timestampMs, lat, lon }: TrackPoint): boolean {
  return getPosition(new Date(timestampMs), lat, lon).altitude < SUNSET_ALTITUDE_DEGREES;
}
