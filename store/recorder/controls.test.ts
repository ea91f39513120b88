import { buildRecordedTrip } from "@/domain/recordedTrip";
import { splitSegments } from "@/domain/track/geometry";
import { DRIVER_ID } from "@/test/builders";
import { buildFixes, simulateDrive, simulateParking } from "@/test/drives";
import { createRecordingStores, createSeededStores, launchStores } from "@/test/stores";

import {
  discardRecording,
  pauseRecording,
  resumeRecording,
  startRecording,
  stopRecording,
} from "./controls";
import { listRecordedPoints } from "./recordingState";

const MINUTE_MS = 60_000;

async function stopAndBuildTrip(stores) {
  const recording = await stopRecording(stores);
  return buildRecordedTrip(recording, listRecordedPoints(stores.recorder.getState()), null);
}

function countSegments(stores) {
  return splitSegments(listRecordedPoints(stores.recorder.getState())).length;
}

describe("a drive of 1 km, a pause through 5 km, and 1 km more", () => {
  async function driveWithPause() {
    const { stores, services } = await createRecordingStores({ distanceKm: 1 });
    await pauseRecording(stores);
    await simulateDrive(services, { startKm: 1, distanceKm: 5 });
    await resumeRecording(stores);
    await simulateDrive(services, { startKm: 6, distanceKm: 1 });
    return stores;
  }

  test("counts neither the paused distance nor the paused time", async () => {
    const { draft } = await stopAndBuildTrip(await driveWithPause());

    expect(draft).toMatchObject({ distanceKm: 2, durationMin: 1 });
  });

  test("has a break in its track", async () => {
    expect(countSegments(await driveWithPause())).toBe(2);
  });
});

test.each([
  [26 * 60, { draft: { durationMin: 20 }, isIdleTimeTrimmed: true }],
  [14, { draft: { durationMin: 34 }, isIdleTimeTrimmed: false }],
])(
  "a 20-minute drive that is stopped %d minutes later, after some drift, gives %j",
  async (idleMin, expected) => {
    const { stores, services } = await createRecordingStores({ distanceKm: 30 });
    services.clock.timeMs += idleMin * MINUTE_MS;
    await simulateParking(services, 30.11, 3);

    expect(await stopAndBuildTrip(stores)).toMatchObject(expected);
  },
);

test.each([
  ["2027-01-09T16:05:00Z", false],
  ["2027-01-09T16:25:00Z", true],
  ["2027-06-21T19:00:00Z", false],
])("a drive in Lyon that starts at %s is at night: %s", async (startAt, expected) => {
  const { stores, services } = await createSeededStores();
  services.clock.timeMs = Date.parse(startAt);
  await startRecording(stores, DRIVER_ID);
  await simulateDrive(services, { distanceKm: 1 });

  expect((await stopAndBuildTrip(stores)).draft.night).toBe(expected);
});

test("Stop waits for the fixes that the system deferred", async () => {
  const { stores, services } = await createRecordingStores({ distanceKm: 1 });
  const deferredFixes = buildFixes(services.clock.timeMs, { startKm: 1, distanceKm: 0.1 });
  services.clock.timeMs += 4000;

  const stopping = stopRecording(stores);
  await services.locationTracker.deliverFixes(deferredFixes);

  expect((await stopping).distanceKm).toBeCloseTo(1.1, 2);
});

test.each([pauseRecording, stopRecording, discardRecording])(
  "%p stops the location task",
  async (control) => {
    const { stores, services } = await createRecordingStores({ distanceKm: 1 });

    await control(stores);

    expect(services.locationTracker.isRegistered).toBe(false);
  },
);

test("discarding removes the recording and its chunks from storage", async () => {
  const { stores, services } = await createRecordingStores({ distanceKm: 6 });

  await discardRecording(stores);

  expect(services.keyValueStorage.findKeys(":recording-chunk")).toEqual([]);
  expect((await launchStores(services)).recorder.getState().recording).toBeNull();
});

test("a second start does not replace the recording", async () => {
  const { stores } = await createRecordingStores({ distanceKm: 1 });

  await expect(startRecording(stores, DRIVER_ID)).rejects.toThrow("state=recording, event=start");
});

test("a stopped recording cannot be resumed", async () => {
  const { stores } = await createRecordingStores({ distanceKm: 1 });
  await stopRecording(stores);

  await expect(resumeRecording(stores)).rejects.toThrow("state=stopped, event=resume");
});

