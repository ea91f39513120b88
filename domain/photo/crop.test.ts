import * as fc from "fast-check";

import {
  computeCropRectangle,
  DEFAULT_CROP,
  flipCrop,
  getRotatedSize,
  rotateCrop,
  zoomCrop,
} from "./crop";

const LANDSCAPE = { width: 400, height: 200 };
/** Shows the 100 px square in the top left corner of LANDSCAPE. */
const TOP_LEFT_CROP = { ...DEFAULT_CROP, zoom: 2, offsetX: 1.5, offsetY: 0.5 };

const lengthArbitrary = fc.integer({ min: 1, max: 2048 });
const offsetArbitrary = fc.double({ min: -50, max: 50, noNaN: true });
const sizeArbitrary = fc.record({ width: lengthArbitrary, height: lengthArbitrary });
const cropArbitrary = fc.record({
  isFlipped: fc.boolean(),
  quarterTurns: fc.nat(3),
  zoom: fc.double({ min: 0.1, max: 20, noNaN: true }),
  offsetX: offsetArbitrary,
  offsetY: offsetArbitrary,
});

test("the crop rectangle is always an integer square inside the image", () => {
  const property = fc.property(cropArbitrary, sizeArbitrary, (crop, size) => {
    const { originX, originY, width, height } = computeCropRectangle(crop, size);
    const bounds = getRotatedSize(size, crop.quarterTurns);

    expect([originX, originY, width].every(Number.isInteger)).toBe(true);
    expect(height).toBe(width);
    expect(Math.min(originX, originY, width - 1)).toBeGreaterThanOrEqual(0);
    expect(originX + width).toBeLessThanOrEqual(bounds.width);
    expect(originY + height).toBeLessThanOrEqual(bounds.height);
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test.each([
  ["the default crop is the centred square", DEFAULT_CROP, [100, 0, 200]],
  ["an offset moves the rectangle the other way", TOP_LEFT_CROP, [0, 0, 100]],
  ["zooming keeps the centre", zoomCrop(TOP_LEFT_CROP, 4), [25, 25, 50]],
  ["rotating keeps the framed pixels", rotateCrop(TOP_LEFT_CROP), [100, 0, 100]],
  ["flipping keeps the framed pixels", flipCrop(TOP_LEFT_CROP), [300, 0, 100]],
  [
    "flipping after rotating keeps the framed pixels",
    flipCrop(rotateCrop(TOP_LEFT_CROP)),
    [0, 0, 100],
  ],
])("%s", (_, crop, [originX, originY, width]) => {
  expect(computeCropRectangle(crop, LANDSCAPE)).toMatchObject({ originX, originY, width });
});
