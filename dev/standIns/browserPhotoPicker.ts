import type { PhotoPicker } from "@/services/photoPicker";

import { options } from "../options";
import { chooseFile } from "./chooseFile";

const CAMERA_FAULTS = {
  denied: "cameraDenied",
  blocked: "cameraBlocked",
  none: "noCamera",
} as const;

/** A file chooser stands in for both the camera and the gallery. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === "camera" && options.camera) return { status: CAMERA_FAULTS[options.camera] };
    const file = await chooseFile("image/*");
    if (!file) return { status: "cancelled" };
    return {
      status: "picked",
      photo: { uri: URL.createObjectURL(file), mimeType: file.type, byteCount: file.size },
    };
  },
  takePendingPhoto: async () => null,
};
