import type { LocationFix } from "@/domain/track/fixRules";
import type { TrackPoint } from "@/domain/track/geometry";

import type { FakeServices } from "./fakes";

export const KM_PER_DEGREE_LATITUDE = 111.195;

export type DriveOptions = {
  distanceKm: number;
  /** The distance north of 45.75, 4.85 at which the drive starts. */
  startKm?: number;
  speedMps?: number;
};

/** Returns one fix a second of a drive due north at constant speed, both ends included. */
export function buildFixes(startMs: number, options: DriveOptions): LocationFix[] {
  const { distanceKm, startKm = 0, speedMps = 25 } = options;
  const durationS = Math.round((distanceKm * 1000) / speedMps);
  return Array.from({ length: durationS + 1 }, (_, elapsedS) => ({
    timestampMs: startMs + elapsedS * 1000,
    lat: 45.75 + (startKm + (elapsedS * speedMps) / 1000) / KM_PER_DEGREE_LATITUDE,
    lon: 4.85,
    accuracyM: 5,
    speedMps,
  }));
}

/** Returns the drive of `buildFixes` as a track with one segment. */
export function buildTrack(startAt: string, options: DriveOptions): TrackPoint[] {
  return buildFixes(Date.parse(startAt), options).map(({ lat, lon, timestampMs }) => ({
    lat,
    lon,
    timestampMs,
    accuracyM: 5,
    segment: 0,
  }));
}

/** Delivers a drive that starts now to the location task, and advances the clock to its end. */
export async function simulateDrive(services: FakeServices, options: DriveOptions): Promise<void> {
  const fixes = buildFixes(services.clock.timeMs, options);
  while (fixes.length > 0) {
    const batch = fixes.splice(0, 5);
    services.clock.timeMs = batch[batch.length - 1].timestampMs;
    await services.locationTracker.deliverFixes(batch);
  }
}

/** Delivers one stationary fix a second at `positionKm`, and advances the clock by `durationS`. */
export async function simulateParking(
  services: FakeServices,
  positionKm: number,
  durationS: number,
): Promise<void> {
  for (let elapsedS = 0; elapsedS < durationS; elapsedS += 1) {
    services.clock.timeMs += 1000;
    const [fix] = buildFixes(services.clock.timeMs, { startKm: positionKm, distanceKm: 0 });
    await services.locationTracker.deliverFixes([{ ...fix, speedMps: 0 }]);
  }
}