test("a start that cannot be stored leaves no task running", async () => {
  const { stores, services } = await createSeededStores();
  services.keyValueStorage.remainingWriteCount = 0;

  await expect(startRecording(stores, DRIVER_ID)).rejects.toThrow("Injected write failure");

  expect(services.locationTracker.isRegistered).toBe(false);
});

describe("after a kill while parked at 6 km and a relaunch ten minutes later", () => {
  async function killAndRelaunch() {
    const { services } = await createRecordingStores({ distanceKm: 6 });
    await simulateParking(services, 6, 120);
    services.clock.timeMs += 10 * MINUTE_MS;
    return { stores: await launchStores(services), services };
  }

  test("the drive is paused and marked as interrupted", async () => {
    const { stores } = await killAndRelaunch();

    expect(stores.recorder.getState()).toMatchObject({
      isInterrupted: true,
      recording: { state: "paused" },
    });
  });

  test("Finish ends at the last point", async () => {
    const { stores } = await killAndRelaunch();

    expect((await stopAndBuildTrip(stores)).draft).toMatchObject({ distanceKm: 6, durationMin: 4 });
  });

  test("Resume restarts the task", async () => {
    const { stores, services } = await killAndRelaunch();

    await resumeRecording(stores);

    expect(services.locationTracker.isRegistered).toBe(true);
  });

  test("Resume begins a new segment", async () => {
    const { stores, services } = await killAndRelaunch();

    await resumeRecording(stores);
    await simulateDrive(services, { startKm: 15, distanceKm: 1 });

    expect((await stopAndBuildTrip(stores)).draft.distanceKm).toBe(7);
  });
});

test("a relaunch while paused marks the drive as interrupted", async () => {
  const { stores, services } = await createRecordingStores({ distanceKm: 1 });
  await pauseRecording(stores);

  expect((await launchStores(services)).recorder.getState().isInterrupted).toBe(true);
});

test("a relaunch that cannot restart the task marks the drive as interrupted", async () => {
  const { services } = await createRecordingStores({ distanceKm: 1 });
  services.locationTracker.isStartFailing = true;

  expect((await launchStores(services)).recorder.getState().isInterrupted).toBe(true);
});

test("a relaunch while the task is delivering does not split the drive", async () => {
  const { services } = await createRecordingStores({ distanceKm: 3 });

  const stores = await launchStores(services);
  await simulateDrive(services, { startKm: 3, distanceKm: 3 });

  expect(splitSegments(listRecordedPoints(stores.recorder.getState()))[0]).toHaveLength(241);
});

test("slow practice within a car park is not idle time", async () => {
  const { stores, services } = await createRecordingStores({ distanceKm: 1.5 });
  const laps = Array.from({ length: 1800 }, (_, elapsedS) => {
    const startKm = 1.58 - Math.abs((elapsedS % 80) - 40) * 0.002;
    return buildFixes(services.clock.timeMs + elapsedS * 1000, {
      startKm,
      distanceKm: 0,
      speedMps: 2,
    });
  });

  services.clock.timeMs += 30 * MINUTE_MS;
  await services.locationTracker.deliverFixes(laps.flat());

  expect((await stopAndBuildTrip(stores)).draft.durationMin).toBe(31);
});

test("Stop ends the counting while the disk is full", async () => {
  const { stores, services } = await createRecordingStores({ distanceKm: 1 });
  services.keyValueStorage.remainingWriteCount = 0;

  await stopRecording(stores);
  await simulateDrive(services, { startKm: 1, distanceKm: 5 });

  expect(stores.recorder.getState().recording.distanceKm).toBeCloseTo(1, 2);
});

test.each([
  ["row", /:recording$/, 7.475],
  ["first chunk", /:recording-chunk:0$/, 8],
])("a drive is offered after storage has lost its %s", async (_, keyPattern, expectedKm) => {
  const { stores, services } = await createRecordingStores({ distanceKm: 8 });
  await stopRecording(stores);
  const { values } = services.keyValueStorage;
  values.delete([...values.keys()].find((key) => keyPattern.test(key)));

  const { recording } = (await launchStores(services)).recorder.getState();

  expect(recording).toMatchObject({ state: "stopped", distanceKm: expect.closeTo(expectedKm, 2) });
});
