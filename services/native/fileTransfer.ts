import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { copyAsync } from "expo-file-system/legacy";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { FileTransfer, OutputFile, SaveOutcome } from "../fileTransfer";
import { hasErrorCode } from "./hasErrorCode";

const READ_CHUNK_BYTES = 256 * 1024;

/** Also removes the previous file, which had to outlive its share sheet for the receiving app. */
function prepareCacheFile(name: string): File {
  const directory = new Directory(Paths.cache, "transfer");
  directory.create({ idempotent: true });
  directory.list().forEach((entry) => entry.delete());
  return new File(directory, name);
}

async function writeCacheFile({ name, writeContent }: OutputFile): Promise<File> {
  const cacheFile = prepareCacheFile(name);
  cacheFile.create();
  const handle = cacheFile.open();
  try {
    await writeContent((text) => handle.writeBytes(new TextEncoder().encode(text)));
  } finally {
    handle.close();
  }
  return cacheFile;
}

async function shareFile(file: OutputFile): Promise<void> {
  const cacheFile = await writeCacheFile(file);
  await shareAsync(cacheFile.uri, { mimeType: file.mimeType });
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, "ERR_PICKER_CANCELLED")) return null;
    throw error;
  }
}

/** A handle on a content URI can close early, so the file is written to the cache and copied. */
async function saveToPickedDirectory(file: OutputFile): Promise<SaveOutcome> {
  const directory = await pickDirectory();
  if (!directory) return "cancelled";

  const cacheFile = await writeCacheFile(file);
  const byteCount = cacheFile.size;
  // A content URI need not contain the file name, so the copy is identified by being new.
  const previousUris = new Set(directory.list().map((entry) => entry.uri));
  await cacheFile.copy(directory);
  cacheFile.delete();
  const newEntries = directory.list().filter((entry) => !previousUris.has(entry.uri));
  if (!newEntries.some((entry) => entry.size === byteCount)) {
    throw new Error(`Incomplete copy: name=${file.name}, expectedByteCount=${byteCount}`);
  }
  return "saved";
}

async function readPickedFile(uri: string, onChunk: (bytes: Uint8Array) => void): Promise<void> {
  const cacheFile = prepareCacheFile("input");
  // File.copy yields an empty file from an Android provider that streams through a pipe.
  await copyAsync({ from: uri, to: cacheFile.uri });
  const handle = cacheFile.open();
  try {
    let bytes = handle.readBytes(READ_CHUNK_BYTES);
    while (bytes.length > 0) {
      onChunk(bytes);
      // Reading is synchronous, so the UI can only draw progress between two chunks.
      await new Promise((resolve) => setTimeout(resolve, 0));
      bytes = handle.readBytes(READ_CHUNK_BYTES);
    }
  } finally {
    handle.close();
    cacheFile.delete();
  }
}

export const fileTransfer: FileTransfer = {
  async saveFile(file) {
    if (Platform.OS === "android") return saveToPickedDirectory(file);
    await shareFile(file);
    return "shared";
  },
  shareFile,
  async pickFile() {
    // Some Android providers classify JSON as octet-stream. Deferring the copy lets the caller
    // refuse a large file first.
    const result = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: false });
    if (result.canceled) return null;
    const [{ uri, size }] = result.assets;
    return { byteCount: size ?? null, readContent: (onChunk) => readPickedFile(uri, onChunk) };
  },
};
