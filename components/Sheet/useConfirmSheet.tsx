import { ActionButton } from "@/components/ActionButton";
import { AppText } from "@/components/AppText";

import { useOpenSheet } from "./useOpenSheet";

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  confirmVariant?: "danger" | "primary";
};

/** Returns a function that resolves to true if the user confirms. */
export function useConfirmSheet(): (confirmation: Confirmation) => Promise<boolean> {
  const openSheet = useOpenSheet();
  return async (confirmation) => {
    const { title, message, confirmLabel, cancelLabel = "Cancel" } = confirmation;
    const isConfirmed = await openSheet<boolean>(title, (close) => (
      <>
        <AppText color="textMuted">{message}</AppText>
        <ActionButton
          label={confirmLabel}
          variant={confirmation.confirmVariant ?? "danger"}
          onPress={() => close(true)}
        />
        <ActionButton label={cancelLabel} variant="outlined" onPress={() => close(false)} />
      </>
    ));
    return isConfirmed === true;
  };
}
