export type Coordinates = { lat: number; lon: number };

export type TrackPoint = Coordinates & {
  timestampMs: number;
  /** 0 when the receiver reported no accuracy. */
  accuracyM: number;
  /** Consecutive points with different segment indexes are not connected. */
  segment: number;
};

const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function computeHaversineKm(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const latCosines =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine ** 2 + latCosines * lonSine ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the distance along the track to each of `points`, excluding gaps between segments. */
export function accumulateTrackDistancesKm(points: TrackPoint[]): number[] {
  let totalKm = 0;
  return points.map((point, index) => {
    const previous = points[index - 1];
    if (previous?.segment === point.segment) totalKm += computeHaversineKm(previous, point);
    return totalKm;
  });
}

/** Groups consecutive `points` that have the same segment index. */
export function splitSegments(points: TrackPoint[]): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  for (const point of points) {
    const lastSegment = segments.at(-1);
    if (lastSegment?.[0].segment === point.segment) lastSegment.push(point);
    else segments.push([point]);
  }
  return segments;
}

/** Reduces `points` to about `maxCount` at a regular stride, keeping both ends of each segment. */
export function downsampleTrack(points: TrackPoint[], maxCount: number): TrackPoint[] {
  const stride = Math.ceil(points.length / maxCount);
  if (stride <= 1) return points;
  return splitSegments(points).flatMap((segment) =>
    segment.filter((_, index) => index % stride === 0 || index === segment.length - 1),
  );
}
