import { computeProgressPercent, sumDistanceKm } from "./distance";

test("sums distances without floating-point error", () => {
  expect(sumDistanceKm([{ distanceKm: 20.4 }, { distanceKm: 43.8 }, { distanceKm: 35.8 }])).toBe(
    100,
  );
});

test.each([
  [0, 0],
  [20, 0.7],
  [2999.9, 99.9],
  [3000, 100],
  [4000, 100],
])("%d of 3,000 km is %d percent", (totalKm, expected) => {
  expect(computeProgressPercent(totalKm, 3000)).toBe(expected);
});
