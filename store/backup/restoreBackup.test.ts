import * as fc from "fast-check";

import { ROAD_TYPES, THEME_IDS, WEATHER_TYPES } from "@/domain/schemas";
import { createBackupText, readUserData, restoreText } from "@/test/backups";
import { buildDriver, buildTag, buildTrip, buildVehicle } from "@/test/builders";
import { FakeServices } from "@/test/fakes";
import DOCUMENT from "@/test/fixtures/backup-version-1.json";
import { createStoresWithPhoto } from "@/test/photos";
import {
  buildGpsTripSeed,
  createRecordingStores,
  createSeededStores,
  launchStores,
} from "@/test/stores";
import { trackArbitrary } from "@/test/trackArbitrary";

import { writeBackup } from "./writeBackup";

const TEXT = JSON.stringify(DOCUMENT);
/** One track, five collections, sixteen shards, the backup date and the root key. */
const RESTORE_WRITE_COUNT = 24;

const textArbitrary = fc.string({ unit: "binary", minLength: 1, maxLength: 12 });
const tripArbitrary = fc.record({
  startAt: fc.nat().map((seconds) => new Date(seconds * 1000).toISOString()),
  distanceKm: fc.integer({ min: 1, max: 20_000 }).map((tenths) => tenths / 10),
  vehicleId: fc.constantFrom(null, "vehicle"),
  tagIds: fc.subarray(["tag"]),
  weather: fc.subarray([...WEATHER_TYPES]),
  roads: fc.subarray([...ROAD_TYPES]),
  fromLabel: textArbitrary,
  notes: fc.string(),
});
const seedArbitrary = fc
  .tuple(
    textArbitrary,
    fc.constantFrom(...THEME_IDS),
    fc.array(fc.tuple(tripArbitrary.map(buildTrip), trackArbitrary)),
  )
  .map(([name, themeId, pairs]) => ({
    drivers: [buildDriver({ name })],
    vehicles: [buildVehicle({ id: "vehicle", name })],
    tags: [buildTag({ id: "tag", name })],
    trips: pairs.map(([trip]) => trip),
    tracks: pairs.map(([trip, track]) => [trip.id, track]),
    settings: { themeId },
  }));

test("any log is identical after a backup and a restore on another device", async () => {
  const property = fc.asyncProperty(seedArbitrary, async (seedData) => {
    const source = await createSeededStores(seedData);
    const targetServices = new FakeServices();

    await restoreText(await launchStores(targetServices), await createBackupText(source));

    expect(await readUserData(await launchStores(targetServices))).toEqual(
      await readUserData(source.stores),
    );
  });

  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test.each([
  ["photoStorage", 0],
  ...Array.from({ length: RESTORE_WRITE_COUNT }, (_, index) => ["keyValueStorage", index]),
])(
  "the previous data is unchanged if %s fails after %d writes",
  async (storageName, writeCount) => {
    const { stores, services } = await createStoresWithPhoto(buildGpsTripSeed());
    const expectedData = await readUserData(stores);
    services[storageName].remainingWriteCount = writeCount;

    await expect(restoreText(stores, TEXT)).rejects.toThrow("Injected write failure");

    services[storageName].remainingWriteCount = Infinity;
    expect(await readUserData(await launchStores(services))).toEqual(expectedData);
  },
);

test("the restored data is complete if the app is killed after the last write", async () => {
  const { stores, services } = await createSeededStores();
  services.keyValueStorage.remainingWriteCount = RESTORE_WRITE_COUNT;

  await restoreText(stores, TEXT);

  expect((await launchStores(services)).tripLog.getState().trips).toEqual(DOCUMENT.trips);
});

test("removes the keys and photo files of the previous data", async () => {
  const { stores, services } = await createStoresWithPhoto(buildGpsTripSeed());

  await restoreText(stores, TEXT);

  expect(services.keyValueStorage.values.size).toBe(RESTORE_WRITE_COUNT);
  expect(services.photoStorage.files.size).toBe(1);
});

test("never uses an id from the file in a file name", async () => {
  const { stores, services } = await createSeededStores();

  await restoreText(stores, TEXT.replaceAll(DOCUMENT.drivers[0].id, "../../escape"));

  expect(await services.photoStorage.listFiles()).toEqual([
    expect.stringMatching(/^photos\/[\da-f-]{36}\.jpeg$/),
  ]);
});

test("replaces data that could not be loaded", async () => {
  const { services } = await createSeededStores();
  services.keyValueStorage.values.set("kilopost:root", "damaged");

  await restoreText(await launchStores(services), TEXT);

  expect((await launchStores(services)).tripLog.getState().trips).toEqual(DOCUMENT.trips);
});

test("ends a running recording", async () => {
  const { stores, services } = await createRecordingStores({ distanceKm: 1 });

  await restoreText(stores, TEXT);

  expect(stores.recorder.getState().recording).toBeNull();
  expect(services.locationTracker.isRegistered).toBe(false);
});

test("a backup reports a damaged track and is still written", async () => {
  const { stores, services } = await createSeededStores(buildGpsTripSeed());
  services.keyValueStorage.values.set(services.keyValueStorage.findKeys(":track:")[0], "[[1,");

  expect(await writeBackup(stores)).toEqual({ outcome: "saved", unreadableTrackCount: 1 });
});
