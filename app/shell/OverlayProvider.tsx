import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { Fragment, type ReactElement, type ReactNode, useCallback, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { type OpenOverlay, OverlayContext } from "@/context/OverlayContext";

type Overlay = { id: number; content: ReactNode };

/**
 * Shows overlays one at a time, in the order of their requests. They are not native modals, which
 * iOS refuses to present while another one, such as the photo picker, is closing.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<Overlay[]>([]);
  const lastIdRef = useRef(0);

  const openOverlay: OpenOverlay = useCallback(
    (render) =>
      new Promise((resolve) => {
        lastIdRef.current += 1;
        const id = lastIdRef.current;
        const content = render((result) => {
          setOverlays((queued) => queued.filter((overlay) => overlay.id !== id));
          resolve(result);
        });
        Keyboard.dismiss();
        setOverlays((queued) => [...queued, { id, content }]);
      }),
    [],
  );

  const overlay = overlays.at(0);
  return (
    <OverlayContext value={openOverlay}>
      <BottomSheetModalProvider>
        <View
          aria-hidden={overlay !== undefined}
          collapsable={false}
          style={[styles.app, overlay && styles.inert]}
        >
          {children}
        </View>
        {overlay && <Fragment key={overlay.id}>{overlay.content}</Fragment>}
      </BottomSheetModalProvider>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  inert: { pointerEvents: "none" },
});
