import { BackupParser } from "@/domain/backup/BackupParser";
import {
  BACKUP_MESSAGES,
  BackupError,
  createRecordError,
  MAX_BACKUP_FILE_MB,
} from "@/domain/backup/errors";
import { type BackupDocument, type EmbeddedPhoto, parseDataUri } from "@/domain/backup/format";
import type { TrackCollector } from "@/domain/backup/TrackCollector";
import { describeRecord } from "@/domain/backup/validation";
import type { Trip } from "@/domain/schemas";
import type { TripLog } from "@/domain/tripLog";
import { sortTripsNewestFirst } from "@/domain/trips";
import type { InputFile } from "@/services/fileTransfer";
import { formatCount } from "@/utils/formatNumber";

import { type EncodedTrack, encodeTrack } from "../persistence/trackEncoding";
import { MAX_TRACK_POINT_COUNT } from "../persistence/tracks";
import type { ProgressListener } from "./writeBackup";

/** A fully validated backup. */
export type Backup = {
  exportedAt: string;
  /** Its drivers have no `photoUri`. */
  log: TripLog;
  photosByDriverId: Map<string, EmbeddedPhoto | null>;
  tracksByTripId: Map<string, EncodedTrack>;
  pointCount: number;
};

/** Reads and validates `file` without changing any data. Rejects with a BackupError to refuse it. */
export async function readBackup(file: InputFile, onProgress?: ProgressListener): Promise<Backup> {
  assertWithinSizeLimit(file.byteCount ?? 0);
  const parser = new BackupParser();
  let readByteCount = 0;
  await file.readContent((bytes) => {
    readByteCount += bytes.length;
    assertWithinSizeLimit(readByteCount);
    parser.parseChunk(bytes);
    if (file.byteCount) onProgress?.(readByteCount / file.byteCount);
  });

  const document = parser.finishDocument();
  return {
    exportedAt: document.exportedAt,
    log: extractLog(document),
    photosByDriverId: new Map(
      document.drivers.map(({ id, photoUri }) => [id, photoUri ? parseDataUri(photoUri) : null]),
    ),
    tracksByTripId: encodeTracks(document.trips, parser.tracks),
    pointCount: parser.tracks.pointCount,
  };
}

function assertWithinSizeLimit(byteCount: number): void {
  if (byteCount > MAX_BACKUP_FILE_MB * 1e6) throw new BackupError(BACKUP_MESSAGES.tooLarge);
}

function extractLog(document: BackupDocument): TripLog {
  const { vehicles, tags, badges, settings } = document;
  const drivers = document.drivers.map((driver, index) => ({
    ...driver,
    photoUri: null,
    avatarColorIndex: driver.avatarColorIndex ?? index,
  }));
  return { drivers, vehicles, tags, badges, settings, trips: sortTripsNewestFirst(document.trips) };
}

function encodeTracks(trips: Trip[], collector: TrackCollector): Map<string, EncodedTrack> {
  const tracksByTripId = new Map<string, EncodedTrack>();
  for (const [index, { id }] of trips.entries()) {
    const record = describeRecord("trips", index);
    const points = collector.takeTrack(id, record);
    if (points.length > MAX_TRACK_POINT_COUNT) {
      throw createRecordError(
        record,
        `has more than ${formatCount(MAX_TRACK_POINT_COUNT, "route point")}`,
      );
    }
    if (points.length > 0) tracksByTripId.set(id, encodeTrack(points));
  }
  return tracksByTripId;
}
