import type { TrackPoint } from "@/domain/track/geometry";

/** The map fills its parent. */
export type RouteMapProps = {
  /** Must not be empty. */
  points: TrackPoint[];
  /** A preview is a static picture. */
  isPreview: boolean;
  /** Called once the tiles are drawn. There is no event for a failure. */
  onLoaded(): void;
};
