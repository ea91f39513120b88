import type { ReactElement } from "react";

import { FactTable } from "@/components/FactTable";
import { NoticeCard } from "@/components/NoticeCard";
import { useRecorder, useTripLog } from "@/context/StoresContext";
import { type LogSummary, summarizeLog } from "@/domain/backup/summary";
import type { Backup } from "@/store/backup/readBackup";
import { formatDate, formatTime } from "@/utils/formatDate";
import { formatInteger, formatKm } from "@/utils/formatNumber";

const ROWS: { label: string; key: keyof LogSummary; formatValue(value: number): string }[] = [
  { label: "Drivers", key: "drivers", formatValue: formatInteger },
  { label: "Vehicles", key: "vehicles", formatValue: formatInteger },
  { label: "Trips", key: "trips", formatValue: formatInteger },
  { label: "Tags", key: "tags", formatValue: formatInteger },
  { label: "Distance", key: "totalKm", formatValue: formatKm },
];

export function BackupComparison({ backup }: { backup: Backup }): ReactElement {
  const phoneLog = useTripLog((log) => log);
  const hasRecording = useRecorder((state) => state.recording !== null);
  const phoneSummary = phoneLog.loadStatus === "ready" ? summarizeLog(phoneLog) : null;
  const backupSummary = summarizeLog(backup.log);
  const rows = ROWS.map(({ label, key, formatValue }) => [
    label,
    phoneSummary ? formatValue(phoneSummary[key]) : "Unreadable",
    formatValue(backupSummary[key]),
  ]);

  return (
    <>
      <NoticeCard
        icon="file-check-outline"
        color="primary"
        title={`Backup of ${formatDate(backup.exportedAt)}, ${formatTime(backup.exportedAt)}`}
        message="The file is complete. Restoring it replaces everything on this phone."
      />
      <FactTable rows={[["", "This phone", "Backup"], ...rows]} />
      {hasRecording && (
        <NoticeCard
          icon="content-save-alert-outline"
          title="A drive is not saved yet"
          message="It has to be discarded before you can restore."
        />
      )}
    </>
  );
}
