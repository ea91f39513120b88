import * as ImagePicker from "expo-image-picker";

import type { PhotoPicker, PhotoPickResult, PickedPhoto } from "../photoPicker";
import { hasErrorCode } from "./hasErrorCode";

// A quality below 1 makes Android decode the photo at full resolution.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ["images"], quality: 1 };

function convertAsset({ uri, mimeType, fileSize }: ImagePicker.ImagePickerAsset): PickedPhoto {
  return { uri, mimeType: mimeType ?? null, byteCount: fileSize ?? null };
}

function convertResult(result: ImagePicker.ImagePickerResult): PhotoPickResult {
  if (result.canceled) return { status: "cancelled" };
  return { status: "picked", photo: convertAsset(result.assets[0]) };
}

async function capturePhoto(): Promise<PhotoPickResult> {
  const { granted, canAskAgain } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: canAskAgain ? "cameraDenied" : "cameraBlocked" };
  try {
    const cameraType = ImagePicker.CameraType.front;
    return convertResult(await ImagePicker.launchCameraAsync({ ...PICKER_OPTIONS, cameraType }));
  } catch (error) {
    if (hasErrorCode(error, "ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT")) return { status: "noCamera" };
    // Android 7 to 9 also ask for the storage permission.
    if (hasErrorCode(error, "ERR_USER_REJECTED_PERMISSIONS")) return { status: "cameraDenied" };
    throw error;
  }
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === "camera") return capturePhoto();
    return convertResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
  },
  async takePendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result && result.assets ? convertAsset(result.assets[0]) : null;
  },
};
