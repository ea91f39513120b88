import { getSourcePhotoUri } from "@/domain/photo/files";
import { buildDriver, buildTrip, DRIVER_ID } from "@/test/builders";
import { buildTrack } from "@/test/drives";
import { createEditedPhoto, createStoresWithPhoto } from "@/test/photos";
import { createRecordingStores, createSeededStores, launchStores } from "@/test/stores";

import { deleteDriver, duplicateDriver, saveDriver } from "./drivers";

const DRAFT = { id: DRIVER_ID, name: "Léa", scheme: "other", goalKm: 1500 };

function listPhotoFiles({ photoUri }) {
  return [getSourcePhotoUri(photoUri), photoUri];
}

async function replacePhoto(stores) {
  await saveDriver(stores, { ...DRAFT, photo: await createEditedPhoto(stores.services) });
  return stores.tripLog.getState().drivers[0];
}

test("gives the first six drivers different colours", async () => {
  const { stores } = await createSeededStores({ drivers: [] });

  await Promise.all([..."abcdef"].map((id) => saveDriver(stores, { ...DRAFT, id })));

  expect(stores.tripLog.getState().drivers.map((driver) => driver.avatarColorIndex)).toEqual([
    0, 1, 2, 3, 4, 5,
  ]);
});

test("keeps the photo when other fields change", async () => {
  const { stores, driver } = await createStoresWithPhoto();

  await saveDriver(stores, DRAFT);

  expect(stores.tripLog.getState().drivers[0].photoUri).toBe(driver.photoUri);
});

test("replacing the photo twice uses a new file name each time", async () => {
  const { stores, driver } = await createStoresWithPhoto();

  const versions = [driver, await replacePhoto(stores), await replacePhoto(stores)];

  expect(new Set(versions.map((version) => version.photoUri)).size).toBe(3);
});

test("replacing the photo twice leaves only the files of the last", async () => {
  const { stores, services } = await createStoresWithPhoto();

  await replacePhoto(stores);
  const driver = await replacePhoto(stores);

  expect(await services.photoStorage.listFiles()).toEqual(listPhotoFiles(driver));
});

test("removing the photo removes its files", async () => {
  const { stores, services } = await createStoresWithPhoto();

  await saveDriver(stores, { ...DRAFT, photo: null });

  expect(await services.photoStorage.listFiles()).toEqual([]);
});

test.each([
  ["the uncropped copy", "photoStorage", 0],
  ["the avatar", "photoStorage", 1],
  ["the driver", "keyValueStorage", 0],
])("a failed write of %s leaves the previous photo intact", async (_, storageName, writeCount) => {
  const { stores, services, driver } = await createStoresWithPhoto();
  services[storageName].remainingWriteCount = writeCount;

  await expect(replacePhoto(stores)).rejects.toThrow("Injected write failure");

  expect((await launchStores(services)).tripLog.getState().drivers).toEqual([driver]);
  expect(await services.photoStorage.listFiles()).toEqual(listPhotoFiles(driver));
});

test("launch removes orphaned photo files", async () => {
  const { services, driver } = await createStoresWithPhoto();
  services.photoStorage.files.set("photos/orphan.jpeg", "");

  await launchStores(services);

  expect(await services.photoStorage.listFiles()).toEqual(listPhotoFiles(driver));
});

test("a failed load removes no photo file", async () => {
  const { services, driver } = await createStoresWithPhoto();
  services.keyValueStorage.isReadFailing = true;

  await launchStores(services);

  expect(await services.photoStorage.listFiles()).toEqual(listPhotoFiles(driver));
});

test("a duplicate keeps its photo after the original driver is deleted", async () => {
  const { stores, services, driver } = await createStoresWithPhoto();

  await duplicateDriver(stores, driver);
  await deleteDriver(stores, driver.id);

  expect(await services.photoStorage.listFiles()).toEqual(
    listPhotoFiles(stores.tripLog.getState().drivers[0]),
  );
});

test("the name of a duplicate stays within 40 characters", async () => {
  const driver = buildDriver({ name: "a".repeat(40) });
  const { stores } = await createSeededStores({ drivers: [driver] });

  await duplicateDriver(stores, driver);

  expect(stores.tripLog.getState().drivers[1].name).toMatch(/^a{33} \(copy\)$/);
});

describe("deleting a driver", () => {
  const trip = buildTrip({ distanceKm: 120, source: "gps" });
  const otherTrip = buildTrip({ driverId: "tom" });
  const seedData = {
    drivers: [buildDriver(), buildDriver({ id: "tom" })],
    trips: [trip, otherTrip],
    tracks: [[trip.id, buildTrack(trip.startAt, { distanceKm: 1 })]],
  };

  test.each([
    ["completes", Infinity],
    ["is killed after its first write", 1],
  ])("leaves only the other driver's data if it %s", async (_, writeCount) => {
    const { stores, services } = await createSeededStores(seedData);
    services.keyValueStorage.remainingWriteCount = writeCount;

    await deleteDriver(stores, DRIVER_ID);

    expect((await launchStores(services)).tripLog.getState()).toMatchObject({
      trips: [otherTrip],
      badges: [],
      settings: { activeDriverId: "tom" },
    });
  });

  test("removes their tracks", async () => {
    const { stores, services } = await createSeededStores(seedData);

    await deleteDriver(stores, DRIVER_ID);

    expect(services.keyValueStorage.findKeys(":track:")).toEqual([]);
  });

  test("is rejected while they have a recording", async () => {
    const { stores } = await createRecordingStores();

    await expect(deleteDriver(stores, DRIVER_ID)).rejects.toThrow("unsaved recording");
  });
});
