import { useEffect, useEffectEvent } from "react";

/** Calls `listener` every `intervalMs`, or never if that is undefined. */
export function useInterval(listener: () => void, intervalMs: number | undefined): void {
  const notifyListener = useEffectEvent(listener);
  useEffect(() => {
    if (intervalMs === undefined) return;
    const timer = setInterval(() => notifyListener(), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
}
