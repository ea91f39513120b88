import { Directory, File, Paths } from "expo-file-system";

import { PHOTO_DIRECTORY } from "@/domain/photo/files";

import type { PhotoStorage } from "../photoStorage";

function getFile(photoUri: string): File {
  return new File(Paths.document, photoUri);
}

function ensurePhotoDirectory(): Directory {
  const directory = new Directory(Paths.document, PHOTO_DIRECTORY);
  directory.create({ idempotent: true });
  return directory;
}

export const photoStorage: PhotoStorage = {
  resolveUri(photoUri) {
    const file = getFile(photoUri);
    return file.exists ? file.uri : null;
  },
  async copyFile(absoluteUri, photoUri) {
    ensurePhotoDirectory();
    await new File(absoluteUri).copy(getFile(photoUri));
  },
  readBase64: (photoUri) => getFile(photoUri).base64(),
  async writeBase64(photoUri, base64) {
    ensurePhotoDirectory();
    getFile(photoUri).write(base64, { encoding: "base64" });
  },
  async listFiles() {
    const entries = ensurePhotoDirectory().list();
    return entries.map((entry) => `${PHOTO_DIRECTORY}/${entry.name}`);
  },
  async removeFile(photoUri) {
    getFile(photoUri).delete();
  },
  async removeTemporaryFile(absoluteUri) {
    // A URI outside the app's cache would be the user's original.
    if (absoluteUri.startsWith(Paths.cache.uri)) new File(absoluteUri).delete();
  },
};
