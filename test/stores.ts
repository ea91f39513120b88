import type { Settings, Trip } from "@/domain/schemas";
import type { TrackPoint } from "@/domain/track/geometry";
import { EMPTY_TRIP_LOG, normalizeTripLog, type TripLog } from "@/domain/tripLog";
import type { Services } from "@/services";
import { createStores } from "@/store/createStores";
import { launchApp } from "@/store/launch";
import { Database } from "@/store/persistence/database";
import { writeTrack } from "@/store/persistence/tracks";
import { writeTripLog } from "@/store/persistence/tripLog";
import { startRecording } from "@/store/recorder/controls";
import type { Stores } from "@/store/state";

import { buildDriver, buildTrip, DRIVER_ID } from "./builders";
import { buildTrack, type DriveOptions, simulateDrive } from "./drives";
import { FakeServices } from "./fakes";

export type SeedData = Partial<Omit<TripLog, "settings">> & {
  settings?: Partial<Settings>;
  /** Pairs of a trip id and its track. */
  tracks?: Iterable<[string, TrackPoint[]]>;
};

type LaunchedDevice = { stores: Stores; services: FakeServices };

/** Returns seed data with one GPS trip whose track has 41 points. */
export function buildGpsTripSeed(fields: Partial<Trip> = {}): SeedData {
  const trip = buildTrip({ source: "gps", distanceKm: 1, ...fields });
  return { trips: [trip], tracks: [[trip.id, buildTrack(trip.startAt, { distanceKm: 1 })]] };
}

/** Stores `seedData` as an earlier launch would have. `drivers` defaults to one driver. */
export async function seedStorage(services: Services, seedData: SeedData = {}): Promise<void> {
  const { tracks = [], settings, ...collections } = seedData;
  const log: TripLog = {
    ...EMPTY_TRIP_LOG,
    drivers: [buildDriver()],
    ...collections,
    settings: { ...EMPTY_TRIP_LOG.settings, ...settings },
  };
  const database = new Database(services.keyValueStorage);
  const generation = database.openGeneration(services.randomGenerator.createUuid());
  for (const [tripId, points] of tracks) await writeTrack(generation, tripId, points);
  await writeTripLog(generation, normalizeTripLog(log, new Date(services.clock.getTimeMs())));
  await database.activateGeneration(generation);
}

/** Simulates a launch in a new process on the device `services`. */
export async function launchStores(services: Services): Promise<Stores> {
  const stores = createStores(services);
  await launchApp(stores);
  return stores;
}

export async function createSeededStores(seedData?: SeedData): Promise<LaunchedDevice> {
  const services = new FakeServices();
  await seedStorage(services, seedData);
  return { stores: await launchStores(services), services };
}

/** Returns stores with a running recording that has received `drive`. */
export async function createRecordingStores(drive?: DriveOptions): Promise<LaunchedDevice> {
  const device = await createSeededStores();
  await startRecording(device.stores, DRIVER_ID);
  if (drive) await simulateDrive(device.services, drive);
  return device;
}
