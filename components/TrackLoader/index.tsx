import type { ReactElement } from "react";

import { NoticeCard } from "@/components/NoticeCard";
import { SkeletonBlock } from "@/components/SkeletonBlock";
import type { TrackPoint } from "@/domain/track/geometry";
import { useTrack } from "@/hooks/useTrack";

type TrackLoaderProps = {
  /** The id of a GPS trip or of the recording. */
  tripId: string;
  skeletonHeight: number;
  /** Renders the loaded track, which is not empty. */
  children(points: TrackPoint[]): ReactElement;
};

export function TrackLoader({ tripId, skeletonHeight, children }: TrackLoaderProps): ReactElement {
  const track = useTrack(tripId);
  if (track.status === "ready") return children(track.points);
  if (track.status === "loading") return <SkeletonBlock height={skeletonHeight} />;
  return (
    <NoticeCard
      icon="map-marker-off-outline"
      title={track.status === "empty" ? "No route was recorded" : "The route could not be read"}
      message="The trip and its distance still count."
    />
  );
}
