import type { FileTransfer, InputFile, OutputFile, SaveOutcome } from "@/services/fileTransfer";

export function createInputFile(content: string | Uint8Array, chunkBytes = 65_536): InputFile {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  return {
    byteCount: bytes.length,
    async readContent(onChunk) {
      for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
        onChunk(bytes.subarray(offset, offset + chunkBytes));
      }
    },
  };
}

export class FakeFileTransfer implements FileTransfer {
  readonly outputFiles: { name: string; text: string }[] = [];
  saveOutcome: SaveOutcome = "saved";
  pickedFile: InputFile | null = null;

  async saveFile(file: OutputFile): Promise<SaveOutcome> {
    if (this.saveOutcome !== "cancelled") await this.shareFile(file);
    return this.saveOutcome;
  }

  async shareFile({ name, writeContent }: OutputFile): Promise<void> {
    const parts: string[] = [];
    await writeContent((text) => parts.push(text));
    this.outputFiles.push({ name, text: parts.join("") });
  }

  async pickFile(): Promise<InputFile | null> {
    return this.pickedFile;
  }
}
