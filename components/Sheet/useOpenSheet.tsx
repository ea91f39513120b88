import { type RenderOverlay, useOpenOverlay } from "@/context/OverlayContext";

import { ModalSheet } from "./ModalSheet";

/**
 * Opens a bottom sheet. Resolves after it has been dismissed, to the value that its content passed
 * to `close`, or to undefined if the user closed it.
 */
type OpenSheet = <Result>(
  title: string,
  renderContent: RenderOverlay<Result>,
) => Promise<Result | undefined>;

export function useOpenSheet(): OpenSheet {
  const openOverlay = useOpenOverlay();
  return <Result,>(title: string, renderContent: RenderOverlay<Result>) => {
    let result: Result | undefined;
    return openOverlay<Result>((closeOverlay) => (
      <ModalSheet
        title={title}
        renderContent={(dismiss) =>
          renderContent((chosenResult) => {
            result = chosenResult;
            dismiss();
          })
        }
        onDismiss={() => closeOverlay(result)}
      />
    ));
  };
}
