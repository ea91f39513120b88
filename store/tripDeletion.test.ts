import { buildTrip, DRIVER_ID } from "@/test/builders";
import { buildTrack } from "@/test/drives";
import { createSeededStores, launchStores } from "@/test/stores";

import { removeOrphanedData } from "./cleanup";
import { deleteTrip, finalizeTripDeletions, undoTripDeletions } from "./tripDeletion";
import { loadTrack } from "./trips";

const TRIPS = [
  buildTrip({ id: "b", distanceKm: 60, source: "gps" }),
  buildTrip({ id: "a", distanceKm: 60 }),
];
const BADGE = { driverId: DRIVER_ID, milestoneKm: 100, earnedAt: "2026-10-01T10:00:00.000Z" };

async function deleteBothTrips() {
  const tracks = [["b", buildTrack(TRIPS[0].startAt, { distanceKm: 1 })]];
  const device = await createSeededStores({ trips: TRIPS, badges: [BADGE], tracks });
  await deleteTrip(device.stores, "a");
  await deleteTrip(device.stores, "b");
  return device;
}

test("a deletion removes a badge that the total no longer reaches", async () => {
  const { stores } = await deleteBothTrips();

  expect(stores.tripLog.getState().badges).toEqual([]);
});

test("undo stores the trips again, and the badge with its original date", async () => {
  const { stores, services } = await deleteBothTrips();

  await undoTripDeletions(stores);

  expect((await launchStores(services)).tripLog.getState()).toMatchObject({
    trips: TRIPS,
    badges: [BADGE],
  });
});

test("undo does not announce a restored badge as new", async () => {
  const { stores } = await deleteBothTrips();

  await undoTripDeletions(stores);

  expect(stores.tripLog.getState().newBadges).toEqual([]);
});

test("undo restores the track, also after a cleanup", async () => {
  const { stores } = await deleteBothTrips();
  await removeOrphanedData(stores);

  await undoTripDeletions(stores);

  expect(await loadTrack(stores, "b")).toHaveLength(41);
});

test("finalizing removes the track", async () => {
  const { stores } = await deleteBothTrips();

  await finalizeTripDeletions(stores);

  expect(await loadTrack(stores, "b")).toEqual([]);
});
