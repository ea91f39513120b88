import { buildTrip } from "@/test/builders";
import { buildTrack } from "@/test/drives";
import { FakeServices } from "@/test/fakes";
import { createSeededStores, launchStores } from "@/test/stores";

import { updateSettings } from "./settings";

async function launchAndGetStatus(services) {
  return (await launchStores(services)).tripLog.getState().loadStatus;
}

test("starts empty on a fresh install", async () => {
  const stores = await launchStores(new FakeServices());

  expect(stores.tripLog.getState()).toMatchObject({ loadStatus: "ready", drivers: [], trips: [] });
});

test("starts empty after a kill during the first launch", async () => {
  const services = new FakeServices();
  services.keyValueStorage.remainingWriteCount = 7;
  await launchStores(services);
  services.keyValueStorage.remainingWriteCount = Infinity;

  expect(await launchAndGetStatus(services)).toBe("ready");
});

describe.each([
  ["a trip shard is missing", ":trips:3", (values, key) => values.delete(key)],
  ["a trip shard is cut short", ":trips:3", (values, key) => values.set(key, '[{"id":')],
  ["a driver is invalid", ":drivers", (values, key) => values.set(key, '[{"id":1}]')],
  ["the root key is missing", ":root", (values, key) => values.delete(key)],
  ["the schema is newer", ":root", (values, key) => values.set(key, '{"schemaVersion":2}')],
])("when %s", (_, keySuffix, damageValue) => {
  async function createDamagedDevice() {
    const { services } = await createSeededStores({ trips: [buildTrip()] });
    const storage = services.keyValueStorage;
    damageValue(storage.values, storage.findKeys(keySuffix)[0]);
    return services;
  }

  test("reports a failed load", async () => {
    expect(await launchAndGetStatus(await createDamagedDevice())).toBe("failed");
  });

  test("changes no stored value", async () => {
    const services = await createDamagedDevice();
    const expectedValues = new Map(services.keyValueStorage.values);

    await launchStores(services);

    expect(services.keyValueStorage.values).toEqual(expectedValues);
  });
});

test("refuses changes after a failed load", async () => {
  const { services } = await createSeededStores();
  services.keyValueStorage.isReadFailing = true;
  const stores = await launchStores(services);

  await expect(updateSettings(stores, { themeId: "ember" })).rejects.toThrow("loadStatus=failed");
});

test("loads although a missing badge cannot be written", async () => {
  const { services } = await createSeededStores({ trips: [buildTrip({ distanceKm: 100 })] });
  services.keyValueStorage.values.set(services.keyValueStorage.findKeys(":badges")[0], "[]");
  services.keyValueStorage.remainingWriteCount = 0;

  expect(await launchAndGetStatus(services)).toBe("ready");
});

test("removes only the tracks that belong to no trip", async () => {
  const trip = buildTrip({ id: "saved", source: "gps" });
  const track = buildTrack(trip.startAt, { distanceKm: 1 });

  const { services } = await createSeededStores({
    trips: [trip],
    tracks: [
      ["saved", track],
      ["orphan", track],
    ],
  });

  expect(services.keyValueStorage.findKeys(":track:")).toEqual([expect.stringMatching(/:saved$/)]);
});
