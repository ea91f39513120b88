export type OutputFile = {
  name: string;
  mimeType: string;
  /** Produces the content in parts, so that it never has to be in memory at once. */
  writeContent(appendText: (text: string) => void): Promise<void>;
};

export type InputFile = {
  /** Null if the file's provider does not report a size. */
  byteCount: number | null;
  /** Passes the content in parts. An exception from `onChunk` ends the reading. */
  readContent(onChunk: (bytes: Uint8Array) => void): Promise<void>;
};

/** A cancelled share sheet is indistinguishable from a completed one, so both are "shared". */
export type SaveOutcome = "saved" | "shared" | "cancelled";

export type FileTransfer = {
  /** Writes to a directory that the user picks on Android, and opens the share sheet on iOS. */
  saveFile(file: OutputFile): Promise<SaveOutcome>;
  shareFile(file: OutputFile): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<InputFile | null>;
};
