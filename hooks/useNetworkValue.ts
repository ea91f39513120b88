import { useEffect, useReducer, useState } from "react";

import { useServices } from "@/context/StoresContext";
import type { NetworkMonitor } from "@/services/networkMonitor";

import { useForegroundListener } from "./useForegroundListener";
import { useInterval } from "./useInterval";

/**
 * Returns the result of `readValue`, which must keep its identity, or undefined while that is
 * unknown. It reads again after each network change, on return to the foreground and, if given,
 * every `pollIntervalMs`.
 */
export function useNetworkValue<T>(
  readValue: (monitor: NetworkMonitor) => Promise<T>,
  pollIntervalMs?: number,
): T | undefined {
  const { networkMonitor } = useServices();
  const [value, setValue] = useState<T>();
  const [requestCount, requestRead] = useReducer((count) => count + 1, 0);

  useForegroundListener(requestRead);
  useEffect(() => networkMonitor.subscribe(requestRead), [networkMonitor]);
  useInterval(requestRead, pollIntervalMs);
  useEffect(() => {
    readValue(networkMonitor).then(setValue, () => setValue(undefined));
  }, [networkMonitor, readValue, requestCount]);

  return value;
}
