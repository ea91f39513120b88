import { useEffect, useState } from "react";

import { useStores } from "@/context/StoresContext";
import type { TrackPoint } from "@/domain/track/geometry";
import { loadTrack } from "@/store/trips";

type TrackResult =
  { status: "loading" | "empty" | "failed" } | { status: "ready"; points: TrackPoint[] };

export function useTrack(tripId: string): TrackResult {
  const stores = useStores();
  const [loaded, setLoaded] = useState<{ tripId: string; result: TrackResult }>();

  useEffect(() => {
    let isCancelled = false;
    const publishResult = (result: TrackResult): void => {
      if (!isCancelled) setLoaded({ tripId, result });
    };
    loadTrack(stores, tripId).then(
      (points) =>
        publishResult(points.length > 0 ? { status: "ready", points } : { status: "empty" }),
      () => publishResult({ status: "failed" }),
    );
    return () => {
      isCancelled = true;
    };
  }, [stores, tripId]);

  // A recycled list row keeps its state, which then belongs to another trip.
  return loaded?.tripId === tripId ? loaded.result : { status: "loading" };
}
