import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ToastManager from "toastify-react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PressableOpacity } from "@/components/PressableOpacity";
import { SIZE, SPACING } from "@/constants/layout";

import { ToastCard } from "./ToastCard";
import { type UndoOffer, useUndoOffer } from "./useUndoOffer";

type ToasterProps = {
  /** Leaves room for the floating button at the right, so that it stays usable. */
  hasFloatingButton: boolean;
};

export function Toaster({ hasFloatingButton }: ToasterProps): ReactElement {
  const insets = useSafeAreaInsets();
  const undoOffer = useUndoOffer();
  const right = SPACING.lg + (hasFloatingButton ? SIZE.floatingButton + SPACING.md : 0);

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
        {undoOffer && <UndoCard {...undoOffer} />}
      </View>
    );
  }

  return (
    <View style={[styles.area, { right }]}>
      <ToastManager
        config={{ success: renderToast, error: renderToast, info: renderToast }}
        position="bottom"
        bottomOffset={insets.bottom + SIZE.tabBar + SPACING.lg + SPACING.xs}
        // The default modal blocks every touch on the screen.
        useModal={false}
        showProgressBar={false}
      />
    </View>
  );
}

function UndoCard({ message, onUndo }: UndoOffer): ReactElement {
  const undoLabel = (
    <AppText variant="small" weight={700} color="primary">
      Undo
    </AppText>
  );
  // The whole card is the button, because a screen reader treats a toast as one element.
  return (
    <PressableOpacity aria-label="Undo" onPress={onUndo}>
      <ToastCard message={message} trailing={undoLabel} />
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  area: { position: "absolute", top: 0, bottom: 0, left: SPACING.lg, pointerEvents: "box-none" },
  stack: { alignSelf: "stretch", gap: SPACING.sm },
});
