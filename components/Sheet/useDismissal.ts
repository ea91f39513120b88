import { useBottomSheetModal } from "@gorhom/bottom-sheet";
import { useEffect, useState } from "react";
import { type SharedValue, useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

type Dismissal = { dismiss(): void; animatedIndex: SharedValue<number> };

const CLOSED_INDEX = -1;
const DISMISS_TIMEOUT_MS = 1000;

/**
 * Guarantees a call of `onDismiss`, without which the app stays blocked. The library omits its own
 * if a drag ends exactly at the closed position, or if the sheet is dismissed before it renders.
 */
export function useDismissal(onDismiss: () => void): Dismissal {
  const { dismissAll } = useBottomSheetModal();
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const [isDismissRequested, setIsDismissRequested] = useState(false);
  const [hasClosed, setHasClosed] = useState(false);

  useAnimatedReaction(
    () => animatedIndex.get() <= CLOSED_INDEX,
    (isClosed, wasClosed) => {
      if (wasClosed !== null && isClosed !== wasClosed) scheduleOnRN(setHasClosed, isClosed);
    },
  );
  useEffect(() => {
    if (!isDismissRequested && !hasClosed) return;
    const timer = setTimeout(onDismiss, DISMISS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isDismissRequested, hasClosed, onDismiss]);

  return {
    animatedIndex,
    dismiss() {
      setIsDismissRequested(true);
      dismissAll();
    },
  };
}
