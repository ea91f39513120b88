import { useEffect, useState } from "react";

import { useServices } from "@/context/StoresContext";
import type { NetworkMonitor } from "@/services/networkMonitor";

import { useForegroundListener } from "./useForegroundListener";

/**
 * Returns the result of `readValue`, which must keep its identity, or undefined while that is
 * unknown. It reads again after each network change and on return to the foreground.
 */
export function useNetworkValue<T>(
  readValue: (monitor: NetworkMonitor) => Promise<T>,
): T | undefined {
  const { networkMonitor } = useServices();
  const [value, setValue] = useState<T>();
  const [changeCount, setChangeCount] = useState(0);

  useForegroundListener(() => setChangeCount((count) => count + 1));
  useEffect(
    () => networkMonitor.subscribe(() => setChangeCount((count) => count + 1)),
    [networkMonitor],
  );
  useEffect(() => {
    readValue(networkMonitor).then(setValue, () => setValue(undefined));
  }, [networkMonitor, readValue, changeCount]);

  return value;
}
