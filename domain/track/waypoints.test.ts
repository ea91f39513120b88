import { buildTrack } from "@/test/drives";

import { listWaypoints } from "./waypoints";

test.each([
  [0.5, []],
  [12.5, [5, 10]],
  [227, [50, 100, 150, 200]],
])("a track of %d km has waypoints at %j km", (distanceKm, expected) => {
  const waypoints = listWaypoints(buildTrack("2027-01-09T10:00:00Z", { distanceKm }));

  expect(waypoints.map((waypoint) => waypoint.distanceKm)).toEqual(expected);
});
