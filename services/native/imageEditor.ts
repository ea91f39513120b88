import { Image } from "expo-image";
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageResult,
  SaveFormat,
} from "expo-image-manipulator";

import type { ImageEditor, ImageEncoding } from "../imageEditor";

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** Encodes the result of `context` to a cache file and frees the native bitmaps. */
async function saveImage(
  context: ImageManipulatorContext,
  { format, quality }: ImageEncoding,
  options: { base64: boolean },
): Promise<ImageResult> {
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ ...options, format: SAVE_FORMATS[format], compress: quality });
  } finally {
    image.release();
    context.release();
  }
}

export const imageEditor: ImageEditor = {
  async downsampleImage(uri, maxSidePx, encoding) {
    // The manipulator decodes a URI at full resolution, which takes 800 MB at 200 MP.
    const image = await Image.loadAsync(uri, { maxWidth: maxSidePx, maxHeight: maxSidePx });
    try {
      const context = ImageManipulator.manipulate(image);
      // The size limit is a hint that not every decoder follows.
      if (Math.max(image.width, image.height) > maxSidePx) {
        context.resize(image.width > image.height ? { width: maxSidePx } : { height: maxSidePx });
      }
      const result = await saveImage(context, encoding, { base64: false });
      return {
        uri: result.uri,
        width: result.width,
        height: result.height,
        format: encoding.format,
      };
    } finally {
      image.release();
      // On iOS, loadAsync copies the original file, with its metadata, into the disk cache.
      await Image.clearDiskCache();
    }
  },

  async transformImage(uri, transform, encoding) {
    const { isFlipped, rotationDegrees, cropRectangle, outputSidePx } = transform;
    const context = ImageManipulator.manipulate(uri);
    if (isFlipped) context.flip("horizontal");
    if (rotationDegrees !== 0) context.rotate(rotationDegrees);
    context.crop(cropRectangle);
    context.resize({ width: outputSidePx, height: outputSidePx });
    const result = await saveImage(context, encoding, { base64: true });
    return { uri: result.uri, byteCount: Math.ceil((result.base64?.length ?? 0) * 0.75) };
  },

  async measureImage(uri) {
    const context = ImageManipulator.manipulate(uri);
    const image = await context.renderAsync();
    const { width, height } = image;
    image.release();
    context.release();
    return { width, height };
  },
};
