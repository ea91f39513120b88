import { buildTrip, buildVehicle } from "@/test/builders";
import { createSeededStores, launchStores } from "@/test/stores";

import { saveTrip } from "./trips";

test("keeps every trip of concurrent saves after a relaunch", async () => {
  const { stores, services } = await createSeededStores();

  await Promise.all(Array.from({ length: 40 }, () => saveTrip(stores, buildTrip())));

  expect((await launchStores(services)).tripLog.getState().trips).toHaveLength(40);
});

test("orders trips newest first", async () => {
  const { stores } = await createSeededStores();

  await saveTrip(stores, buildTrip({ id: "newer", startAt: "2027-01-05T10:00:00.000Z" }));
  await saveTrip(stores, buildTrip({ id: "older", startAt: "2026-12-05T10:00:00.000Z" }));

  expect(stores.tripLog.getState().trips).toMatchObject([{ id: "newer" }, { id: "older" }]);
});

test("writes only one shard to save a trip", async () => {
  const { stores, services } = await createSeededStores({ trips: [buildTrip(), buildTrip()] });
  const setItem = jest.spyOn(services.keyValueStorage, "setItem");

  await saveTrip(stores, buildTrip());

  expect(setItem.mock.calls).toEqual([[expect.stringMatching(/:trips:\d+$/), expect.any(String)]]);
});

test("leaves the state unchanged if the write fails", async () => {
  const { stores, services } = await createSeededStores();
  services.keyValueStorage.remainingWriteCount = 0;

  await expect(saveTrip(stores, buildTrip())).rejects.toThrow("Injected write failure");

  expect(stores.tripLog.getState().trips).toEqual([]);
});

test("keeps the last used vehicle when a trip has none", async () => {
  const { stores } = await createSeededStores({ vehicles: [buildVehicle({ id: "hatch" })] });

  await saveTrip(stores, buildTrip({ vehicleId: "hatch" }));
  await saveTrip(stores, buildTrip({ vehicleId: null }));

  expect(stores.tripLog.getState().settings.lastVehicleId).toBe("hatch");
});

test("rejects a trip of an unknown driver", async () => {
  const { stores } = await createSeededStores();

  await expect(saveTrip(stores, buildTrip({ driverId: "deleted" }))).rejects.toThrow(
    "driverId=deleted",
  );
});
