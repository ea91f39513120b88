import { closeSync, createReadStream, openSync, statSync, writeFileSync } from "node:fs";

import type { InputFile, OutputFile } from "@/services/fileTransfer";

export function openInputFile(path: string): InputFile {
  return {
    byteCount: statSync(path).size,
    async readContent(onChunk) {
      for await (const chunk of createReadStream(path)) onChunk(chunk);
    },
  };
}

export async function writeOutputFile(path: string, file: OutputFile): Promise<void> {
  const descriptor = openSync(path, "w");
  try {
    await file.writeContent((text) => writeFileSync(descriptor, text));
  } finally {
    closeSync(descriptor);
  }
}
