import { BACKUP_MESSAGES } from "@/domain/backup/errors";
import { createInputFile } from "@/test/fakes/fileTransfer";
import DOCUMENT from "@/test/fixtures/backup-version-1.json";

import { readBackup } from "./readBackup";

const TEXT = JSON.stringify(DOCUMENT);

function readText(text, chunkBytes) {
  return readBackup(createInputFile(text, chunkBytes));
}

function editDocument(applyEdit) {
  const document = JSON.parse(TEXT);
  applyEdit(document);
  return JSON.stringify(document);
}

function reverseKeys(text) {
  return JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).reverse()));
}

test.each([
  ["a byte order mark", `\ufeff${TEXT}`],
  ["tabs and CRLF", `${JSON.stringify(DOCUMENT, null, "\t")}\n`.replaceAll("\n", "\r\n")],
  ["another key order", reverseKeys(TEXT)],
  ["unknown keys", TEXT.replaceAll('{"', '{"extra":{"trips":[1]},"')],
  ["unordered points", editDocument((document) => document.trackPoints.reverse())],
  ["timestamps without milliseconds", TEXT.replaceAll(".000Z", "Z")],
  ["timestamps with an offset", TEXT.replace(/T12(:[\d:.]+)Z/g, "T14$1+02:00")],
  ["timestamps with a space and a compact offset", TEXT.replace(/T12(:[\d:.]+)Z/g, " 14$1+0200")],
])("reads a file with %s identically", async (_, text) => {
  expect(await readText(text)).toEqual(await readText(TEXT));
});

test.each([1, 7, 150, 400, 1000])(
  "reads a file identically in chunks of %d bytes",
  async (chunkBytes) => {
    expect(await readText(`\ufeff${reverseKeys(TEXT)}`, chunkBytes)).toEqual(await readText(TEXT));
  },
);

test.each([
  ["an empty file", "", "notBackup"],
  ["a spreadsheet", "Date;Driver\r\n", "notBackup"],
  ["other JSON", '{"version":7,"trips":[]}', "notBackup"],
  ["another format", TEXT.replace("triplog-backup", "other"), "notBackup"],
  ["a newer version", TEXT.replace('"version":1', '"version":2'), "newerVersion"],
  [
    "a newer version whose points come first",
    reverseKeys('{"format":"triplog-backup","version":2,"trackPoints":[[1]]}'),
    "newerVersion",
  ],
  ["a file that is cut short", TEXT.slice(0, -1), "damaged"],
  ["a file with content after its end", `${TEXT}{`, "damaged"],
])("refuses %s", async (_, text, messageKey) => {
  await expect(readText(text)).rejects.toThrow(BACKUP_MESSAGES[messageKey]);
});

test.each([
  [
    "Trip 2 in this backup has a missing or invalid “distanceKm”.",
    (file) => (file.trips[1].distanceKm = -1),
  ],
  [
    "Trip 1 in this backup has a missing or invalid “startAt”.",
    (file) => (file.trips[0].startAt = "2027-01-09T12:00:00"),
  ],
  [
    "Route point 3 in this backup has a missing or invalid “lat”.",
    (file) => (file.trackPoints[2].lat = 91),
  ],
  [
    "The settings section in this backup has a missing or invalid “units”.",
    (file) => (file.settings.units = "mi"),
  ],
  ["This backup has a missing or invalid “trips”.", (file) => delete file.trips],
  ["This backup has a missing or invalid “trackPoints”.", (file) => delete file.trackPoints],
  [
    "Trip 2 in this backup is a duplicate of trip 1.",
    (file) => (file.trips[1].id = file.trips[0].id),
  ],
  [
    "Tag 2 in this backup is a duplicate of tag 1.",
    (file) => file.tags.push({ id: "other", name: "SCHOOL" }),
  ],
  [
    "Trip 1 in this backup has a duplicate of its route point 0.",
    (file) => file.trackPoints.push(file.trackPoints[0]),
  ],
  [
    "Trip 1 in this backup refers to a driver that is missing.",
    (file) => (file.trips[0].driverId = "unknown"),
  ],
  [
    "Trip 1 in this backup refers to a vehicle that is missing.",
    (file) => (file.trips[0].vehicleId = "unknown"),
  ],
  [
    "Trip 1 in this backup refers to a tag that is missing.",
    (file) => (file.trips[0].tagIds = ["unknown"]),
  ],
  [
    "Badge 1 in this backup refers to a driver that is missing.",
    (file) => (file.badges[0].driverId = "unknown"),
  ],
  [
    "Route point 2 in this backup refers to a trip that is missing.",
    (file) => (file.trackPoints[1].tripId = "unknown"),
  ],
])("reports: %s", async (expectedMessage, applyEdit) => {
  await expect(readText(editDocument(applyEdit))).rejects.toThrow(expectedMessage);
});

test("accepts a creation date without a time", async () => {
  const { log } = await readText(
    editDocument((file) => (file.drivers[0].createdAt = "2026-09-01")),
  );

  expect(log.drivers[0].createdAt).toBe("2026-09-01T00:00:00.000Z");
});

test("refuses a file over 500 MB without reading it", async () => {
  const file = { byteCount: 500_000_001, readContent: jest.fn() };

  await expect(readBackup(file)).rejects.toThrow("larger than 500 MB");

  expect(file.readContent).not.toHaveBeenCalled();
});

test.each([
  "file:///old-phone/photos/a.jpg",
  "photos/a.jpeg",
  "data:text/html;base64,AAAA",
  'data:image/png;base64,"><p>',
])("ignores the photoUri %s", async (photoUri) => {
  const backup = await readText(editDocument((file) => (file.drivers[0].photoUri = photoUri)));

  expect(backup.photosByDriverId.get(DOCUMENT.drivers[0].id)).toBeNull();
});
