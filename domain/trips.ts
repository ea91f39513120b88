import { truncateText } from "@/utils/truncateText";

import { type ManoeuvreType, MAX_PLACE_LENGTH, type Trip } from "./schemas";

/** A trip before it is saved. Its id is fixed, so saving it twice yields one trip. */
export type TripDraft = Omit<Trip, "updatedAt">;

export type PlaceFieldName = "fromLabel" | "toLabel";

type RequiredDraftFields = Pick<Trip, "id" | "driverId" | "vehicleId" | "startAt">;

export function createTripDraft(fields: RequiredDraftFields & Partial<TripDraft>): TripDraft {
  return {
    durationMin: 0,
    fromLabel: "",
    toLabel: "",
    distanceKm: 0,
    source: "manual",
    night: false,
    weather: [],
    roads: [],
    manoeuvres: { reverse: 0, hillStart: 0, parallelPark: 0, anglePark: 0, bayPark: 0, uTurn: 0 },
    tagIds: [],
    notes: "",
    ...fields,
  };
}

/** Returns the manual trip that reverses `trip`. */
export function createReturnTrip(trip: Trip, id: string, startAt: string): TripDraft {
  const { driverId, vehicleId, distanceKm, durationMin, roads, tagIds } = trip;
  const keptFields = { driverId, vehicleId, distanceKm, durationMin, roads, tagIds };
  return createTripDraft({
    ...keptFields,
    id,
    startAt,
    fromLabel: trip.toLabel,
    toLabel: trip.fromLabel,
  });
}

export function filterTripsByDriver(trips: Trip[], driverId: string): Trip[] {
  return trips.filter((trip) => trip.driverId === driverId);
}

export function sumDurationMin(trips: Trip[]): number {
  return trips.reduce((totalMin, trip) => totalMin + trip.durationMin, 0);
}

export function sumManoeuvres(trips: Trip[], type: ManoeuvreType): number {
  return trips.reduce((count, trip) => count + trip.manoeuvres[type], 0);
}

/** The id breaks ties, so the order does not depend on the order of `trips`. */
export function sortTripsNewestFirst(trips: Trip[]): Trip[] {
  return [...trips].sort((left, right) => {
    if (left.startAt !== right.startAt) return left.startAt < right.startAt ? 1 : -1;
    return left.id < right.id ? 1 : -1;
  });
}

/** Fits an `address` from the geocoder into a place field. */
export function truncatePlaceLabel(address: string): string {
  return truncateText(address, MAX_PLACE_LENGTH);
}
