import { useEffect, useEffectEvent } from "react";

import { useStores } from "@/context/StoresContext";
import type { DriverFormDraft } from "@/store/persistence/driverFormDraft";
import { loadInterruptedDriverForm } from "@/store/photos/picking";
import { showErrorToast } from "@/utils/toast";

/** Calls `onFound` after mounting if the app was destroyed while a driver form awaited a photo. */
export function useInterruptedDriverForm(
  onFound: (draft: DriverFormDraft) => void | Promise<void>,
): void {
  const stores = useStores();
  const handleDraft = useEffectEvent(onFound);
  useEffect(() => {
    loadInterruptedDriverForm(stores)
      .then((draft) => (draft ? handleDraft(draft) : undefined))
      .catch(() => showErrorToast("The photo you were adding was lost. Please add it again."));
  }, [stores]);
}
