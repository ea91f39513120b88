import { eachMonthOfInterval } from "date-fns/eachMonthOfInterval";
import { max } from "date-fns/max";
import { min } from "date-fns/min";

import { sumDistanceKm } from "../distance";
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
import { sumDurationMin, sumManoeuvres } from "../trips";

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
  return {
    tripCount: trips.length,
    totalKm: sumDistanceKm(trips),
    durationMin: sumDurationMin(trips),
    months: sumByMonth(trips, now),
    vehicles: sumByVehicle(trips),
    dayKm: sumDistanceKm(trips.filter((trip) => !trip.night)),
    nightKm: sumDistanceKm(trips.filter((trip) => trip.night)),
    weather: countOccurrences(
      WEATHER_TYPES,
      trips.flatMap((trip) => trip.weather),
    ),
    roads: countOccurrences(
      ROAD_TYPES,
      trips.flatMap((trip) => trip.roads),
    ),
    manoeuvres: MANOEUVRE_TYPES.map((type) => ({ type, count: sumManoeuvres(trips, type) })),
    ...countByStartTime(trips),
  };
}

function countOccurrences<Type>(types: readonly Type[], values: Type[]): CategoryCount<Type>[] {
  return types.map((type) => ({ type, count: values.filter((value) => value === type).length }));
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

function sumByVehicle(trips: Trip[]): VehicleDistance[] {
  const vehicleIds = new Set(trips.map((trip) => trip.vehicleId));
  return [...vehicleIds]
    .map((vehicleId) => ({
      vehicleId,
      distanceKm: sumDistanceKm(trips.filter((trip) => trip.vehicleId === vehicleId)),
    }))
    .sort((left, right) => right.distanceKm - left.distanceKm);
}

function countByStartTime(
  trips: Trip[],
): Pick<Statistics, "tripCountByWeekday" | "tripCountByHour"> {
  const tripCountByWeekday = new Array<number>(7).fill(0);
  const tripCountByHour = new Array<number>(24).fill(0);
  for (const trip of trips) {
    const start = new Date(trip.startAt);
    // getDay returns 0 for Sunday.
    tripCountByWeekday[(start.getDay() + 6) % 7] += 1;
    tripCountByHour[start.getHours()] += 1;
  }
  return { tripCountByWeekday, tripCountByHour };
}
