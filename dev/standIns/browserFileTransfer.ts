import type { FileTransfer, OutputFile } from "@/services/fileTransfer";

import { chooseFile } from "./chooseFile";

const READ_CHUNK_BYTES = 1024 * 1024;

async function downloadFile({ name, writeContent }: OutputFile): Promise<void> {
  const parts: string[] = [];
  await writeContent((text) => parts.push(text));
  const href = URL.createObjectURL(new Blob(parts));
  Object.assign(document.createElement("a"), { href, download: name }).click();
}

/** Downloads stand in for saving and sharing, and an upload for the document picker. */
export const browserFileTransfer: FileTransfer = {
  async saveFile(file) {
    await downloadFile(file);
    return "saved";
  },
  shareFile: downloadFile,
  async pickFile() {
    const file = await chooseFile("*/*");
    if (!file) return null;
    return {
      byteCount: file.size,
      async readContent(onChunk) {
        for (let offset = 0; offset < file.size; offset += READ_CHUNK_BYTES) {
          onChunk(
            new Uint8Array(await file.slice(offset, offset + READ_CHUNK_BYTES).arrayBuffer()),
          );
        }
      },
    };
  },
};
