import { createContext, type ReactNode } from "react";

import { useRequiredContext } from "./useRequiredContext";

export type RenderOverlay<Result> = (close: (result?: Result) => void) => ReactNode;

/** Shows modal content above the app, and resolves to the value that it passes to `close`. */
export type OpenOverlay = <Result>(render: RenderOverlay<Result>) => Promise<Result | undefined>;

export const OverlayContext = createContext<OpenOverlay | null>(null);

export function useOpenOverlay(): OpenOverlay {
  return useRequiredContext(OverlayContext, "OverlayContext");
}
