import { StatusBar } from "expo-status-bar";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { ActionButton } from "@/components/ActionButton";
import { FadeInView } from "@/components/FadeInView";
import { FieldMessage } from "@/components/Form/FieldMessage";
import { StackScreen } from "@/components/Screen/StackScreen";
import { STORAGE_ADVICE } from "@/constants/labels";
import { THEMES } from "@/constants/themes";
import { useServices } from "@/context/StoresContext";
import { ThemeContext, useTheme } from "@/context/ThemeContext";
import { DEFAULT_CROP } from "@/domain/photo/crop";
import { useAndroidBackButton } from "@/hooks/useAndroidBackButton";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { type EditablePhoto, type EditedPhoto, renderAvatar } from "@/store/photos/editing";

import { CropControls } from "./CropControls";
import { CropViewport } from "./CropViewport";
import { useCropState } from "./useCropState";

type PhotoEditorProps = {
  photo: EditablePhoto;
  /** Called without a photo if the user cancels. */
  onClose(photo?: EditedPhoto): void;
};

/** The full-screen crop editor. It is dark in every theme. */
export function PhotoEditor({ photo, onClose }: PhotoEditorProps): ReactElement {
  const appTheme = useTheme();
  const services = useServices();
  const cropState = useCropState(photo);
  const [error, setError] = useState<string>();

  const confirm = useAsyncAction(
    async () => onClose(await renderAvatar(services, { ...photo, crop: cropState.crop })),
    `The photo could not be prepared. ${STORAGE_ADVICE}`,
    // The editor covers toasts.
    setError,
  );

  function cancelEditing(): void {
    if (!confirm.isRunning) onClose();
  }
  useAndroidBackButton(cancelEditing);

  const footer = (
    <>
      <FieldMessage error={error} />
      <ActionButton
        label={confirm.isRunning ? "Preparing photo…" : "Use photo"}
        isBusy={confirm.isRunning}
        onPress={confirm.run}
      />
    </>
  );

  return (
    <FadeInView role="dialog" aria-modal aria-label="Photo editor" style={StyleSheet.absoluteFill}>
      <ThemeContext value={appTheme.isDark ? appTheme : THEMES.midnight}>
        <StatusBar style="light" />
        <StackScreen
          title="Move and zoom"
          isModal
          titleAction={
            <ActionButton
              label="Reset"
              variant="text"
              onPress={() => cropState.setCrop(DEFAULT_CROP)}
            />
          }
          footer={footer}
          onClose={cancelEditing}
        >
          <CropViewport {...cropState} />
          <CropControls {...cropState} />
        </StackScreen>
      </ThemeContext>
    </FadeInView>
  );
}
