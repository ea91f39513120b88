import { useState } from "react";

import { useConfirmSheet } from "@/components/Sheet/useConfirmSheet";
import { STORAGE_ADVICE } from "@/constants/labels";
import { useStores } from "@/context/StoresContext";
import { BackupError } from "@/domain/backup/errors";
import type { Trip } from "@/domain/schemas";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { type TaskProgress, useProgressTask } from "@/hooks/useProgressTask";
import { type Backup, readBackup } from "@/store/backup/readBackup";
import { restoreBackup } from "@/store/backup/restoreBackup";

type RestoreStep =
  | { name: "start" }
  | { name: "failed"; message: string }
  | { name: "review"; backup: Backup }
  | { name: "done"; trips: Trip[] };

export type RestoreFlow = {
  step: RestoreStep;
  progress: TaskProgress | null;
  chooseFile(): void;
  confirmAndRestore(backup: Backup): void;
};

export function useRestoreFlow(): RestoreFlow {
  const stores = useStores();
  const requestConfirmation = useConfirmSheet();
  const { progress, runTask } = useProgressTask();
  const [step, setStep] = useState<RestoreStep>({ name: "start" });
  const showFailure = (message: string): void => setStep({ name: "failed", message });

  async function pickAndReadFile(): Promise<void> {
    const file = await stores.services.fileTransfer.pickFile();
    if (!file) return;
    try {
      const backup = await runTask("Checking the file", (onProgress) =>
        readBackup(file, onProgress),
      );
      setStep({ name: "review", backup });
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
      showFailure(error.message);
    }
  }

  async function restoreIfConfirmed(backup: Backup): Promise<void> {
    const hasRecording = stores.recorder.getState().recording !== null;
    const isConfirmed = await requestConfirmation({
      title: "Replace everything on this phone?",
      message:
        "All drivers, vehicles and trips will be replaced by the backup. This cannot be undone.",
      confirmLabel: hasRecording ? "Discard the drive and replace" : "Replace everything",
    });
    if (!isConfirmed) return;
    await runTask("Restoring your log", (onProgress) => restoreBackup(stores, backup, onProgress));
    setStep({ name: "done", trips: backup.log.trips });
  }

  const read = useAsyncAction(
    pickAndReadFile,
    "The file could not be opened. Check your free space, copy the file onto this phone and try again.",
    showFailure,
  );
  const restore = useAsyncAction(
    restoreIfConfirmed,
    `The backup could not be restored. ${STORAGE_ADVICE}`,
    showFailure,
  );
  return { step, progress, chooseFile: read.run, confirmAndRestore: restore.run };
}
