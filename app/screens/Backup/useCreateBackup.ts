import { useState } from "react";

import { type Confirmation, useConfirmSheet } from "@/components/Sheet/useConfirmSheet";
import { useStores } from "@/context/StoresContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { type TaskProgress, useProgressTask } from "@/hooks/useProgressTask";
import { markBackupSaved, writeBackup } from "@/store/backup/writeBackup";
import { showSuccessToast } from "@/utils/toast";

type BackupCreation = {
  createBackup(): void;
  progress: TaskProgress | null;
  unreadableTrackCount: number;
};

const SHARE_CONFIRMATION: Confirmation = {
  title: "Did you keep the file?",
  message:
    "Kilopost cannot see where a shared file goes. It counts as a backup once you have stored or sent it.",
  confirmLabel: "Yes, I kept it",
  confirmVariant: "primary",
  cancelLabel: "No, I cancelled",
};

export function useCreateBackup(): BackupCreation {
  const stores = useStores();
  const requestConfirmation = useConfirmSheet();
  const { progress, runTask } = useProgressTask();
  const [unreadableTrackCount, setUnreadableTrackCount] = useState(0);

  const createBackup = useAsyncAction(async () => {
    const result = await runTask("Creating your backup", (onProgress) =>
      writeBackup(stores, onProgress),
    );
    setUnreadableTrackCount(result.unreadableTrackCount);
    if (result.outcome === "cancelled") return;
    if (result.outcome === "shared" && !(await requestConfirmation(SHARE_CONFIRMATION))) return;
    await markBackupSaved(stores);
    if (result.outcome === "saved") showSuccessToast("Backup saved");
  }, "The backup could not be completed. Free up some space or choose another place, then try again.");

  return { createBackup: createBackup.run, progress, unreadableTrackCount };
}
