import { VEHICLE_SWATCHES } from "@/constants/palette";
import { buildDriver, buildTag, buildTrip, buildVehicle } from "@/test/builders";
import type { SeedData } from "@/test/stores";

import { generateLog } from "./generateLog";
import { PORTRAIT_PHOTO_URI } from "./portrait";

type DataSetName = "sample" | "driver" | "single" | "extreme" | "large";

const LONG_PLACE =
  "Établissement régional d’enseignement adapté Saint-Exupéry, 128 boulevard du Maréchal-de-Lattre-de-Tassigny, Châteauneuf";

export function buildDataSet(name: DataSetName, nowMs: number): SeedData {
  const defaults = { nowMs, tripCount: 64, dayCount: 158, gpsShare: 0.7, pointsPerTrack: 400 };
  switch (name) {
    case "sample":
      return addSecondDriver(generateLog(defaults));
    case "driver":
      return { drivers: [buildDriver()] };
    case "single":
      return generateLog({ ...defaults, tripCount: 1, dayCount: 1 });
    case "extreme":
      return applyExtremeValues(generateLog({ ...defaults, dayCount: 500 }));
    case "large":
      return generateLog({ ...defaults, tripCount: 3000, dayCount: 1095, gpsShare: 1 });
  }
}

function addSecondDriver(log: Required<SeedData>): SeedData {
  const driver = buildDriver({
    id: "driver-2",
    name: "Tom Martin",
    scheme: "supervised",
    goalKm: 1000,
    avatarColorIndex: 1,
  });
  const trips = log.trips
    .slice(-15)
    .map((trip) =>
      buildTrip({ ...trip, id: `tom-${trip.id}`, driverId: driver.id, source: "manual" }),
    );
  return {
    ...log,
    drivers: [buildDriver({ photoUri: PORTRAIT_PHOTO_URI }), driver],
    trips: [...log.trips, ...trips],
  };
}

/** Uses the longest texts and largest numbers that the app accepts, and twelve vehicles. */
function applyExtremeValues(log: Required<SeedData>): SeedData {
  const longTag = buildTag({ name: "motorway-night-driving-2" });
  const vehicles = VEHICLE_SWATCHES.map((swatch) =>
    buildVehicle({
      name: `${swatch.name} seven-seater of the grandparents`,
      plate: "WW-1234-ABCDEFG-5678",
      colour: swatch.value,
    }),
  );
  return {
    ...log,
    drivers: [buildDriver({ name: "Maximiliane-Alexandrina von Hohenzollern", goalKm: 100_000 })],
    vehicles,
    tags: [...log.tags, longTag],
    trips: log.trips.map((trip, index) => ({
      ...trip,
      vehicleId: vehicles.at(index % (vehicles.length + 1))?.id ?? null,
      fromLabel: LONG_PLACE,
      distanceKm: 2000 - (index % 9) * 87.5,
      durationMin: 1439,
      tagIds: [...trip.tagIds, longTag.id],
      notes: "<script>alert(1)</script>",
    })),
  };
}
