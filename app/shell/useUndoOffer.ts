import { useEffect } from "react";

import { type Confirmation, useConfirmSheet } from "@/components/Sheet/useConfirmSheet";
import { STORAGE_ADVICE } from "@/constants/labels";
import { useStores, useTripLog } from "@/context/StoresContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { finalizeTripDeletions, undoTripDeletions } from "@/store/tripDeletion";
import { showUndoToast } from "@/utils/toast";

export type UndoOffer = { message: string; onUndo(): void };

const UNDO_TIMEOUT_MS = 5000;

const RETRY_CONFIRMATION: Confirmation = {
  title: "Undo did not work",
  message: `${STORAGE_ADVICE} Keep Kilopost running until then.`,
  confirmLabel: "Try again",
  confirmVariant: "primary",
  cancelLabel: "Leave deleted",
};

/** Offers Undo until UNDO_TIMEOUT_MS after the latest deletion. Returns null without an offer. */
export function useUndoOffer(): UndoOffer | null {
  const stores = useStores();
  const requestConfirmation = useConfirmSheet();
  const deletionCount = useTripLog((log) => log.undoableDeletions.length);
  const message = deletionCount === 1 ? "Trip deleted" : `${deletionCount} trips deleted`;

  async function undoWithRetry(): Promise<void> {
    try {
      await undoTripDeletions(stores);
    } catch {
      if (await requestConfirmation(RETRY_CONFIRMATION)) await undoWithRetry();
    }
  }
  const undo = useAsyncAction(undoWithRetry, RETRY_CONFIRMATION.title);

  // The timeout is suspended during a retry, because freeing space takes longer.
  const isOffered = deletionCount > 0 && !undo.isRunning;
  useEffect(() => {
    if (!isOffered) return;
    showUndoToast(message, UNDO_TIMEOUT_MS);
    const timer = setTimeout(() => void finalizeTripDeletions(stores), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [stores, isOffered, message]);

  return isOffered ? { message, onUndo: undo.run } : null;
}
