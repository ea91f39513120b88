import { computeElapsedMs } from "@/domain/recording";
import { buildFixes, simulateDrive } from "@/test/drives";
import { FakeServices } from "@/test/fakes";
import { createRecordingStores, launchStores } from "@/test/stores";

import { createStores } from "../createStores";
import { launchApp } from "../launch";
import { listRecordedPoints } from "./recordingState";

async function readStoredDistanceKm(services) {
  return (await launchStores(services)).recorder.getState().recording.distanceKm;
}

test("discards cached fixes from before Start", async () => {
  const { stores, services } = await createRecordingStores();

  await services.locationTracker.deliverFixes(
    buildFixes(services.clock.timeMs - 60_000, { distanceKm: 1 }),
  );

  expect(stores.recorder.getState().recording.recentPoints).toEqual([]);
});

test("measures the same distance from duplicate, unordered and overlapping batches", async () => {
  const { services } = await createRecordingStores();
  const straightFixes = buildFixes(services.clock.timeMs, { distanceKm: 1 });
  // The U-turn at index 15 is only in the batch that arrives late.
  const fixes = straightFixes.map((fix, index) => ({
    ...fix,
    lat: straightFixes[Math.abs(index - 15)].lat,
  }));
  const batches = [
    fixes.slice(0, 10).reverse(),
    fixes.slice(0, 10),
    fixes.slice(20, 30),
    fixes.slice(5, 25),
    fixes.slice(25),
  ];

  await Promise.all(batches.map((batch) => services.locationTracker.deliverFixes(batch)));

  expect(await readStoredDistanceKm(services)).toBeCloseTo(1, 2);
});

test("continues a drive in a headless process", async () => {
  const { services } = await createRecordingStores({ distanceKm: 3 });

  createStores(services);
  await simulateDrive(services, { startKm: 3, distanceKm: 4 });

  expect(await readStoredDistanceKm(services)).toBeCloseTo(7, 2);
});

test("counts a tunnel whose exit is delivered to a new headless process", async () => {
  const { services } = await createRecordingStores({ distanceKm: 1 });
  services.clock.timeMs += 200_000;

  createStores(services);
  await simulateDrive(services, { startKm: 6, distanceKm: 1 });

  expect(await readStoredDistanceKm(services)).toBeCloseTo(7, 2);
});

test("a fix that the restored task delivers hours after a kill adds no point or time", async () => {
  const { services } = await createRecordingStores({ distanceKm: 1 });
  services.clock.timeMs += 5 * 3_600_000;
  const stores = createStores(services);

  await simulateDrive(services, { startKm: 40, distanceKm: 0 });
  await launchApp(stores);

  const { recording } = stores.recorder.getState();
  expect(recording.recentPoints).toHaveLength(41);
  expect(computeElapsedMs(recording, Infinity)).toBe(40_000);
});

test("keeps recording after the clock is set back by an hour", async () => {
  const { services } = await createRecordingStores({ distanceKm: 1 });

  services.clock.timeMs -= 3_600_000;
  await simulateDrive(services, { startKm: 1, distanceKm: 5 });

  expect(await readStoredDistanceKm(services)).toBeCloseTo(6, 2);
});

test("keeps recording after one fix that is dated an hour ahead", async () => {
  const { services } = await createRecordingStores({ distanceKm: 1 });
  const futureFixes = buildFixes(services.clock.timeMs + 3_600_000, { startKm: 1, distanceKm: 0 });

  await services.locationTracker.deliverFixes(futureFixes);
  services.clock.timeMs += 1000;
  await simulateDrive(services, { startKm: 1, distanceKm: 5 });

  expect(await readStoredDistanceKm(services)).toBeCloseTo(6, 2);
});

test("records although a trip shard is damaged", async () => {
  const { services } = await createRecordingStores({ distanceKm: 1 });
  services.keyValueStorage.values.set(services.keyValueStorage.findKeys(":trips:0")[0], "damaged");

  const stores = await launchStores(services);
  await simulateDrive(services, { startKm: 1, distanceKm: 1 });

  expect(stores.recorder.getState().recording.distanceKm).toBeCloseTo(2, 2);
});

test("stores the buffered points once writes succeed again", async () => {
  const { services } = await createRecordingStores({ distanceKm: 1 });
  services.keyValueStorage.remainingWriteCount = 0;
  await simulateDrive(services, { startKm: 1, distanceKm: 8 });

  services.keyValueStorage.remainingWriteCount = Infinity;
  await simulateDrive(services, { startKm: 9, distanceKm: 1 });

  expect(listRecordedPoints((await launchStores(services)).recorder.getState())).toHaveLength(401);
});

test("writes nothing for a stray batch on a fresh install", async () => {
  const services = new FakeServices();
  createStores(services);

  await simulateDrive(services, { distanceKm: 1 });

  expect(services.keyValueStorage.values.size).toBe(0);
});
