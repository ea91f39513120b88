import Papa from "papaparse";

import { buildDriver, buildTag, buildTrip, buildVehicle } from "@/test/builders";

import { EMPTY_TRIP_LOG } from "../tripLog";
import { buildCsv } from "./csv";
import { filterTripsByRange, resolveRangePreset } from "./dateRange";

const NOW = new Date("2027-01-09T12:00:00Z");
const LOG = {
  ...EMPTY_TRIP_LOG,
  drivers: [buildDriver()],
  vehicles: [buildVehicle({ id: "hatch", plate: "AB-123-CD" })],
  tags: [buildTag({ id: "school" })],
};

function exportRows(fieldsList, decimalSeparator = ".") {
  const csv = buildCsv(fieldsList.map(buildTrip), LOG, decimalSeparator);
  return Papa.parse(csv, { header: true, delimiter: ";", skipEmptyLines: true }).data;
}

test("writes a byte order mark, headings, semicolons and CRLF", () => {
  const trip = buildTrip({
    vehicleId: "hatch",
    weather: ["rain", "wind"],
    roads: ["town"],
    tagIds: ["school"],
  });

  expect(buildCsv([trip], LOG, ".")).toBe(
    "\ufeffDate;Start time;Driver;From;To;Distance (km);Duration (min);Vehicle;Plate;" +
      "Day or night;Weather;Roads;Reversing;Hill start;Parallel parking;Angle parking;" +
      "Bay parking;U-turn;Tags;Notes;Source\r\n" +
      "2027-01-03;11:20;Léa Martin;Home;Market;10.0;20;Blue hatch;AB-123-CD;" +
      "Day;Rain, Wind;Town;0;0;0;0;0;0;school;;Manual\r\n",
  );
});

test("lists the oldest trip first", () => {
  expect(exportRows([{ notes: "newer" }, { notes: "older" }])).toMatchObject([
    { Notes: "older" },
    { Notes: "newer" },
  ]);
});

test("uses the given decimal mark", () => {
  expect(exportRows([{ distanceKm: 1250.5 }], ",")[0]["Distance (km)"]).toBe("1250,5");
});

test.each([
  ['a; "b"\nc', 'a; "b"\nc'],
  ["=1+1", "'=1+1"],
  ["- missed the turn", "'- missed the turn"],
  ["=1+1\nsecond line", "'=1+1\nsecond line"],
])("writes the note %j as the text %j", (notes, expected) => {
  expect(exportRows([{ notes }])[0].Notes).toBe(expected);
});

test.each([
  ["Last month", "2026-11-30T23:59+01:00", 0],
  ["Last month", "2026-12-01T00:00+01:00", 1],
  ["Last month", "2026-12-31T23:59+01:00", 1],
  ["Last month", "2027-01-01T00:00+01:00", 0],
  ["This month", "2027-01-01T00:00+01:00", 1],
  ["This year", "2026-12-31T23:59+01:00", 0],
  ["All time", "2028-06-01T10:00+02:00", 1],
])("%s with a trip at %s selects %d", (preset, start, expectedCount) => {
  const trips = [buildTrip({ startAt: new Date(start).toISOString() })];

  expect(filterTripsByRange(trips, resolveRangePreset(preset, trips, NOW))).toHaveLength(
    expectedCount,
  );
});
