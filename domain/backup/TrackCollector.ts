import { collectIds } from "../collections";
import type { Trip } from "../schemas";
import type { TrackPoint } from "../track/geometry";
import { type BackupError, createRecordError } from "./errors";
import { backupPointSchema } from "./format";
import { convertSchemaError, describeRecord } from "./validation";

type PackedTrack = {
  /** The index in the file of the track's first point. */
  firstIndex: number;
  /** VALUES_PER_POINT numbers per point. A million point objects would not fit in memory. */
  values: number[];
};

const VALUES_PER_POINT = 6;

/** Validates the points of a backup, which can arrive in any order, and groups them by trip. */
export class TrackCollector {
  pointCount = 0;
  private readonly tracks = new Map<string, PackedTrack>();
  /** Deferred, because the rest of the file may show that it has another format or version. */
  private firstError: BackupError | null = null;

  addPoint(value: unknown): void {
    const index = this.pointCount;
    this.pointCount += 1;
    if (this.firstError) return;
    const result = backupPointSchema.safeParse(value);
    if (!result.success) {
      this.firstError = convertSchemaError(result.error, ["trackPoints", index]);
      return;
    }
    const { tripId, seq, lat, lon, t, accuracyM, segment = 0 } = result.data;
    const track = this.tracks.get(tripId) ?? { firstIndex: index, values: [] };
    track.values.push(seq, lat, lon, Date.parse(t), accuracyM, segment);
    this.tracks.set(tripId, track);
  }

  /** Throws if a point was invalid or belongs to none of `trips`. */
  assertValid(trips: Trip[]): void {
    if (this.firstError) throw this.firstError;
    const tripIds = collectIds(trips);
    for (const [tripId, { firstIndex }] of this.tracks) {
      if (tripIds.has(tripId)) continue;
      throw createRecordError(
        describeRecord("trackPoints", firstIndex),
        "refers to a trip that is missing",
      );
    }
  }

  /** Removes and returns the points of a trip, ordered by `seq`. Errors name it as `tripRecord`. */
  takeTrack(tripId: string, tripRecord: string): TrackPoint[] {
    const values = this.tracks.get(tripId)?.values ?? [];
    this.tracks.delete(tripId);
    const points: (TrackPoint & { seq: number })[] = [];
    for (let offset = 0; offset < values.length; offset += VALUES_PER_POINT) {
      const [seq, lat, lon, timestampMs, accuracyM, segment] = values.slice(
        offset,
        offset + VALUES_PER_POINT,
      );
      points.push({ seq, lat, lon, timestampMs, accuracyM, segment });
    }
    points.sort((left, right) => left.seq - right.seq);
    const duplicate = points.find((point, index) => point.seq === points[index + 1]?.seq);
    if (duplicate)
      throw createRecordError(tripRecord, `has a duplicate of its route point ${duplicate.seq}`);
    return points;
  }
}
