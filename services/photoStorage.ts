/** Files in the photo directory. A `photoUri` is relative to the document directory. */
export type PhotoStorage = {
  /** Returns the current absolute URI, or null if the file does not exist. */
  resolveUri(photoUri: string): string | null;
  copyFile(absoluteUri: string, photoUri: string): Promise<void>;
  readBase64(photoUri: string): Promise<string>;
  writeBase64(photoUri: string, base64: string): Promise<void>;
  listFiles(): Promise<string[]>;
  removeFile(photoUri: string): Promise<void>;
  /** Removes a file that the photo picker created. */
  removeTemporaryFile(absoluteUri: string): Promise<void>;
};
