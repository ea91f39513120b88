import type { ImageSize } from "@/domain/photo/crop";
import type { ImageEditor, ImageEncoding, ImageFile, ImageTransform } from "@/services/imageEditor";

import type { FakePhotoStorage } from "./photoStorage";

/** An image file is the JSON of its size. Any other content fails to decode. */
export class FakeImageEditor implements ImageEditor {
  /** The size of a transformed image is proportional to its quality. */
  byteCountAtFullQuality = 100_000;
  isTransformFailing = false;
  lastTransform?: ImageTransform & ImageEncoding;

  constructor(private readonly photoStorage: FakePhotoStorage) {}

  async downsampleImage(
    uri: string,
    maxSidePx: number,
    { format }: ImageEncoding,
  ): Promise<ImageFile> {
    const { width, height } = await this.measureImage(uri);
    const ratio = Math.min(1, maxSidePx / Math.max(width, height));
    const size = { width: Math.round(width * ratio), height: Math.round(height * ratio) };
    return { ...size, format, uri: this.photoStorage.createTemporaryFile(JSON.stringify(size)) };
  }

  async transformImage(
    uri: string,
    transform: ImageTransform,
    encoding: ImageEncoding,
  ): ReturnType<ImageEditor["transformImage"]> {
    if (this.isTransformFailing) throw new Error(`Injected transform failure: uri=${uri}`);
    this.lastTransform = { ...transform, ...encoding };
    const size = { width: transform.outputSidePx, height: transform.outputSidePx };
    return {
      uri: this.photoStorage.createTemporaryFile(JSON.stringify(size)),
      byteCount: this.byteCountAtFullQuality * encoding.quality,
    };
  }

  async measureImage(uri: string): Promise<ImageSize> {
    return JSON.parse(atob(this.photoStorage.readAbsoluteUri(uri)));
  }
}
