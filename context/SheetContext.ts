import { createContext, type ReactNode } from "react";

import { useRequiredContext } from "./useRequiredContext";

/**
 * Opens a bottom sheet. Resolves after it has been dismissed, to the value that its content passed
 * to `close`, or to undefined if the user closed it.
 */
export type OpenSheet = <Result>(
  title: string,
  renderContent: (close: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

export const SheetContext = createContext<OpenSheet | null>(null);

export function useOpenSheet(): OpenSheet {
  return useRequiredContext(SheetContext, "SheetContext");
}
