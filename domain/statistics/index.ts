import { eachMonthOfInterval } from "date-fns/eachMonthOfInterval";
import { max } from "date-fns/max";
import { min } from "date-fns/min";

import { roundToTenth, sumDistanceKm } from "../distance";
import { groupTripsByMonth } from "../months";
import {
  MANOEUVRE_TYPES,
  type ManoeuvreType,
  ROAD_TYPES,
  type RoadType,
  type Trip,
  WEATHER_TYPES,
  type WeatherType,
} from "../schemas";
import { sumDurationMin } from "../trips";

export type CategoryCount<Type> = { type: Type; count: number };
export type MonthDistance = { month: Date; distanceKm: number };
export type VehicleDistance = { vehicleId: string | null; distanceKm: number };

/** Calendar values use the phone's time zone. */
export type Statistics = {
  tripCount: number;
  totalKm: number;
  durationMin: number;
  /** Every month from the first trip to now, oldest first. */
  months: MonthDistance[];
  /** Longest distance first. */
  vehicles: VehicleDistance[];
  dayKm: number;
  nightKm: number;
  /** Trip counts. One trip can count for several types. */
  weather: CategoryCount<WeatherType>[];
  /** Trip counts. One trip can count for several types. */
  roads: CategoryCount<RoadType>[];
  manoeuvres: CategoryCount<ManoeuvreType>[];
  /** Monday first. */
  tripCountByWeekday: number[];
  tripCountByHour: number[];
};

/** `trips` must be sorted by their start. */
export function computeStatistics(trips: Trip[], now: Date): Statistics {
  const months = sumByMonth(trips, now);
  const totalKm = sumDistanceKm(months);
  const kmByVehicleId = new Map<string | null, number>();
  const counts = new Map<WeatherType | RoadType | ManoeuvreType, number>();
  const tripCountByWeekday = new Array<number>(7).fill(0);
  const tripCountByHour = new Array<number>(24).fill(0);
  let nightKm = 0;

  for (const { vehicleId, distanceKm, night, weather, roads, manoeuvres, startAt } of trips) {
    addToSum(kmByVehicleId, vehicleId, distanceKm);
    if (night) nightKm += distanceKm;
    for (const type of [...weather, ...roads]) addToSum(counts, type, 1);
    for (const type of MANOEUVRE_TYPES) addToSum(counts, type, manoeuvres[type]);
    const start = new Date(startAt);
    // getDay returns 0 for Sunday.
    tripCountByWeekday[(start.getDay() + 6) % 7] += 1;
    tripCountByHour[start.getHours()] += 1;
  }

  return {
    tripCount: trips.length,
    totalKm,
    durationMin: sumDurationMin(trips),
    months,
    vehicles: listVehicleDistances(kmByVehicleId),
    dayKm: roundToTenth(totalKm - nightKm),
    nightKm: roundToTenth(nightKm),
    weather: listCounts(WEATHER_TYPES, counts),
    roads: listCounts(ROAD_TYPES, counts),
    manoeuvres: listCounts(MANOEUVRE_TYPES, counts),
    tripCountByWeekday,
    tripCountByHour,
  };
}

function addToSum<Key>(sums: Map<Key, number>, key: Key, amount: number): void {
  sums.set(key, (sums.get(key) ?? 0) + amount);
}

function listCounts<Type extends string>(
  types: readonly Type[],
  counts: ReadonlyMap<string, number>,
): CategoryCount<Type>[] {
  return types.map((type) => ({ type, count: counts.get(type) ?? 0 }));
}

function sumByMonth(trips: Trip[], now: Date): MonthDistance[] {
  const tripsByMonthMs = new Map(
    groupTripsByMonth(trips).map((group) => [group.month.getTime(), group.trips]),
  );
  const instants = [now, ...tripsByMonthMs.keys()];
  return eachMonthOfInterval({ start: min(instants), end: max(instants) }).map((month) => ({
    month,
    distanceKm: sumDistanceKm(tripsByMonthMs.get(month.getTime()) ?? []),
  }));
}

function listVehicleDistances(kmByVehicleId: Map<string | null, number>): VehicleDistance[] {
  return [...kmByVehicleId]
    .map(([vehicleId, distanceKm]) => ({ vehicleId, distanceKm: roundToTenth(distanceKm) }))
    .sort((left, right) => right.distanceKm - left.distanceKm);
}
