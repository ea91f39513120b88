import { millisecondsInMinute } from "date-fns/constants";
import { useEffect, useState } from "react";

import { useServices } from "@/context/StoresContext";

import { useForegroundListener } from "./useForegroundListener";

/** Returns the clock's time, updated every `intervalMs` and on return to the foreground. */
export function useCurrentTimeMs(intervalMs: number = millisecondsInMinute): number {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useForegroundListener(() => setTimeMs(clock.getTimeMs()));
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(clock.getTimeMs()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);

  return timeMs;
}
