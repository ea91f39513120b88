import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import type { ProgressListener } from "@/store/backup/writeBackup";
import { showErrorToast } from "@/utils/toast";

export type TaskProgress = { title: string; percent: number };

type ProgressTask = {
  /** Null while no task is running. */
  progress: TaskProgress | null;
  runTask<T>(title: string, task: (onProgress: ProgressListener) => Promise<T>): Promise<T>;
};

/** Tracks the progress of a long task, and keeps the screen open while it runs. */
export function useProgressTask(): ProgressTask {
  const [title, setTitle] = useState<string | null>(null);
  const [percent, setPercent] = useState(0);
  usePreventRemove(title !== null, () => showErrorToast("Please wait until this has finished."));

  return {
    progress: title === null ? null : { title, percent },
    runTask(taskTitle, task) {
      setTitle(taskTitle);
      setPercent(0);
      return task((fraction) => setPercent(Math.floor(fraction * 100))).finally(() =>
        setTitle(null),
      );
    },
  };
}
