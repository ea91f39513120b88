import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { subDays } from "date-fns/subDays";

import { computeRemainingKm, sumDistanceKm } from "../distance";
import type { Trip } from "../schemas";

const PACE_WINDOW_DAYS = 90;
const MIN_HISTORY_DAYS = 14;
const MIN_RECENT_TRIP_COUNT = 3;
const MAX_FORECAST_DAYS = 3650;

/**
 * Returns the date at which the pace of the last PACE_WINDOW_DAYS reaches `goalKm`. Returns null if
 * the goal is reached, there is too little data, or the date is beyond MAX_FORECAST_DAYS.
 */
export function forecastGoalDate(newestFirstTrips: Trip[], goalKm: number, now: Date): Date | null {
  const firstTrip = newestFirstTrips.at(-1);
  const remainingKm = computeRemainingKm(sumDistanceKm(newestFirstTrips), goalKm);
  if (!firstTrip || remainingKm === 0) return null;

  const windowStartAt = subDays(now, PACE_WINDOW_DAYS).toISOString();
  const recentTrips = newestFirstTrips.filter((trip) => trip.startAt >= windowStartAt);
  const historyDays = differenceInCalendarDays(now, firstTrip.startAt);
  if (historyDays < MIN_HISTORY_DAYS || recentTrips.length < MIN_RECENT_TRIP_COUNT) return null;

  const kmPerDay = sumDistanceKm(recentTrips) / Math.min(historyDays, PACE_WINDOW_DAYS);
  const remainingDays = Math.ceil(remainingKm / kmPerDay);
  return remainingDays <= MAX_FORECAST_DAYS ? addDays(now, remainingDays) : null;
}
