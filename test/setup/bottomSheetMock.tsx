// The library's own mock always renders its content, and the real sheet never finishes closing
// without layout. This mock opens and closes at once; the Chromium tests cover the real sheet.

import { Fragment, useEffect, useImperativeHandle, useState } from "react";
import { ScrollView } from "react-native";

const dismissHandlers = new Set<() => void>();

function dismissAll() {
  [...dismissHandlers].forEach((onDismiss) => onDismiss());
}

export function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true) }));
  useEffect(() => {
    dismissHandlers.add(onDismiss);
    return () => void dismissHandlers.delete(onDismiss);
  }, [onDismiss]);
  return isPresented ? children : null;
}

export function useBottomSheetModal() {
  return { dismissAll };
}

export const BottomSheetModalProvider = Fragment;
export const BottomSheetScrollView = ScrollView;
