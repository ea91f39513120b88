import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ToastManager from "toastify-react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PressableOpacity } from "@/components/PressableOpacity";
import { STORAGE_ADVICE } from "@/constants/labels";
import { SIZE, SPACING } from "@/constants/layout";
import { useStores, useTripLog } from "@/context/StoresContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { finalizeTripDeletions, undoTripDeletions } from "@/store/tripDeletion";
import { showUndoToast } from "@/utils/toast";

import { ToastCard } from "./ToastCard";

type ToasterProps = {
  /** Leaves room for the floating button at the right, so that it stays usable. */
  hasFloatingButton: boolean;
};

const UNDO_TIMEOUT_MS = 5000;
const TOAST_RENDERERS = { success: renderToast, error: renderToast, info: renderToast };

export function Toaster({ hasFloatingButton }: ToasterProps): ReactElement {
  const insets = useSafeAreaInsets();
  const right = SPACING.lg + (hasFloatingButton ? SIZE.floatingButton + SPACING.md : 0);
  useUndoTimeout();
  return (
    <View style={[styles.area, { right }]}>
      <ToastManager
        config={TOAST_RENDERERS}
        position="bottom"
        bottomOffset={insets.bottom + SIZE.tabBar + SPACING.lg + SPACING.xs}
        // The default modal blocks every touch on the screen.
        useModal={false}
        showProgressBar={false}
      />
    </View>
  );
}

/** Each toast replaces the previous one, so each also renders a pending Undo. */
function renderToast({ type, text1 }: { type?: string; text1?: string }): ReactElement {
  return (
    <View style={styles.stack}>
      {type === "success" && (
        <ToastCard message={text1} leading={<Icon name="check-circle" color="success" />} />
      )}
      {type === "error" && (
        <ToastCard message={text1} leading={<Icon name="alert-circle" color="danger" />} />
      )}
      <UndoCard />
    </View>
  );
}

function describeDeletions(deletionCount: number): string {
  return deletionCount === 1 ? "Trip deleted" : `${deletionCount} trips deleted`;
}

/** Offers Undo until UNDO_TIMEOUT_MS after the latest deletion. */
function useUndoTimeout(): void {
  const stores = useStores();
  const deletionCount = useTripLog((log) => log.undoableDeletions.length);
  useEffect(() => {
    if (deletionCount === 0) return;
    showUndoToast(describeDeletions(deletionCount), UNDO_TIMEOUT_MS);
    const timer = setTimeout(() => void finalizeTripDeletions(stores), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [stores, deletionCount]);
}

function UndoCard(): ReactElement | null {
  const stores = useStores();
  const deletionCount = useTripLog((log) => log.undoableDeletions.length);
  const undo = useAsyncAction(
    () => undoTripDeletions(stores),
    `Undo did not work. ${STORAGE_ADVICE}`,
  );
  if (deletionCount === 0) return null;

  const undoLabel = (
    <AppText variant="small" weight={700} color="primary">
      Undo
    </AppText>
  );
  // The whole card is the button, because a screen reader treats a toast as one element.
  return (
    <PressableOpacity aria-label="Undo" onPress={undo.run}>
      <ToastCard message={describeDeletions(deletionCount)} trailing={undoLabel} />
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  area: { position: "absolute", top: 0, bottom: 0, left: SPACING.lg, pointerEvents: "box-none" },
  stack: { alignSelf: "stretch", gap: SPACING.sm },
});
