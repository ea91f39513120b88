import { createContext } from "react";

import type { PlatformViews } from "@/services/platformViews";

import { useRequiredContext } from "./useRequiredContext";

export const PlatformViewsContext = createContext<PlatformViews | null>(null);

export function usePlatformViews(): PlatformViews {
  return useRequiredContext(PlatformViewsContext, "PlatformViewsContext");
}
