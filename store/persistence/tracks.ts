import { downsampleTrack, type TrackPoint } from "@/domain/track/geometry";

import { type Generation, readValue, writeValue } from "./generation";
import { getTrackKey } from "./keys";
import { decodeTrack, type EncodedTrack, encodedTrackSchema, encodeTrack } from "./trackEncoding";

/** Exceeds one point a second for the longest valid trip (24 h), and fits in one stored value. */
export const MAX_TRACK_POINT_COUNT = 90_000;

/** Resolves to an empty array if `key` is missing. */
export async function readPoints(generation: Generation, key: string): Promise<TrackPoint[]> {
  const encoded = await readValue(generation, key, encodedTrackSchema.nullable());
  return decodeTrack(encoded ?? []);
}

/** Resolves to an empty array if the trip has no track. */
export function readTrack(generation: Generation, tripId: string): Promise<TrackPoint[]> {
  return readPoints(generation, getTrackKey(tripId));
}

export function writeTrack(
  generation: Generation,
  tripId: string,
  points: TrackPoint[],
): Promise<void> {
  return writeEncodedTrack(
    generation,
    tripId,
    encodeTrack(downsampleTrack(points, MAX_TRACK_POINT_COUNT)),
  );
}

export function writeEncodedTrack(
  generation: Generation,
  tripId: string,
  track: EncodedTrack,
): Promise<void> {
  return writeValue(generation, getTrackKey(tripId), track);
}
