import { formatDataUri } from "@/domain/backup/format";
import { getPhotoFormat } from "@/domain/photo/files";
import type { PhotoStorage } from "@/services/photoStorage";

/** Keeps photo files as object URLs and, if `isPersistent`, also in the browser's Cache Storage. */
export async function createBrowserPhotoStorage(isPersistent: boolean): Promise<PhotoStorage> {
  const cache = isPersistent ? await caches.open("kilopost-photos") : undefined;
  const objectUrls = new Map<string, string>();

  for (const request of (await cache?.keys()) ?? []) {
    const blob = await (await cache?.match(request))?.blob();
    if (blob) objectUrls.set(new URL(request.url).pathname.slice(1), URL.createObjectURL(blob));
  }

  async function copyFile(absoluteUri: string, photoUri: string): Promise<void> {
    const blob = await (await fetch(absoluteUri)).blob();
    await cache?.put(`/${photoUri}`, new Response(blob));
    objectUrls.set(photoUri, URL.createObjectURL(blob));
  }

  return {
    resolveUri: (photoUri) => objectUrls.get(photoUri) ?? null,
    copyFile,
    async readBase64(photoUri) {
      const objectUrl = objectUrls.get(photoUri);
      if (!objectUrl) throw new Error(`No such file: photoUri=${photoUri}`);
      const bytes = new Uint8Array(await (await fetch(objectUrl)).arrayBuffer());
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
    },
    writeBase64: (photoUri, base64) =>
      copyFile(formatDataUri({ format: getPhotoFormat(photoUri), base64 }), photoUri),
    listFiles: async () => [...objectUrls.keys()],
    async removeFile(photoUri) {
      objectUrls.delete(photoUri);
      await cache?.delete(`/${photoUri}`);
    },
    removeTemporaryFile: async (absoluteUri) => URL.revokeObjectURL(absoluteUri),
  };
}
