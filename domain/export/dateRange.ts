import { endOfDay } from "date-fns/endOfDay";
import { endOfMonth } from "date-fns/endOfMonth";
import { max } from "date-fns/max";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfYear } from "date-fns/startOfYear";
import { subMonths } from "date-fns/subMonths";

import type { Trip } from "../schemas";

/** Covers the local calendar days of `start` and `end` completely. */
export type DateRange = { start: Date; end: Date };

export const RANGE_PRESETS = ["All time", "This month", "Last month", "This year"] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

export function resolveRangePreset(
  preset: RangePreset,
  newestFirstTrips: Trip[],
  now: Date,
): DateRange {
  switch (preset) {
    case "All time": {
      const firstStart = newestFirstTrips.at(-1)?.startAt ?? now;
      // A restored trip can be in the future of a phone whose clock is behind.
      const lastStart = newestFirstTrips.at(0)?.startAt ?? now;
      return { start: new Date(firstStart), end: max([lastStart, now]) };
    }
    case "This month":
      return { start: startOfMonth(now), end: now };
    case "Last month":
      return { start: startOfMonth(subMonths(now, 1)), end: endOfMonth(subMonths(now, 1)) };
    case "This year":
      return { start: startOfYear(now), end: now };
  }
}

export function isRangeReversed({ start, end }: DateRange): boolean {
  return startOfDay(start) > end;
}

export function filterTripsByRange(trips: Trip[], { start, end }: DateRange): Trip[] {
  const firstStartAt = startOfDay(start).toISOString();
  const lastStartAt = endOfDay(end).toISOString();
  return trips.filter((trip) => trip.startAt >= firstStartAt && trip.startAt <= lastStartAt);
}
