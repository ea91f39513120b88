import type { CropRectangle, ImageSize } from "@/domain/photo/crop";
import type { ImageFormat } from "@/domain/photo/files";

export type ImageEncoding = {
  format: ImageFormat;
  /** From 0 to 1. PNG ignores it. */
  quality: number;
};

export type ImageFile = ImageSize & { uri: string; format: ImageFormat };

/** The steps are applied in the order of the properties. */
export type ImageTransform = {
  isFlipped: boolean;
  rotationDegrees: number;
  cropRectangle: CropRectangle;
  outputSidePx: number;
};

/** Each output is a new temporary file, upright and without metadata. */
export type ImageEditor = {
  /** Never decodes the image at more than `maxSidePx`, and never enlarges it. */
  downsampleImage(uri: string, maxSidePx: number, encoding: ImageEncoding): Promise<ImageFile>;
  transformImage(
    uri: string,
    transform: ImageTransform,
    encoding: ImageEncoding,
  ): Promise<{ uri: string; byteCount: number }>;
  measureImage(uri: string): Promise<ImageSize>;
};
