import * as fc from "fast-check";

import { buildTrack } from "@/test/drives";
import { trackArbitrary } from "@/test/trackArbitrary";

import { decodeTrack, encodeTrack } from "./trackEncoding";

test("decodes any track that has the stored precision unchanged", () => {
  const property = fc.property(trackArbitrary, (points) => {
    expect(decodeTrack(encodeTrack(points))).toEqual(points);
  });

  fc.assert(property, { seed: 1 });
});

test("encodes a drive in at most 15 bytes a point", () => {
  const points = buildTrack("2027-01-09T10:00:00Z", { distanceKm: 10 });

  expect(JSON.stringify(encodeTrack(points)).length / points.length).toBeLessThanOrEqual(15);
});
