import {
  CommonActions,
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { useRef } from "react";

import { useConfirmSheet } from "@/components/Sheet/useConfirmSheet";

/**
 * Asks for confirmation before the screen closes while `hasChanges` is true. Returns a function
 * that closes the screen without asking, for use after a save.
 */
export function useDiscardGuard(
  hasChanges: boolean,
  message = "What you entered here has not been saved.",
): (action?: NavigationAction) => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmSheet();
  const isBypassedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isBypassedRef.current ||
      (await requestConfirmation({
        title: "Discard your changes?",
        message,
        confirmLabel: "Discard changes",
        cancelLabel: "Keep editing",
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return function closeScreen(action = CommonActions.goBack()) {
    // A second call, during the closing transition, would also close the previous screen.
    if (isBypassedRef.current) return;
    isBypassedRef.current = true;
    navigation.dispatch(action);
  };
}
