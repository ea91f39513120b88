import { differenceInDays } from "date-fns/differenceInDays";

import { sumDistanceKm } from "../distance";
import type { TripLog } from "../tripLog";

const MAX_BACKUP_AGE_DAYS = 30;

export type LogSummary = Record<"drivers" | "vehicles" | "trips" | "tags" | "totalKm", number>;

export function summarizeLog({ drivers, vehicles, trips, tags }: TripLog): LogSummary {
  return {
    drivers: drivers.length,
    vehicles: vehicles.length,
    trips: trips.length,
    tags: tags.length,
    totalKm: sumDistanceKm(trips),
  };
}

export function isBackupOverdue(
  tripCount: number,
  lastBackupAt: string | null,
  nowMs: number,
): boolean {
  if (tripCount === 0) return false;
  return lastBackupAt === null || differenceInDays(nowMs, lastBackupAt) >= MAX_BACKUP_AGE_DAYS;
}
