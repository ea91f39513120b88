import type { Trip } from "./schemas";

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Sums integer tenths of a km, because 20.4 + 43.8 + 35.8 is below 100 in floating point. */
export function sumDistanceKm(trips: Pick<Trip, "distanceKm">[]): number {
  return trips.reduce((tenths, trip) => tenths + Math.round(trip.distanceKm * 10), 0) / 10;
}

/** Returns the running total after each of `items`. */
export function accumulateDistancesKm(items: Pick<Trip, "distanceKm">[]): number[] {
  let totalKm = 0;
  return items.map(({ distanceKm }) => {
    totalKm = roundToTenth(totalKm + distanceKm);
    return totalKm;
  });
}

export function computeRemainingKm(totalKm: number, targetKm: number): number {
  return Math.max(0, roundToTenth(targetKm - totalKm));
}

/** Returns a percentage with one decimal, which is 100 only once `goalKm` is reached. */
export function computeProgressPercent(totalKm: number, goalKm: number): number {
  if (totalKm >= goalKm) return 100;
  return Math.min(99.9, roundToTenth((totalKm / goalKm) * 100));
}
