// Functions marked "worklet" also run on the UI thread, where the editor draws each gesture frame.

import { z } from "zod";

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 5;

/** The image is flipped horizontally, rotated clockwise, scaled and then translated. */
export const photoCropSchema = z.object({
  isFlipped: z.boolean(),
  quarterTurns: z.int().min(0).max(3),
  /** At 1, the shorter side of the image equals the diameter of the crop circle. */
  zoom: z.number().min(MIN_ZOOM).max(MAX_ZOOM),
  /** The position of the image centre relative to the circle centre, in circle diameters. */
  offsetX: z.number(),
  offsetY: z.number(),
});

export type PhotoCrop = z.infer<typeof photoCropSchema>;
export type ImageSize = { width: number; height: number };
export type CropRectangle = ImageSize & { originX: number; originY: number };

export const DEFAULT_CROP: PhotoCrop = {
  isFlipped: false,
  quarterTurns: 0,
  zoom: MIN_ZOOM,
  offsetX: 0,
  offsetY: 0,
};

function clampValue(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

export function getRotatedSize({ width, height }: ImageSize, quarterTurns: number): ImageSize {
  "worklet";
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Limits the zoom and the offsets so that the image covers the whole circle. */
export function clampCrop(crop: PhotoCrop, imageSize: ImageSize): PhotoCrop {
  "worklet";
  const { width, height } = getRotatedSize(imageSize, crop.quarterTurns);
  const zoom = clampValue(crop.zoom, MIN_ZOOM, MAX_ZOOM);
  const diameterPx = Math.min(width, height) / zoom;
  const maxOffsetX = (width / diameterPx - 1) / 2;
  const maxOffsetY = (height / diameterPx - 1) / 2;
  return {
    ...crop,
    zoom,
    offsetX: clampValue(crop.offsetX, -maxOffsetX, maxOffsetX),
    offsetY: clampValue(crop.offsetY, -maxOffsetY, maxOffsetY),
  };
}

/** Sets the zoom, keeping the same pixel at the centre of the circle. */
export function zoomCrop(crop: PhotoCrop, requestedZoom: number): PhotoCrop {
  const zoom = clampValue(requestedZoom, MIN_ZOOM, MAX_ZOOM);
  const ratio = zoom / crop.zoom;
  return { ...crop, zoom, offsetX: crop.offsetX * ratio, offsetY: crop.offsetY * ratio };
}

export function panCrop(crop: PhotoCrop, deltaX: number, deltaY: number): PhotoCrop {
  return { ...crop, offsetX: crop.offsetX + deltaX, offsetY: crop.offsetY + deltaY };
}

/** Rotates the content of the circle clockwise by 90 degrees. */
export function rotateCrop(crop: PhotoCrop): PhotoCrop {
  const quarterTurns = (crop.quarterTurns + 1) % 4;
  return { ...crop, quarterTurns, offsetX: -crop.offsetY, offsetY: crop.offsetX };
}

/** Mirrors the content of the circle left to right, which reverses the direction of a rotation. */
export function flipCrop(crop: PhotoCrop): PhotoCrop {
  const quarterTurns = (4 - crop.quarterTurns) % 4;
  return { ...crop, isFlipped: !crop.isFlipped, quarterTurns, offsetX: -crop.offsetX };
}

/**
 * Returns the square around the circle, in integer pixels of the flipped and rotated image.
 * A rectangle that exceeds the image throws on Android and is clipped on iOS.
 */
export function computeCropRectangle(crop: PhotoCrop, imageSize: ImageSize): CropRectangle {
  const { width, height } = getRotatedSize(imageSize, crop.quarterTurns);
  const { zoom, offsetX, offsetY } = clampCrop(crop, imageSize);
  const diameterPx = Math.min(width, height) / zoom;
  const sidePx = Math.max(1, Math.round(diameterPx));
  const computeOrigin = (lengthPx: number, offset: number): number =>
    clampValue(Math.round((lengthPx - sidePx) / 2 - offset * diameterPx), 0, lengthPx - sidePx);
  return {
    originX: computeOrigin(width, offsetX),
    originY: computeOrigin(height, offsetY),
    width: sidePx,
    height: sidePx,
  };
}
