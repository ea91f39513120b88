import { buildFixes } from "@/test/drives";

import { applyFix, INITIAL_FILTER_STATE } from "./filter";
import { splitSegments } from "./geometry";

const DEGREES_PER_2_KM_EAST = 0.0258;

function filterFixes(fixes) {
  return fixes.reduce(applyFix, INITIAL_FILTER_STATE);
}

/** Returns a fix that is `offsetM` north of the origin of the test drives. */
function buildFix(timeS, offsetM, fields = {}) {
  return { ...buildFixes(timeS * 1000, { distanceKm: 0, startKm: offsetM / 1000 })[0], ...fields };
}

function displaceFixes(fixes, firstIndex, lastIndex) {
  return fixes.map((fix, index) =>
    index >= firstIndex && index <= lastIndex
      ? { ...fix, lon: fix.lon + DEGREES_PER_2_KM_EAST }
      : fix,
  );
}

test("measures a straight drive", () => {
  expect(filterFixes(buildFixes(0, { distanceKm: 10 })).distanceKm).toBeCloseTo(10, 2);
});

test.each([
  ["with an accuracy worse than 50 m", buildFix(10, 100, { accuracyM: 51 })],
  ["with an accuracy of 0", buildFix(10, 100, { accuracyM: 0 })],
  ["with a negative accuracy", buildFix(10, 100, { accuracyM: -1 })],
  ["at 0,0", buildFix(10, 100, { lat: 0, lon: 0 })],
  ["without a numeric position", buildFix(10, 100, { lat: NaN })],
  ["that is not newer than the last valid fix", buildFix(0, 100)],
  ["less than 20 m and 5 s after the last point", buildFix(4, 19)],
  ["after 5 s with a speed below 1 m/s", buildFix(5, 15, { speedMps: 0.9 })],
  ["after 5 s within its accuracy", buildFix(5, 10, { accuracyM: 12 })],
  ["after 5 s within 20 m and of unknown accuracy", buildFix(5, 15, { accuracyM: null })],
  ["of a parked car within its accuracy", buildFix(60, 30, { speedMps: 0, accuracyM: 40 })],
])("does not sample a fix %s", (_, fix) => {
  expect(filterFixes([buildFix(0, 0), fix]).recentPoints).toMatchObject([{ lat: 45.75 }]);
});

test.each([
  ["20 m after the last point", buildFix(1, 21)],
  ["after 5 s of movement", buildFix(5, 6, { speedMps: 1.2 })],
  ["with an accuracy of exactly 50 m", buildFix(10, 100, { accuracyM: 50 })],
  ["of unknown accuracy and speed", buildFix(1, 21, { accuracyM: null, speedMps: null })],
])("samples a fix %s", (_, fix) => {
  expect(filterFixes([buildFix(0, 0), fix]).recentPoints).toHaveLength(2);
});

test("rejects an outlier after a long wait at a red light", () => {
  const waitingFixes = Array.from({ length: 90 }, (_, timeS) =>
    buildFix(timeS, 0, { speedMps: 0 }),
  );

  expect(filterFixes([...waitingFixes, buildFix(90, 500)]).distanceKm).toBe(0);
});

test.each([
  ["one fix", [buildFix(0, -5000)]],
  ["two fixes", [buildFix(0, -5000), buildFix(1, -4950)]],
])("replaces a start of %s that is 5 km off", (_, wrongFixes) => {
  const fixes = [...wrongFixes, ...buildFixes(2000, { distanceKm: 10 })];

  expect(filterFixes(fixes).distanceKm).toBeCloseTo(10, 2);
});

test("ignores a 30 s burst of fixes 2 km off the road", () => {
  const fixes = displaceFixes(buildFixes(0, { distanceKm: 10 }), 100, 130);

  expect(filterFixes(fixes).distanceKm).toBeCloseTo(10, 2);
});

test("ignores a burst whose last fix is reachable from the last valid fix", () => {
  const sparseFixes = buildFixes(0, { distanceKm: 9 }).filter((_, index) => index % 10 === 0);

  expect(filterFixes(displaceFixes(sparseFixes, 10, 13)).distanceKm).toBeCloseTo(9, 2);
});

test("does not start the track at a repeated wrong position", () => {
  const wrongFixes = [0, 1, 2].map((timeS) => buildFix(timeS, -5000));

  expect(
    filterFixes([...wrongFixes, ...buildFixes(3000, { distanceKm: 2 })]).recentPoints[0].lat,
  ).toBe(45.75);
});

test("starts a new segment after more than 30 s of speed rejections", () => {
  const fixes = displaceFixes(buildFixes(0, { distanceKm: 10 }), 100, Infinity);

  expect(splitSegments(filterFixes(fixes).recentPoints)).toHaveLength(2);
});

test("counts the driving but not the jump when it starts a new segment", () => {
  const fixes = displaceFixes(buildFixes(0, { distanceKm: 10 }), 100, Infinity);

  expect(filterFixes(fixes).distanceKm).toBeCloseTo(9.975, 2);
});

test("counts a signal gap as a straight line", () => {
  const fixes = buildFixes(0, { distanceKm: 10 }).toSpliced(100, 180);

  expect(filterFixes(fixes).distanceKm).toBeCloseTo(10, 2);
});
