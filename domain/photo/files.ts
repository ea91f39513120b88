export type ImageFormat = "jpeg" | "png";

export const PHOTO_DIRECTORY = "photos";
export const MAX_PHOTO_FILE_MB = 100;

const OPAQUE_MIME_TYPES = ["image/jpeg", "image/heic", "image/heif"];

/** JPEG output has no background fill, so any type that may be transparent becomes PNG. */
export function chooseImageFormat(mimeType: string | null): ImageFormat {
  return mimeType !== null && OPAQUE_MIME_TYPES.includes(mimeType) ? "jpeg" : "png";
}

/** `fileId` must be new for every photo, because expo-image caches by URI. */
export function buildPhotoUri(fileId: string, format: ImageFormat): string {
  return `${PHOTO_DIRECTORY}/${fileId}.${format}`;
}

export function getPhotoFormat(photoUri: string): ImageFormat {
  return photoUri.endsWith(".png") ? "png" : "jpeg";
}

/** Returns the name of the uncropped copy that belongs to the avatar `photoUri`. */
export function getSourcePhotoUri(photoUri: string): string {
  return photoUri.replace(/\.(\w+)$/, ".source.$1");
}
