import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";

import { imageEditor } from "./imageEditor";

jest.mock("expo-image", () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

const ENCODING = { format: "jpeg", quality: 0.9 };
const decodedImage = { width: 2048, height: 1536, release: jest.fn() };
const recordStep = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  Image.loadAsync.mockResolvedValue(decodedImage);
  const saveAsync = async () => ({ uri: "file:///cache/out.jpg", base64: "AAAAAAAA" });
  ImageManipulator.manipulate.mockReturnValue({
    flip: (direction) => recordStep("flip", direction),
    rotate: (degrees) => recordStep("rotate", degrees),
    crop: (rectangle) => recordStep("crop", rectangle),
    resize: (size) => recordStep("resize", size),
    renderAsync: async () => ({ saveAsync, release: jest.fn() }),
    release: jest.fn(),
  });
});

test("manipulates the downsampled image instead of the original file", async () => {
  await imageEditor.downsampleImage("file:///cache/a.heic", 2048, ENCODING);

  expect(Image.loadAsync).toHaveBeenCalledWith("file:///cache/a.heic", {
    maxWidth: 2048,
    maxHeight: 2048,
  });
  expect(ImageManipulator.manipulate.mock.calls).toEqual([[decodedImage]]);
});

test("clears the cached copy of the original file", async () => {
  await imageEditor.downsampleImage("file:///cache/a.heic", 2048, ENCODING);

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

test("flips, rotates, crops and resizes in that order", async () => {
  const cropRectangle = { originX: 1, originY: 2, width: 3, height: 3 };

  await imageEditor.transformImage(
    "file:///a.jpg",
    { isFlipped: true, rotationDegrees: 90, cropRectangle, outputSidePx: 512 },
    ENCODING,
  );

  expect(recordStep.mock.calls).toEqual([
    ["flip", "horizontal"],
    ["rotate", 90],
    ["crop", cropRectangle],
    ["resize", { width: 512, height: 512 }],
  ]);
});
