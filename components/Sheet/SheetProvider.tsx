import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useCallback, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { type OpenSheet, SheetContext } from "@/context/SheetContext";

import { ModalSheet, type ModalSheetProps } from "./ModalSheet";

type SheetRequest = ModalSheetProps & { id: number };

/** Implements `useOpenSheet`. Sheets open one at a time, in the order of their requests. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [requests, setRequests] = useState<SheetRequest[]>([]);
  const lastIdRef = useRef(0);

  const openSheet: OpenSheet = useCallback(
    <Result,>(title: string, renderContent: (close: (result?: Result) => void) => ReactNode) =>
      new Promise<Result | undefined>((resolve) => {
        let result: Result | undefined;
        lastIdRef.current += 1;
        const request: SheetRequest = {
          id: lastIdRef.current,
          title,
          renderContent: (dismiss) =>
            renderContent((chosenResult) => {
              result = chosenResult;
              dismiss();
            }),
          onDismiss: () => {
            setRequests((queued) => queued.filter((other) => other !== request));
            resolve(result);
          },
        };
        Keyboard.dismiss();
        setRequests((queued) => [...queued, request]);
      }),
    [],
  );

  const openRequest = requests.at(0);
  return (
    <SheetContext value={openSheet}>
      <BottomSheetModalProvider>
        <View aria-hidden={openRequest !== undefined} collapsable={false} style={styles.app}>
          {children}
        </View>
        {openRequest && <ModalSheet key={openRequest.id} {...openRequest} />}
      </BottomSheetModalProvider>
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
