import { z } from "zod";

import { splitSegments, type TrackPoint } from "@/domain/track/geometry";

const UNITS_PER_DEGREE = 1e5;
const VALUES_PER_POINT = 4;

function isEncodedSegment(value: unknown): boolean {
  return (
    Array.isArray(value) && value.length % VALUES_PER_POINT === 1 && value.every(Number.isInteger)
  );
}

/**
 * One array per segment: its index, then per point the differences from the previous point in
 * latitude and longitude (1e-5 degrees) and time (seconds), and the accuracy (metres).
 */
export const encodedTrackSchema = z.array(z.custom<number[]>(isEncodedSegment));

export type EncodedTrack = z.infer<typeof encodedTrackSchema>;

export function encodeTrack(points: TrackPoint[]): EncodedTrack {
  return splitSegments(points).map((segmentPoints) => {
    const values = [segmentPoints[0].segment];
    let previousLat = 0;
    let previousLon = 0;
    let previousTimeS = 0;
    for (const point of segmentPoints) {
      const lat = Math.round(point.lat * UNITS_PER_DEGREE);
      const lon = Math.round(point.lon * UNITS_PER_DEGREE);
      const timeS = Math.round(point.timestampMs / 1000);
      const accuracyM = Math.ceil(point.accuracyM);
      values.push(lat - previousLat, lon - previousLon, timeS - previousTimeS, accuracyM);
      previousLat = lat;
      previousLon = lon;
      previousTimeS = timeS;
    }
    return values;
  });
}

export function decodeTrack(encodedTrack: EncodedTrack): TrackPoint[] {
  const points: TrackPoint[] = [];
  for (const values of encodedTrack) {
    let lat = 0;
    let lon = 0;
    let timeS = 0;
    for (let index = 1; index < values.length; index += VALUES_PER_POINT) {
      lat += values[index];
      lon += values[index + 1];
      timeS += values[index + 2];
      points.push({
        lat: lat / UNITS_PER_DEGREE,
        lon: lon / UNITS_PER_DEGREE,
        timestampMs: timeS * 1000,
        accuracyM: values[index + 3],
        segment: values[0],
      });
    }
  }
  return points;
}
