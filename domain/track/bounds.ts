import type { Coordinates } from "./geometry";

type Bounds = { center: Coordinates; latSpan: number; lonSpan: number };

/** Maps a longitude, or a difference of two, into the range -180 to 180. */
export function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** Returns the box around the non-empty `points`, also if they cross the antimeridian. */
export function computeBounds(points: Coordinates[]): Bounds {
  const origin = points[0];
  let [minLat, maxLat] = [origin.lat, origin.lat];
  let [minLonOffset, maxLonOffset] = [0, 0];
  for (const { lat, lon } of points) {
    const lonOffset = wrapLongitude(lon - origin.lon);
    minLat = Math.min(minLat, lat);
    maxLat = Math.max(maxLat, lat);
    minLonOffset = Math.min(minLonOffset, lonOffset);
    maxLonOffset = Math.max(maxLonOffset, lonOffset);
  }
  return {
    center: {
      lat: (minLat + maxLat) / 2,
      lon: wrapLongitude(origin.lon + (minLonOffset + maxLonOffset) / 2),
    },
    latSpan: maxLat - minLat,
    lonSpan: maxLonOffset - minLonOffset,
  };
}
