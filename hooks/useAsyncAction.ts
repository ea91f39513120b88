import { useRef, useState } from "react";
import useLatestCallback from "use-latest-callback";

import { showErrorToast } from "@/utils/toast";

export type AsyncAction<Args extends unknown[] = []> = {
  /** Keeps its identity across renders. */
  run(...args: Args): Promise<void>;
  isRunning: boolean;
};

/** Ignores calls while `action` is running, and passes `errorMessage` to `showError` if it rejects. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  errorMessage: string,
  showError: (message: string) => void = showErrorToast,
): AsyncAction<Args> {
  const [isRunning, setIsRunning] = useState(false);
  // State updates are asynchronous, so only a ref can block the second call of a double tap.
  const isRunningRef = useRef(false);

  const run = useLatestCallback(async (...args: Args): Promise<void> => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch {
      showError(errorMessage);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  });

  return { run, isRunning };
}
