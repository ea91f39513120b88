// Turns a picked or stored photo into an avatar. Nothing here changes stored data.

import { computeCropRectangle, DEFAULT_CROP, type PhotoCrop } from "@/domain/photo/crop";
import {
  chooseImageFormat,
  getPhotoFormat,
  getSourcePhotoUri,
  MAX_PHOTO_FILE_MB,
} from "@/domain/photo/files";
import type { Driver } from "@/domain/schemas";
import type { Services } from "@/services";
import type { ImageFile } from "@/services/imageEditor";
import type { PickedPhoto } from "@/services/photoPicker";

const MAX_SOURCE_SIDE_PX = 2048;
const SOURCE_QUALITY = 0.92;
const AVATAR_SIDE_PX = 512;
const MAX_JPEG_AVATAR_BYTES = 150_000;
const AVATAR_QUALITIES = [0.9, 0.75, 0.5, 0.25];

/** The input of the editor: the uncropped, metadata-free copy and the crop to start from. */
export type EditablePhoto = { source: ImageFile; crop: PhotoCrop };

/** The output of the editor, in temporary files until the driver is saved. */
export type EditedPhoto = EditablePhoto & { avatarUri: string };

export type OpenPhotoResult =
  { status: "ready"; photo: EditablePhoto } | { status: "tooLarge" | "unreadable" };

/** Creates the metadata-free copy of `pickedPhoto`, and removes the picker's file. */
export async function importPhoto(
  { imageEditor, photoStorage }: Services,
  { uri, mimeType, byteCount }: PickedPhoto,
): Promise<OpenPhotoResult> {
  try {
    if (byteCount !== null && byteCount > MAX_PHOTO_FILE_MB * 1e6) return { status: "tooLarge" };
    const encoding = { format: chooseImageFormat(mimeType), quality: SOURCE_QUALITY };
    const source = await imageEditor.downsampleImage(uri, MAX_SOURCE_SIDE_PX, encoding);
    return { status: "ready", photo: { source, crop: DEFAULT_CROP } };
  } catch {
    return { status: "unreadable" };
  } finally {
    await photoStorage.removeTemporaryFile(uri);
  }
}

/** Opens the uncropped copy at the stored crop or, if that copy is unavailable, the avatar. */
export async function openStoredPhoto(
  services: Services,
  { photoUri, photoCrop = DEFAULT_CROP }: Pick<Driver, "photoUri" | "photoCrop">,
): Promise<OpenPhotoResult> {
  if (!photoUri) return { status: "unreadable" };
  const result = await openStoredFile(services, getSourcePhotoUri(photoUri), photoCrop);
  return result.status === "ready" ? result : openStoredFile(services, photoUri, DEFAULT_CROP);
}

async function openStoredFile(
  { imageEditor, photoStorage }: Services,
  photoUri: string,
  crop: PhotoCrop,
): Promise<OpenPhotoResult> {
  const uri = photoStorage.resolveUri(photoUri);
  if (!uri) return { status: "unreadable" };
  try {
    const size = await imageEditor.measureImage(uri);
    return {
      status: "ready",
      photo: { source: { ...size, uri, format: getPhotoFormat(photoUri) }, crop },
    };
  } catch {
    return { status: "unreadable" };
  }
}

/** Renders the avatar at the highest quality that keeps a JPEG within MAX_JPEG_AVATAR_BYTES. */
export async function renderAvatar(
  { imageEditor }: Services,
  { source, crop }: EditablePhoto,
): Promise<EditedPhoto> {
  const { format } = source;
  const transform = {
    isFlipped: crop.isFlipped,
    rotationDegrees: crop.quarterTurns * 90,
    cropRectangle: computeCropRectangle(crop, source),
    outputSidePx: AVATAR_SIDE_PX,
  };
  for (const quality of AVATAR_QUALITIES) {
    const avatar = await imageEditor.transformImage(source.uri, transform, { format, quality });
    if (format === "png" || avatar.byteCount <= MAX_JPEG_AVATAR_BYTES) {
      return { source, crop, avatarUri: avatar.uri };
    }
  }
  throw new Error(`Avatar too large at every quality: maxByteCount=${MAX_JPEG_AVATAR_BYTES}`);
}
