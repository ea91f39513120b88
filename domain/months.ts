import { addMonths } from "date-fns/addMonths";
import { startOfMonth } from "date-fns/startOfMonth";

import type { Trip } from "./schemas";

export type MonthGroup = {
  /** Local midnight on the first day of the month. */
  month: Date;
  trips: Trip[];
};

/** Groups `sortedTrips` by local calendar month, keeping their ascending or descending order. */
export function groupTripsByMonth(sortedTrips: Trip[]): MonthGroup[] {
  const groups: MonthGroup[] = [];
  // Comparing ISO timestamps avoids parsing a date for every trip.
  let range = { startAt: "", endAt: "" };
  for (const trip of sortedTrips) {
    if (trip.startAt < range.startAt || trip.startAt >= range.endAt) {
      const month = startOfMonth(trip.startAt);
      range = { startAt: month.toISOString(), endAt: addMonths(month, 1).toISOString() };
      groups.push({ month, trips: [] });
    }
    groups[groups.length - 1].trips.push(trip);
  }
  return groups;
}
