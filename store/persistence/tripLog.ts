import { z } from "zod";

import {
  badgeSchema,
  driverSchema,
  settingsSchema,
  tagSchema,
  type Trip,
  tripSchema,
  vehicleSchema,
} from "@/domain/schemas";
import type { TripLog } from "@/domain/tripLog";
import { sortTripsNewestFirst } from "@/domain/trips";

import { type Generation, readValue, writeValue } from "./generation";
import { getTripShardKey, TRIP_SHARD_KEYS } from "./keys";

type Entry = { key: string; value: unknown };

/** The collections that trips refer to. They are written before the trip shards. */
const REFERENCED_KEYS = ["drivers", "vehicles", "tags"] as const;
/** The values that follow from the other collections. They are written last. */
const DEPENDENT_KEYS = ["settings", "badges"] as const;

const tripShardSchema = z.array(tripSchema);

/** Rejects if any key is missing or invalid: damaged data is never treated as empty. */
export async function readTripLog(generation: Generation): Promise<TripLog> {
  const [drivers, vehicles, tags, badges, settings, shards] = await Promise.all([
    readValue(generation, "drivers", z.array(driverSchema)),
    readValue(generation, "vehicles", z.array(vehicleSchema)),
    readValue(generation, "tags", z.array(tagSchema)),
    readValue(generation, "badges", z.array(badgeSchema)),
    readValue(generation, "settings", settingsSchema),
    Promise.all(TRIP_SHARD_KEYS.map((key) => readValue(generation, key, tripShardSchema))),
  ]);
  return { drivers, vehicles, tags, badges, settings, trips: sortTripsNewestFirst(shards.flat()) };
}

/** Writes every key of a `generation` that is not yet active. */
export async function writeTripLog(generation: Generation, log: TripLog): Promise<void> {
  const entries = [
    ...[...REFERENCED_KEYS, ...DEPENDENT_KEYS].map((key) => ({ key, value: log[key] })),
    ...buildShardEntries(log.trips, TRIP_SHARD_KEYS),
  ];
  for (const { key, value } of entries) await writeValue(generation, key, value);
}

/**
 * Persists a change to one record, with its consequences. The first write holds that record and is
 * the commit point: if it fails, nothing has changed and the promise rejects. A failure of a later
 * write does not reject, because `normalizeTripLog` derives its content again at launch.
 */
export async function writeTripLogChange(
  generation: Generation,
  previous: TripLog,
  next: TripLog,
): Promise<void> {
  const [commitEntry, ...derivedEntries] = listChangedEntries(previous, next);
  if (!commitEntry) return;
  await writeValue(generation, commitEntry.key, commitEntry.value);
  await Promise.allSettled(
    derivedEntries.map(({ key, value }) => writeValue(generation, key, value)),
  );
}

function listChangedEntries(previous: TripLog, next: TripLog): Entry[] {
  const listChangedValues = (keys: readonly (keyof TripLog)[]): Entry[] =>
    keys
      .filter((key) => JSON.stringify(previous[key]) !== JSON.stringify(next[key]))
      .map((key) => ({ key, value: next[key] }));
  const changedShardKeys = [
    ...subtractTrips(next.trips, previous.trips),
    ...subtractTrips(previous.trips, next.trips),
  ].map((trip) => getTripShardKey(trip.id));

  return [
    ...listChangedValues(REFERENCED_KEYS),
    ...buildShardEntries(next.trips, changedShardKeys),
    ...listChangedValues(DEPENDENT_KEYS),
  ];
}

/** Compares by identity, which is sufficient because trips are immutable. */
function subtractTrips(trips: Trip[], excludedTrips: Trip[]): Trip[] {
  const excluded = new Set(excludedTrips);
  return trips.filter((trip) => !excluded.has(trip));
}

function buildShardEntries(trips: Trip[], shardKeys: string[]): Entry[] {
  if (shardKeys.length === 0) return [];
  const shards = new Map<string, Trip[]>(shardKeys.map((key) => [key, []]));
  for (const trip of trips) shards.get(getTripShardKey(trip.id))?.push(trip);
  return [...shards].map(([key, value]) => ({ key, value }));
}
