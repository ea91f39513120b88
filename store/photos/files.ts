// The caller of each function must be inside `database.runExclusive`, so that no cleanup runs
// between copying a file and committing the driver that refers to it.

import { buildPhotoUri, getPhotoFormat, getSourcePhotoUri } from "@/domain/photo/files";
import type { Driver } from "@/domain/schemas";
import type { Services } from "@/services";

import type { EditedPhoto } from "./editing";

type PhotoFields = Pick<Driver, "photoUri" | "photoCrop">;

const NO_PHOTO: PhotoFields = { photoUri: null, photoCrop: undefined };

/** Copies `photo` to new files and resolves to the driver fields that refer to them. */
export async function storePhotoFiles(
  { photoStorage, randomGenerator }: Services,
  photo: EditedPhoto | null,
): Promise<PhotoFields> {
  if (!photo) return NO_PHOTO;
  const photoUri = buildPhotoUri(randomGenerator.createUuid(), photo.source.format);
  await photoStorage.copyFile(photo.source.uri, getSourcePhotoUri(photoUri));
  await photoStorage.copyFile(photo.avatarUri, photoUri);
  return { photoUri, photoCrop: photo.crop };
}

/** Copies those photo files of `driver` that exist. */
export async function duplicatePhotoFiles(
  { photoStorage, randomGenerator }: Services,
  driver: Driver,
): Promise<PhotoFields> {
  if (!driver.photoUri) return NO_PHOTO;
  const avatarUri = photoStorage.resolveUri(driver.photoUri);
  const sourceUri = photoStorage.resolveUri(getSourcePhotoUri(driver.photoUri));
  if (!avatarUri) return NO_PHOTO;

  const photoUri = buildPhotoUri(randomGenerator.createUuid(), getPhotoFormat(driver.photoUri));
  if (sourceUri) await photoStorage.copyFile(sourceUri, getSourcePhotoUri(photoUri));
  await photoStorage.copyFile(avatarUri, photoUri);
  return { photoUri, photoCrop: driver.photoCrop };
}

export async function removeUnreferencedPhotoFiles(
  { photoStorage }: Services,
  drivers: Driver[],
): Promise<void> {
  const referencedUris = drivers.flatMap(({ photoUri }) =>
    photoUri ? [photoUri, getSourcePhotoUri(photoUri)] : [],
  );
  for (const photoUri of await photoStorage.listFiles()) {
    if (!referencedUris.includes(photoUri)) await photoStorage.removeFile(photoUri);
  }
}
