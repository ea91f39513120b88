import { millisecondsInMinute } from "date-fns/constants";
import { useState } from "react";

import { useServices } from "@/context/StoresContext";

import { useForegroundListener } from "./useForegroundListener";
import { useInterval } from "./useInterval";

/** Returns the clock's time, updated every `intervalMs` and on return to the foreground. */
export function useCurrentTimeMs(intervalMs: number = millisecondsInMinute): number {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  const updateTime = (): void => setTimeMs(clock.getTimeMs());
  useForegroundListener(updateTime);
  useInterval(updateTime, intervalMs);

  return timeMs;
}
