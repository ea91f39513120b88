import type { Driver, Tag, Trip, Vehicle } from "@/domain/schemas";
import { createTripDraft } from "@/domain/trips";

const CREATED_AT = "2026-09-01T08:00:00.000Z";

/** The id of the driver that `buildDriver` returns, and that `buildTrip` refers to, by default. */
export const DRIVER_ID = "driver-1";

let idCount = 0;

function createId(prefix: string): string {
  idCount += 1;
  return `${prefix}-${idCount}`;
}

export function buildDriver(fields: Partial<Driver> = {}): Driver {
  return {
    id: DRIVER_ID,
    name: "Léa Martin",
    photoUri: null,
    scheme: "accompanied",
    goalKm: 3000,
    createdAt: CREATED_AT,
    avatarColorIndex: 0,
    ...fields,
  };
}

export function buildVehicle(fields: Partial<Vehicle> = {}): Vehicle {
  return {
    id: createId("vehicle"),
    name: "Blue hatch",
    plate: null,
    colour: "#3B5BDB",
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildTag(fields: Partial<Tag> = {}): Tag {
  return { id: createId("tag"), name: "school", ...fields };
}

export function buildTrip(fields: Partial<Trip> = {}): Trip {
  const draft = createTripDraft({
    id: createId("trip"),
    driverId: DRIVER_ID,
    vehicleId: null,
    startAt: "2027-01-03T10:20:00.000Z",
    durationMin: 20,
    fromLabel: "Home",
    toLabel: "Market",
    distanceKm: 10,
  });
  return { ...draft, updatedAt: CREATED_AT, ...fields };
}
