import { useTripLog } from "@/context/StoresContext";
import { isBackupOverdue } from "@/domain/backup/summary";
import { formatDate } from "@/utils/formatDate";

import { useCurrentTimeMs } from "./useCurrentTimeMs";

export function useBackupStatus(): { label: string; isOverdue: boolean } {
  const lastBackupAt = useTripLog((log) => log.lastBackupAt);
  const tripCount = useTripLog((log) => log.trips.length);
  const nowMs = useCurrentTimeMs();
  return {
    label: lastBackupAt ? `Last backup ${formatDate(lastBackupAt)}` : "No backup yet",
    isOverdue: isBackupOverdue(tripCount, lastBackupAt, nowMs),
  };
}
