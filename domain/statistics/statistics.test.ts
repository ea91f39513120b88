import * as fc from "fast-check";

import { WEATHER_LABELS } from "@/constants/labels";
import { buildTrip } from "@/test/builders";

import { sumDistanceKm } from "../distance";
import { WEATHER_TYPES } from "../schemas";
import { sortTripsNewestFirst } from "../trips";
import { computeStatistics } from ".";
import { summarizeGoal, summarizePractice, summarizeWeekdays } from "./summaries";

const NOW = new Date("2027-01-09T12:00:00Z");

function buildTrips(fieldsList) {
  return sortTripsNewestFirst(fieldsList.map((fields) => buildTrip(fields)));
}

function computeForStarts(...startTimes) {
  return computeStatistics(
    buildTrips(startTimes.map((time) => ({ startAt: new Date(time).toISOString() }))),
    NOW,
  );
}

test("monthly, vehicle, and day and night distances each sum to the total", () => {
  const tripArbitrary = fc.record({
    startAt: fc
      .date({ min: new Date("2024-01-01"), max: new Date("2028-01-01"), noInvalidDate: true })
      .map((date) => date.toISOString()),
    distanceKm: fc.integer({ min: 1, max: 20_000 }).map((tenths) => tenths / 10),
    vehicleId: fc.constantFrom(null, "hatch", "estate"),
    night: fc.boolean(),
  });
  const property = fc.property(fc.array(tripArbitrary), (fieldsList) => {
    const { totalKm, months, vehicles, dayKm, nightKm } = computeStatistics(
      buildTrips(fieldsList),
      NOW,
    );

    const partitions = [months, vehicles, [{ distanceKm: dayKm }, { distanceKm: nightKm }]];
    expect(partitions.map(sumDistanceKm)).toEqual([totalKm, totalKm, totalKm]);
  });

  fc.assert(property, { seed: 1 });
});

test("lists empty months up to the current one", () => {
  const { months } = computeForStarts("2026-10-05T10:00Z", "2026-12-05T10:00Z");

  expect(months.map((month) => month.distanceKm)).toEqual([10, 0, 10, 0]);
});

test("counts 1 March 00:30 in Paris for March", () => {
  expect(computeForStarts("2026-03-01T00:30+01:00").months[0].month).toEqual(new Date(2026, 2, 1));
});

test("counts the same local hour on both sides of a daylight-saving change", () => {
  expect(
    computeForStarts("2026-03-28T08:30+01:00", "2026-03-29T08:30+02:00").tripCountByHour[8],
  ).toBe(2);
});

test("lists weekdays from Monday", () => {
  const { tripCountByWeekday } = computeForStarts("2027-01-04T00:10+01:00");

  expect(tripCountByWeekday).toEqual([1, 0, 0, 0, 0, 0, 0]);
});

test("names both weekdays that have the most trips", () => {
  const statistics = computeForStarts("2027-01-02T10:00Z", "2027-01-03T10:00Z");

  expect(summarizeWeekdays(statistics)).toBe("You practise most on Saturdays and Sundays.");
});

test.each([
  [[["sun", "cloud", "rain", "wind"]], "Still to practise: snow, fog."],
  [[WEATHER_TYPES], "You have practised them all equally."],
  [[WEATHER_TYPES, WEATHER_TYPES.slice(1)], "You have tried them all. Least practised: sun."],
])("summarizes trips with the weather %j", (weatherByTrip, expected) => {
  const statistics = computeStatistics(
    buildTrips(weatherByTrip.map((weather) => ({ weather }))),
    NOW,
  );

  expect(summarizePractice(statistics.weather, WEATHER_LABELS)).toBe(expected);
});

test.each([
  ["uses the last 90 days", [200, 80, 40, 10], 700, /around April 2027/],
  ["uses a shorter history in full", [30, 20, 10], 600, /around February 2027/],
  ["needs three recent trips", [200, 150, 20, 10], 3000, /^Keep practising/],
  ["needs two weeks of history", [5, 3, 1], 3000, /^Keep practising/],
  ["ends once the goal is reached", [30, 20, 10], 300, /^Goal reached/],
])("the goal forecast %s", (_, daysAgoByTrip, goalKm, expected) => {
  const trips = buildTrips(
    daysAgoByTrip.map((daysAgo) => ({
      distanceKm: 100,
      startAt: new Date(NOW - daysAgo * 86_400_000).toISOString(),
    })),
  );

  expect(summarizeGoal(trips, goalKm, NOW)).toMatch(expected);
});
