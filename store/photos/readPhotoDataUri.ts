import { formatDataUri } from "@/domain/backup/format";
import { getPhotoFormat } from "@/domain/photo/files";
import type { Driver } from "@/domain/schemas";
import type { Services } from "@/services";

/** Resolves to null wherever the app shows initials: no photo, or a missing or unreadable file. */
export async function readPhotoDataUri(
  { photoStorage }: Services,
  { photoUri }: Driver,
): Promise<string | null> {
  if (!photoUri) return null;
  try {
    return formatDataUri({
      format: getPhotoFormat(photoUri),
      base64: await photoStorage.readBase64(photoUri),
    });
  } catch {
    return null;
  }
}
