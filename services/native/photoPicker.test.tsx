import * as ImagePicker from "expo-image-picker";

import { photoPicker } from "./photoPicker";

jest.mock("expo-image-picker");

const RESULT = {
  canceled: false,
  assets: [{ uri: "file:///cache/a.heic", mimeType: "image/heic", fileSize: 5 }],
};
const EXPECTED_PHOTO = { uri: "file:///cache/a.heic", mimeType: "image/heic", byteCount: 5 };

beforeEach(() => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(RESULT);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(RESULT);
});

test("opens the front camera without compression", async () => {
  await photoPicker.pickPhoto("camera");

  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith({
    mediaTypes: ["images"],
    quality: 1,
    cameraType: "front",
  });
});

test("picks from the gallery without a permission request", async () => {
  expect(await photoPicker.pickPhoto("gallery")).toEqual({
    status: "picked",
    photo: EXPECTED_PHOTO,
  });
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [true, "cameraDenied"],
  [false, "cameraBlocked"],
])("a denial with canAskAgain %s is %s", async (canAskAgain, status) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  expect(await photoPicker.pickPhoto("camera")).toEqual({ status });
});

test.each([
  ["ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT", "noCamera"],
  ["ERR_USER_REJECTED_PERMISSIONS", "cameraDenied"],
])("the error %s is %s", async (code, status) => {
  ImagePicker.launchCameraAsync.mockRejectedValue(Object.assign(new Error(), { code }));

  expect(await photoPicker.pickPhoto("camera")).toEqual({ status });
});

test.each([
  [RESULT, EXPECTED_PHOTO],
  [{ canceled: true, assets: null }, null],
  [{ code: "ERR", message: "failed" }, null],
  [null, null],
])("the pending result %j is the photo %j", async (result, expected) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await photoPicker.takePendingPhoto()).toEqual(expected);
});
