import type { z } from "zod";

import { formatInteger } from "@/utils/formatNumber";

import { collectIds } from "../collections";
import { foldTagName } from "../tags";
import { BackupError, createRecordError } from "./errors";
import { type BackupDocument, backupDocumentSchema } from "./format";

const RECORD_NOUNS: Record<PropertyKey, string> = {
  drivers: "Driver",
  vehicles: "Vehicle",
  trips: "Trip",
  trackPoints: "Route point",
  tags: "Tag",
  badges: "Badge",
};

const SETTINGS_RECORD = "The settings section";

/** Returns text such as "Trip 3" for the record at the zero-based `index` of `collection`. */
export function describeRecord(collection: PropertyKey, index: number): string {
  return `${RECORD_NOUNS[collection]} ${formatInteger(index + 1)}`;
}

/** Describes the first issue of `error`, whose path is relative to `pathPrefix`. */
export function convertSchemaError(error: z.ZodError, pathPrefix: PropertyKey[] = []): BackupError {
  const [section, key, field] = [...pathPrefix, ...error.issues[0].path];
  const describeFault = (name: PropertyKey | undefined): string =>
    name === undefined ? "is invalid" : `has a missing or invalid “${String(name)}”`;

  if (key === undefined) return new BackupError(`This backup ${describeFault(section)}.`);
  if (typeof key !== "number") return createRecordError(SETTINGS_RECORD, describeFault(key));
  return createRecordError(describeRecord(section, key), describeFault(field));
}

/** Throws a BackupError for the first record that is invalid, duplicated or has a broken reference. */
export function validateDocument(sections: Record<string, unknown>): BackupDocument {
  const result = backupDocumentSchema.safeParse(sections);
  if (!result.success) throw convertSchemaError(result.error);
  const document = result.data;

  for (const collection of ["drivers", "vehicles", "trips", "tags"] as const) {
    assertUnique(
      collection,
      document[collection].map((record) => record.id),
    );
  }
  assertUnique(
    "tags",
    document.tags.map((tag) => foldTagName(tag.name)),
  );
  assertUnique(
    "badges",
    document.badges.map((badge) => `${badge.driverId}:${badge.milestoneKm}`),
  );
  assertReferencesExist(document);
  return document;
}

function assertUnique(collection: string, keys: string[]): void {
  const firstIndexes = new Map<string, number>();
  for (const [index, key] of keys.entries()) {
    const firstIndex = firstIndexes.get(key);
    if (firstIndex !== undefined) {
      const original = describeRecord(collection, firstIndex).toLowerCase();
      throw createRecordError(describeRecord(collection, index), `is a duplicate of ${original}`);
    }
    firstIndexes.set(key, index);
  }
}

function assertReferencesExist(document: BackupDocument): void {
  const knownIds = {
    driver: collectIds(document.drivers),
    vehicle: collectIds(document.vehicles),
    tag: collectIds(document.tags),
  };
  function assertExists(record: string, noun: keyof typeof knownIds, id: string | null): void {
    if (id === null || knownIds[noun].has(id)) return;
    throw createRecordError(record, `refers to a ${noun} that is missing`);
  }

  for (const [index, trip] of document.trips.entries()) {
    const record = describeRecord("trips", index);
    assertExists(record, "driver", trip.driverId);
    assertExists(record, "vehicle", trip.vehicleId);
    trip.tagIds.forEach((tagId) => assertExists(record, "tag", tagId));
  }
  for (const [index, badge] of document.badges.entries()) {
    assertExists(describeRecord("badges", index), "driver", badge.driverId);
  }
  assertExists(SETTINGS_RECORD, "driver", document.settings.activeDriverId);
  assertExists(SETTINGS_RECORD, "vehicle", document.settings.lastVehicleId);
}
