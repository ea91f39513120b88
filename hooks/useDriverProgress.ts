import { useMemo } from "react";

import { useTripLog } from "@/context/StoresContext";
import { computeProgressPercent, sumDistanceKm } from "@/domain/distance";
import type { Driver, Trip } from "@/domain/schemas";
import { filterTripsByDriver } from "@/domain/trips";

type DriverProgress = {
  /** Newest first. */
  trips: Trip[];
  totalKm: number;
  progressPercent: number;
};

export function useDriverProgress({ id, goalKm }: Driver): DriverProgress {
  const allTrips = useTripLog((log) => log.trips);
  return useMemo(() => {
    const trips = filterTripsByDriver(allTrips, id);
    const totalKm = sumDistanceKm(trips);
    return { trips, totalKm, progressPercent: computeProgressPercent(totalKm, goalKm) };
  }, [allTrips, id, goalKm]);
}
