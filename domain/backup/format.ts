// Version 1 of the backup file. Each schema accepts the file's spelling and yields a stored record.

import { z } from "zod";

import { roundToTenth } from "../distance";
import type { ImageFormat } from "../photo/files";
import {
  badgeSchema,
  driverSchema,
  settingsSchema,
  tagSchema,
  timestampSchema,
  tripSchema,
  vehicleSchema,
} from "../schemas";

export const BACKUP_FORMAT = "triplog-backup";
export const BACKUP_VERSION = 1;

export type EmbeddedPhoto = { format: ImageFormat; base64: string };

/** Also accepts a space before the time, and an offset such as +0200. A zone is required. */
const fileTimestampSchema = z
  .string()
  .overwrite((text) => text.replace(" ", "T").replace(/([+-]\d\d)(\d\d)$/, "$1:$2"))
  .check(z.iso.datetime({ offset: true }));
const utcTimestampSchema = fileTimestampSchema
  .transform((text) => new Date(text).toISOString())
  .pipe(timestampSchema);

const creationDateSchema = z.union([
  utcTimestampSchema,
  z.iso.date().transform((text) => new Date(text).toISOString()),
]);

export const backupPointSchema = z.object({
  tripId: z.string(),
  seq: z.int().nonnegative(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  accuracyM: z.number().nonnegative(),
  t: fileTimestampSchema,
  segment: z.int().nonnegative().optional(),
});

export type BackupPoint = z.infer<typeof backupPointSchema>;

export const backupDocumentSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  exportedAt: utcTimestampSchema,
  drivers: z.array(
    driverSchema
      .omit({ photoCrop: true })
      .partial({ avatarColorIndex: true })
      .extend({ createdAt: creationDateSchema }),
  ),
  vehicles: z.array(vehicleSchema.extend({ createdAt: creationDateSchema })),
  trips: z.array(
    tripSchema.extend({
      startAt: utcTimestampSchema,
      updatedAt: utcTimestampSchema,
      distanceKm: tripSchema.shape.distanceKm.transform(roundToTenth),
    }),
  ),
  /** The reader takes the points out of this array as they arrive. */
  trackPoints: z.array(z.never()),
  tags: z.array(tagSchema),
  badges: z.array(badgeSchema.extend({ earnedAt: utcTimestampSchema })),
  settings: settingsSchema,
});

export type BackupDocument = z.infer<typeof backupDocumentSchema>;

const DATA_URI_PREFIX = /^data:image\/(png|jpe?g);base64,/;

export function formatDataUri({ format, base64 }: EmbeddedPhoto): string {
  return `data:image/${format};base64,${base64}`;
}

/** Returns null for any `photoUri` that is not an embedded JPEG or PNG, so it is never opened. */
export function parseDataUri(photoUri: string): EmbeddedPhoto | null {
  const match = DATA_URI_PREFIX.exec(photoUri);
  if (!match) return null;
  const base64 = photoUri.slice(match[0].length);
  if (!z.base64().min(1).safeParse(base64).success) return null;
  return { format: match[1] === "png" ? "png" : "jpeg", base64 };
}
