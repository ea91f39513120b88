import { buildTrip, buildVehicle, DRIVER_ID } from "@/test/builders";
import { buildFixes } from "@/test/drives";
import { createSeededStores, launchStores } from "@/test/stores";

import { startRecording, stopRecording } from "./recorder/controls";
import { deleteTrip, finalizeTripDeletions } from "./tripDeletion";
import { loadTrack, saveTrip } from "./trips";

const SCENARIO_WRITE_COUNT = 17;

async function deliverBatch({ stores, services }, startKm) {
  const fixes = buildFixes(services.clock.timeMs, { startKm, distanceKm: 2 });
  services.clock.timeMs = fixes.at(-1).timestampMs;
  await services.locationTracker.deliverFixes(fixes);
  if (stores.recorder.getState().hasWriteError)
    throw new Error(`Batch not stored: startKm=${startKm}`);
}

function saveRecordedTrip({ stores }) {
  const { id, startedAt } = stores.recorder.getState().recording;
  return saveTrip(stores, buildTrip({ id, startAt: startedAt, source: "gps", vehicleId: "hatch" }));
}

/** Each step with the point counts that a relaunch must find once the step has been acknowledged. */
const STEPS = [
  [({ stores }) => startRecording(stores, DRIVER_ID), { recording: 0, trips: [0] }],
  [(device) => deliverBatch(device, 0), { recording: 81, trips: [0] }],
  [(device) => deliverBatch(device, 2), { recording: 161, trips: [0] }],
  [(device) => deliverBatch(device, 4), { recording: 241, trips: [0] }],
  [({ stores }) => stopRecording(stores), { recording: 241, trips: [0] }],
  [saveRecordedTrip, { recording: null, trips: [241, 0] }],
  [
    ({ stores }) => deleteTrip(stores, stores.tripLog.getState().trips[0].id),
    { recording: null, trips: [0] },
  ],
  [({ stores }) => finalizeTripDeletions(stores), { recording: null, trips: [0] }],
];

/** Runs STEPS until storage stops after `writeCount` writes. */
async function runScenario(writeCount) {
  const device = await createSeededStores({
    trips: [buildTrip({ distanceKm: 95 })],
    vehicles: [buildVehicle({ id: "hatch" })],
  });
  device.services.keyValueStorage.remainingWriteCount = writeCount;
  let acknowledgedCounts = { recording: null, trips: [0] };
  for (const [runStep, pointCounts] of STEPS) {
    const [result] = await Promise.allSettled([runStep(device)]);
    if (result.status === "rejected") break;
    acknowledgedCounts = pointCounts;
  }
  return { services: device.services, acknowledgedCounts };
}

async function relaunchAndCountPoints(services) {
  services.keyValueStorage.remainingWriteCount = Infinity;
  const stores = await launchStores(services);
  const countPoints = async ({ id }) => (await loadTrack(stores, id)).length;
  const { recording } = stores.recorder.getState();
  return {
    recording: recording && (await countPoints(recording)),
    trips: await Promise.all(stores.tripLog.getState().trips.map(countPoints)),
  };
}

test("SCENARIO_WRITE_COUNT covers every write of the scenario", async () => {
  const { services } = await runScenario(SCENARIO_WRITE_COUNT + 1);

  expect(services.keyValueStorage.remainingWriteCount).toBe(1);
});

test.each([...Array(SCENARIO_WRITE_COUNT + 1).keys()])(
  "a kill after write %d of record, stop, save and delete leaves exactly the acknowledged data",
  async (writeCount) => {
    const { services, acknowledgedCounts } = await runScenario(writeCount);

    expect(await relaunchAndCountPoints(services)).toEqual(acknowledgedCounts);
  },
);
