import { useEffect, useState } from "react";

import { usePlatformViews } from "@/context/PlatformViewsContext";
import { useNetworkValue } from "@/hooks/useNetworkValue";
import type { NetworkMonitor } from "@/services/networkMonitor";

type MapStatus = "loading" | "ready" | "unavailable";

export type MapState = {
  status: MapStatus;
  /** The map stays mounted after a tile timeout, so that late tiles still appear. */
  isMounted: boolean;
  onLoaded(): void;
};

const TILE_TIMEOUT_MS = 10_000;

function readIsOnline(monitor: NetworkMonitor): Promise<boolean> {
  return monitor.isOnline();
}

/** Combines connectivity with a timeout, because the map reports no tile errors. */
export function useMapState(): MapState {
  const { RouteMap } = usePlatformViews();
  const isOnline = useNetworkValue(readIsOnline);
  const isBlocked = RouteMap === null || isOnline === false;
  const [tileStatus, setTileStatus] = useState<MapStatus>("loading");

  useEffect(() => {
    if (isBlocked) return;
    const timer = setTimeout(() => {
      setTileStatus((status) => (status === "loading" ? "unavailable" : status));
    }, TILE_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setTileStatus("loading");
    };
  }, [isBlocked]);

  return {
    status: isBlocked ? "unavailable" : tileStatus,
    isMounted: isOnline === true,
    onLoaded: () => setTileStatus("ready"),
  };
}
