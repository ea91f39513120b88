import * as fc from "fast-check";

/** Generates tracks whose values have the stored precision. */
export const trackArbitrary = fc.array(
  fc.record({
    lat: fc.integer({ min: -90e5, max: 90e5 }).map((units) => units / 1e5),
    lon: fc.integer({ min: -180e5, max: 180e5 }).map((units) => units / 1e5),
    timestampMs: fc.nat().map((seconds) => seconds * 1000),
    accuracyM: fc.nat(50),
    segment: fc.nat(3),
  }),
);
