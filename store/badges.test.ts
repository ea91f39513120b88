import { buildDriver, buildTrip, DRIVER_ID } from "@/test/builders";
import { createSeededStores } from "@/test/stores";

import { takeNewBadges } from "./badges";
import { saveDriver } from "./drivers";
import { saveTrip } from "./trips";

function listEarnedKm(stores) {
  return stores.tripLog.getState().badges.map((badge) => badge.milestoneKm);
}

test("20.4 + 43.8 + 35.8 km earns the 100 km badge", async () => {
  const { stores } = await createSeededStores({
    trips: [buildTrip({ distanceKm: 20.4 }), buildTrip({ distanceKm: 43.8 })],
  });

  await saveTrip(stores, buildTrip({ distanceKm: 35.8 }));

  expect(listEarnedKm(stores)).toEqual([100]);
});

test("a goal that equals a milestone is one badge", async () => {
  const { stores } = await createSeededStores({ drivers: [buildDriver({ goalKm: 250 })] });

  await saveTrip(stores, buildTrip({ distanceKm: 300 }));

  expect(listEarnedKm(stores)).toEqual([100, 250]);
});

test("a changed goal replaces the goal badge", async () => {
  const { stores } = await createSeededStores({
    drivers: [buildDriver({ goalKm: 110 })],
    trips: [buildTrip({ distanceKm: 150 })],
  });

  await saveDriver(stores, buildDriver({ goalKm: 140 }));

  expect(listEarnedKm(stores)).toEqual([100, 140]);
});

test("a badge that stays earned keeps its date", async () => {
  const badge = { driverId: DRIVER_ID, milestoneKm: 100, earnedAt: "2026-10-01T10:00:00.000Z" };
  const { stores } = await createSeededStores({
    trips: [buildTrip({ distanceKm: 100 })],
    badges: [badge],
  });

  await saveTrip(stores, buildTrip());

  expect(stores.tripLog.getState().badges).toEqual([badge]);
});

test("moving a trip to another driver moves its badge", async () => {
  const trip = buildTrip({ distanceKm: 100 });
  const { stores } = await createSeededStores({
    drivers: [buildDriver(), buildDriver({ id: "tom" })],
    trips: [trip],
  });

  await saveTrip(stores, { ...trip, driverId: "tom" });

  expect(stores.tripLog.getState().badges).toMatchObject([{ driverId: "tom" }]);
});

test("a badge is announced once", async () => {
  const { stores } = await createSeededStores();
  await saveTrip(stores, buildTrip({ distanceKm: 100 }));
  takeNewBadges(stores);

  await saveTrip(stores, buildTrip());

  expect(takeNewBadges(stores)).toEqual([]);
});
