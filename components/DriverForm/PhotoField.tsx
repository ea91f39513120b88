import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";

import { useStores } from "@/context/StoresContext";
import { findUnusedAvatarColorIndex } from "@/domain/drivers";

import { AvatarButton } from "./AvatarButton";
import type { DriverForm } from "./useDriverForm";
import { usePhotoFlow } from "./usePhotoFlow";

type PhotoFieldProps = { driverForm: DriverForm; isCompact?: boolean };

export function PhotoField({ driverForm, isCompact }: PhotoFieldProps): ReactElement {
  const { driver, form, photo } = driverForm;
  const { tripLog } = useStores();
  const name = useWatch({ control: form.control, name: "name" });
  const [avatarColorIndex] = useState(
    () => driver?.avatarColorIndex ?? findUnusedAvatarColorIndex(tripLog.getState().drivers),
  );
  const photoUri = photo === undefined && driver ? driver.photoUri : null;
  const hasPhoto = Boolean(photo ?? photoUri);
  const { isProcessing, openSourceSheet } = usePhotoFlow(driverForm, hasPhoto);

  return (
    <AvatarButton
      driver={{ name, avatarColorIndex, photoUri, unsavedPhotoUri: photo?.avatarUri }}
      hasPhoto={hasPhoto}
      isCompact={isCompact}
      isBusy={isProcessing}
      onPress={openSourceSheet}
    />
  );
}
