import { useEffect, useState } from "react";

import { useServices } from "@/context/StoresContext";
import { useForegroundListener } from "@/hooks/useForegroundListener";
import { useNetworkValue } from "@/hooks/useNetworkValue";
import { PrintSession, type PrintSessionState } from "@/print/PrintSession";
import type { NetworkMonitor } from "@/services/networkMonitor";

type PrintSessionControls = {
  /** Null without Wi-Fi, and undefined while unknown. */
  wifiAddress: string | null | undefined;
  /** Null until a session has first started listening or failed. */
  state: PrintSessionState | null;
  isStarting: boolean;
  startSession(logbookHtml: string): void;
  stopSession(): void;
};

/** Joining a Wi-Fi network without internet access need not cause a network event. */
const ADDRESS_POLL_INTERVAL_MS = 3000;

function readWifiAddress(monitor: NetworkMonitor): Promise<string | null> {
  return monitor.getWifiAddress();
}

/** Keeps a session bound to the Wi-Fi address, and ends it when the screen closes. */
export function usePrintSession(): PrintSessionControls {
  const services = useServices();
  const wifiAddress = useNetworkValue(readWifiAddress, ADDRESS_POLL_INTERVAL_MS);
  const [session, setSession] = useState<PrintSession | null>(null);
  const [state, setState] = useState<PrintSessionState | null>(null);

  useEffect(() => () => session?.end("stopped"), [session]);
  useEffect(() => void session?.bindAddress(wifiAddress ?? null), [session, wifiAddress]);
  // While the app was suspended, the system may have closed the socket or changed the address.
  useForegroundListener(() => {
    readWifiAddress(services.networkMonitor).then(
      (address) => session?.bindAddress(address),
      () => session?.end("failed"),
    );
  });

  return {
    wifiAddress,
    state,
    isStarting: session !== null && state === null,
    startSession(logbookHtml) {
      setState(null);
      setSession(new PrintSession(services, logbookHtml, setState));
    },
    stopSession: () => session?.end("stopped"),
  };
}
