import * as fc from "fast-check";

import { buildTrack } from "@/test/drives";

import { decodeTrack, encodeTrack } from "./trackEncoding";

const pointArbitrary = fc.record({
  lat: fc.integer({ min: -90e5, max: 90e5 }).map((units) => units / 1e5),
  lon: fc.integer({ min: -180e5, max: 180e5 }).map((units) => units / 1e5),
  timestampMs: fc.nat().map((seconds) => seconds * 1000),
  accuracyM: fc.nat(50),
  segment: fc.nat(3),
});

test("decodes any track that has the stored precision unchanged", () => {
  const property = fc.property(fc.array(pointArbitrary), (points) => {
    expect(decodeTrack(encodeTrack(points))).toEqual(points);
  });

  fc.assert(property, { seed: 1 });
});

test("encodes a drive in at most 15 bytes a point", () => {
  const points = buildTrack("2027-01-09T10:00:00Z", { distanceKm: 10 });

  expect(JSON.stringify(encodeTrack(points)).length / points.length).toBeLessThanOrEqual(15);
});
