import { useState } from "react";

import { PhotoEditor } from "@/components/PhotoEditor";
import { useChoiceSheet } from "@/components/Sheet/useChoiceSheet";
import { useOpenOverlay } from "@/context/OverlayContext";
import { useStores } from "@/context/StoresContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useInterruptedDriverForm } from "@/hooks/useInterruptedDriverForm";
import { useOpenSystemSettings } from "@/hooks/useOpenSystemSettings";
import type { PhotoSource } from "@/services/photoPicker";
import {
  type EditablePhoto,
  type EditedPhoto,
  importPhoto,
  type OpenPhotoResult,
  openStoredPhoto,
} from "@/store/photos/editing";
import { clearInterruptedDriverForm, pickPhoto } from "@/store/photos/picking";

import {
  buildSourceSheet,
  type PhotoAction,
  type PhotoProblem,
  PROBLEM_SHEETS,
} from "./photoChoices";
import type { DriverForm } from "./useDriverForm";

type PhotoFlow = {
  isProcessing: boolean;
  openSourceSheet(): void;
};

/** Leads from a tap on the avatar to the editor, through the sheets for sources and problems. */
export function usePhotoFlow(
  { driver, form, photo, setPhoto }: DriverForm,
  hasPhoto: boolean,
): PhotoFlow {
  const stores = useStores();
  const openOverlay = useOpenOverlay();
  const requestChoice = useChoiceSheet();
  const openSettings = useOpenSystemSettings("app");
  const [isProcessing, setIsProcessing] = useState(false);

  async function performAction(action: PhotoAction | undefined): Promise<void> {
    if (action === "camera" || action === "gallery") await pickFromSource(action);
    if (action === "adjust") await adjustPhoto();
    if (action === "settings") await openSettings();
    if (action === "remove") setPhoto(null);
  }

  async function pickFromSource(source: PhotoSource): Promise<void> {
    const result = await pickPhoto(stores, source, {
      driverId: driver?.id,
      values: form.getValues(),
    });
    if (result.status === "picked")
      await loadAndEditPhoto(importPhoto(stores.services, result.photo));
    else if (result.status !== "cancelled") await explainProblem(result.status);
  }

  async function adjustPhoto(): Promise<void> {
    if (photo) await editPhoto(photo);
    else if (driver) await loadAndEditPhoto(openStoredPhoto(stores.services, driver));
  }

  async function loadAndEditPhoto(pendingResult: Promise<OpenPhotoResult>): Promise<void> {
    setIsProcessing(true);
    const result = await pendingResult.finally(() => setIsProcessing(false));
    if (result.status === "ready") await editPhoto(result.photo);
    else await explainProblem(result.status);
  }

  async function editPhoto(editablePhoto: EditablePhoto): Promise<void> {
    const editedPhoto = await openOverlay<EditedPhoto>((close) => (
      <PhotoEditor photo={editablePhoto} onClose={close} />
    ));
    if (editedPhoto) setPhoto(editedPhoto);
  }

  async function explainProblem(problem: PhotoProblem): Promise<void> {
    await performAction(await requestChoice(PROBLEM_SHEETS[problem]));
  }

  useInterruptedDriverForm(async ({ driverId, values }) => {
    if (driverId !== driver?.id) return;
    form.reset(values, { keepDefaultValues: true });
    await clearInterruptedDriverForm(stores);
    const pickedPhoto = await stores.services.photoPicker.takePendingPhoto();
    if (pickedPhoto) await loadAndEditPhoto(importPhoto(stores.services, pickedPhoto));
  });

  const sourceSheet = useAsyncAction(
    async () => performAction(await requestChoice(buildSourceSheet(hasPhoto))),
    "The photo could not be loaded. Check your free space, or try another photo.",
  );

  return { isProcessing, openSourceSheet: sourceSheet.run };
}
