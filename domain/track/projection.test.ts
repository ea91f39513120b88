import { projectTrack } from "./projection";

const VIEWPORT = { width: 100, height: 100, padding: 10 };

function projectPositions(positions) {
  const points = positions.map(([lat, lon]) => ({
    lat,
    lon,
    timestampMs: 0,
    accuracyM: 5,
    segment: 0,
  }));
  return projectTrack(points, VIEWPORT)[0].map(({ x, y }) => [Math.round(x), Math.round(y)]);
}

test("draws north at the top", () => {
  expect(
    projectPositions([
      [45, 4],
      [46, 4],
    ]),
  ).toEqual([
    [50, 90],
    [50, 10],
  ]);
});

test("centres a single point", () => {
  expect(projectPositions([[45, 4]])).toEqual([[50, 50]]);
});

test("draws an eastward drive across the antimeridian from left to right", () => {
  expect(
    projectPositions([
      [-16.8, 179.99],
      [-16.8, -179.99],
    ]),
  ).toEqual([
    [10, 50],
    [90, 50],
  ]);
});
