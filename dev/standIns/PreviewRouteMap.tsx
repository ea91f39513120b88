import { type ReactElement, useEffect } from "react";

import { RouteSketch } from "@/components/RouteSketch";
import type { Themed } from "@/services/platformViews";
import type { RouteMapProps } from "@/services/routeMap";

import { options } from "../options";

/** Draws the route on a grid. The preview loads no tiles. */
export function PreviewRouteMap({ points, theme, onLoaded }: Themed<RouteMapProps>): ReactElement {
  useEffect(() => {
    if (options.map !== "timeout") onLoaded();
  }, [onLoaded]);

  const background = `conic-gradient(from 90deg at 2px 2px, ${theme.surfaceMuted} 90deg, ${theme.border} 0) 0 0 / 36px 36px`;
  return (
    <div style={{ position: "absolute", inset: 0, background }}>
      <RouteSketch points={points} />
    </div>
  );
}
