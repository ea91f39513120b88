import type { PhotoStorage } from "@/services/photoStorage";

export class FakePhotoStorage implements PhotoStorage {
  /** Base64 contents by `photoUri`. */
  readonly files = new Map<string, string>();
  /** Base64 contents by absolute URI. */
  readonly temporaryFiles = new Map<string, string>();
  documentDirectory = "file:///documents/";
  /** The number of file writes that succeed. Later ones reject. */
  remainingWriteCount = Infinity;
  private temporaryFileCount = 0;

  resolveUri(photoUri: string): string | null {
    return this.files.has(photoUri) ? this.documentDirectory + photoUri : null;
  }

  async copyFile(absoluteUri: string, photoUri: string): Promise<void> {
    await this.writeBase64(photoUri, this.readAbsoluteUri(absoluteUri));
  }

  async readBase64(photoUri: string): Promise<string> {
    return this.readAbsoluteUri(this.documentDirectory + photoUri);
  }

  async writeBase64(photoUri: string, base64: string): Promise<void> {
    if (this.remainingWriteCount <= 0) throw new Error(`Injected write failure: uri=${photoUri}`);
    this.remainingWriteCount -= 1;
    this.files.set(photoUri, base64);
  }

  async listFiles(): Promise<string[]> {
    return [...this.files.keys()];
  }

  async removeFile(photoUri: string): Promise<void> {
    this.files.delete(photoUri);
  }

  async removeTemporaryFile(absoluteUri: string): Promise<void> {
    this.temporaryFiles.delete(absoluteUri);
  }

  createTemporaryFile(text: string): string {
    this.temporaryFileCount += 1;
    const uri = `file:///cache/${this.temporaryFileCount}`;
    this.temporaryFiles.set(uri, btoa(text));
    return uri;
  }

  readAbsoluteUri(uri: string): string {
    const base64 =
      this.temporaryFiles.get(uri) ?? this.files.get(uri.replace(this.documentDirectory, ""));
    if (base64 === undefined) throw new Error(`No such file: uri=${uri}`);
    return base64;
  }
}
