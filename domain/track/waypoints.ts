import { accumulateTrackDistancesKm, type TrackPoint } from "./geometry";

type Waypoint = { point: TrackPoint; distanceKm: number };

const SPACINGS_KM = [1, 2, 5, 10, 20, 50, 100, 200];
const MAX_SPACING_KM = 500;
const MAX_WAYPOINT_COUNT = 5;

/** Returns a few points at round distances along the track, excluding its two ends. */
export function listWaypoints(points: TrackPoint[]): Waypoint[] {
  const distancesKm = accumulateTrackDistancesKm(points);
  const totalKm = distancesKm.at(-1) ?? 0;
  const spacingKm = SPACINGS_KM.find((km) => totalKm / km <= MAX_WAYPOINT_COUNT) ?? MAX_SPACING_KM;

  const waypoints: Waypoint[] = [];
  for (let distanceKm = spacingKm; distanceKm < totalKm; distanceKm += spacingKm) {
    const index = distancesKm.findIndex((km) => km >= distanceKm);
    if (index < points.length - 1) waypoints.push({ point: points[index], distanceKm });
  }
  return waypoints;
}
