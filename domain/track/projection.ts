import { computeBounds, wrapLongitude } from "./bounds";
import { RADIANS_PER_DEGREE, splitSegments, type TrackPoint } from "./geometry";

type Viewport = { width: number; height: number; padding: number };
type ScreenPoint = { x: number; y: number };

/** About 100 m. It limits the magnification of a track that has barely moved. */
const MIN_SPAN_DEGREES = 0.001;

/** Fits the non-empty `points` into `viewport`, north up and undistorted, one array per segment. */
export function projectTrack(points: TrackPoint[], viewport: Viewport): ScreenPoint[][] {
  const { width, height, padding } = viewport;
  const { center, latSpan, lonSpan } = computeBounds(points);
  const lonRatio = Math.cos(center.lat * RADIANS_PER_DEGREE);
  const pixelsPerDegree = Math.min(
    (width - 2 * padding) / Math.max(lonSpan * lonRatio, MIN_SPAN_DEGREES),
    (height - 2 * padding) / Math.max(latSpan, MIN_SPAN_DEGREES),
  );
  return splitSegments(points).map((segment) =>
    segment.map(({ lat, lon }) => ({
      x: width / 2 + wrapLongitude(lon - center.lon) * lonRatio * pixelsPerDegree,
      y: height / 2 - (lat - center.lat) * pixelsPerDegree,
    })),
  );
}
