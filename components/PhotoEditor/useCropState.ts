import { useState } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

import { clampCrop, type PhotoCrop } from "@/domain/photo/crop";
import type { EditablePhoto } from "@/store/photos/editing";

export type CropState = EditablePhoto & {
  /** The crop that is drawn. It follows each frame of a gesture and otherwise equals `crop`. */
  liveCrop: SharedValue<PhotoCrop>;
  setCrop(crop: PhotoCrop): void;
};

export function useCropState({ source, crop: initialCrop }: EditablePhoto): CropState {
  const [crop, setCommittedCrop] = useState(initialCrop);
  const liveCrop = useSharedValue(initialCrop);

  function setCrop(requestedCrop: PhotoCrop): void {
    const clampedCrop = clampCrop(requestedCrop, source);
    liveCrop.set(clampedCrop);
    setCommittedCrop(clampedCrop);
  }

  return { source, crop, liveCrop, setCrop };
}
