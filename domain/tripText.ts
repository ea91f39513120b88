// Descriptions of trips for the list, the spreadsheet and the logbook.

import { ROAD_LABELS, WEATHER_LABELS } from "@/constants/labels";
import { formatCount, formatKm } from "@/utils/formatNumber";

import { sumDistanceKm } from "./distance";
import type { Tag, Trip } from "./schemas";
import { listTripTags } from "./tags";
import type { PlaceFieldName } from "./trips";

/** Returns text such as "Home → Market" or "To Market", or "" if the trip has no places. */
export function describeRoute({ fromLabel, toLabel }: Pick<Trip, PlaceFieldName>): string {
  if (fromLabel && toLabel) return `${fromLabel} → ${toLabel}`;
  if (fromLabel) return `From ${fromLabel}`;
  return toLabel ? `To ${toLabel}` : "";
}

/** Returns text such as "3 trips · 42.0 km". */
export function describeTripTotals(trips: Trip[]): string {
  return `${formatCount(trips.length, "trip")} · ${formatKm(sumDistanceKm(trips))}`;
}

export function describeTimeOfDay(trip: Trip): string {
  return trip.night ? "Night" : "Day";
}

export function describeWeather(trip: Trip): string {
  return trip.weather.map((type) => WEATHER_LABELS[type]).join(", ");
}

export function describeRoads(trip: Trip): string {
  return trip.roads.map((type) => ROAD_LABELS[type]).join(", ");
}

export function describeTags(trip: Trip, tags: Tag[]): string {
  const names = listTripTags(trip, tags).map((tag) => tag.name);
  return names.join(", ");
}
