// The app wrote the files in test/fixtures. Every release must open them: never edit them.

import { readUserData, restoreText } from "@/test/backups";
import { FakeServices } from "@/test/fakes";
import BACKUP_VERSION_1 from "@/test/fixtures/backup-version-1.json";
import STORAGE_VERSION_1 from "@/test/fixtures/storage-version-1.json";
import { launchStores } from "@/test/stores";

import { listRecordedPoints } from "./recorder/recordingState";

const EXPECTED_DATA = {
  drivers: [
    {
      name: "Léa Martin",
      goalKm: 3000,
      photoUri: expect.stringMatching(/^data:image\/jpeg;base64,\/9j\//),
    },
    { name: "Tom Martin", scheme: "supervised", photoUri: null },
  ],
  vehicles: [{ name: "Blue hatch", plate: "AB-123-CD" }],
  tags: [{ name: "school" }],
  trips: [
    { source: "gps", distanceKm: 0.1, fromLabel: "45.75000, 4.85000" },
    {
      source: "manual",
      distanceKm: 120.5,
      toLabel: "École",
      weather: ["rain"],
      manoeuvres: { uTurn: 2 },
      notes: 'Calm; "good"\nSecond line',
    },
  ],
  tracks: [[0, 0, 0, 1, 1, 1].map((segment) => ({ segment, lon: 4.85, accuracyM: 5 })), []],
  badges: [{ milestoneKm: 100, earnedAt: "2027-01-09T12:00:00.000Z" }],
  settings: { themeId: "midnight" },
};

function launchFromStorage({ values, photoFiles }) {
  const services = new FakeServices();
  services.clock.timeMs = Date.parse("2030-01-01T00:00:00Z");
  Object.entries(values).forEach(([key, value]) => services.keyValueStorage.values.set(key, value));
  Object.entries(photoFiles).forEach(([uri, base64]) =>
    services.photoStorage.files.set(uri, base64),
  );
  return launchStores(services);
}

test("opens the log of storage version 1", async () => {
  expect(await readUserData(await launchFromStorage(STORAGE_VERSION_1))).toMatchObject(
    EXPECTED_DATA,
  );
});

test("opens the unfinished recording of storage version 1", async () => {
  const stores = await launchFromStorage(STORAGE_VERSION_1);

  expect(listRecordedPoints(stores.recorder.getState())).toHaveLength(121);
});

test("restores backup version 1", async () => {
  const stores = await launchFromStorage({ values: {}, photoFiles: {} });

  await restoreText(stores, JSON.stringify(BACKUP_VERSION_1));

  expect(await readUserData(stores)).toMatchObject(EXPECTED_DATA);
});
