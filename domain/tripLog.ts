import { evaluateBadges } from "./badges";
import { collectIds, findById } from "./collections";
import type { Badge, Driver, Settings, Tag, Trip, Vehicle } from "./schemas";

/** All user data except tracks, photo files and the recording. Treated as immutable. */
export type TripLog = {
  drivers: Driver[];
  vehicles: Vehicle[];
  tags: Tag[];
  /** The trips of every driver, newest first. */
  trips: Trip[];
  badges: Badge[];
  settings: Settings;
};

export const EMPTY_TRIP_LOG: TripLog = {
  drivers: [],
  vehicles: [],
  tags: [],
  trips: [],
  badges: [],
  settings: { activeDriverId: null, lastVehicleId: null, themeId: "lagoon", units: "km" },
};

/**
 * Cascades deletions to the records that refer to them and re-evaluates badges. It runs after every
 * change and at launch, which completes a change that a process kill interrupted.
 * Unchanged records keep their identity.
 */
export function normalizeTripLog(log: TripLog, now: Date): TripLog {
  const { drivers, vehicles, tags } = log;
  const trips = normalizeTrips(log);
  const badges = drivers.flatMap((driver) => evaluateBadges(driver, trips, log.badges, now));
  return { drivers, vehicles, tags, trips, badges, settings: normalizeSettings(log) };
}

function normalizeTrips(log: TripLog): Trip[] {
  const driverIds = collectIds(log.drivers);
  const vehicleIds = collectIds(log.vehicles);
  const tagIds = collectIds(log.tags);
  const hasValidVehicle = (trip: Trip): boolean =>
    trip.vehicleId === null || vehicleIds.has(trip.vehicleId);
  const hasValidReferences = (trip: Trip): boolean =>
    driverIds.has(trip.driverId) &&
    hasValidVehicle(trip) &&
    trip.tagIds.every((tagId) => tagIds.has(tagId));
  const unlinkTrip = (trip: Trip): Trip => ({
    ...trip,
    vehicleId: hasValidVehicle(trip) ? trip.vehicleId : null,
    tagIds: trip.tagIds.filter((tagId) => tagIds.has(tagId)),
  });

  if (log.trips.every(hasValidReferences)) return log.trips;
  return log.trips
    .filter((trip) => driverIds.has(trip.driverId))
    .map((trip) => (hasValidReferences(trip) ? trip : unlinkTrip(trip)));
}

function normalizeSettings({ drivers, vehicles, settings }: TripLog): Settings {
  const activeDriver = findById(drivers, settings.activeDriverId) ?? drivers.at(0);
  return {
    ...settings,
    activeDriverId: activeDriver?.id ?? null,
    lastVehicleId: findById(vehicles, settings.lastVehicleId)?.id ?? null,
  };
}
