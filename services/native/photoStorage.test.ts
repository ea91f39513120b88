import { mockFiles } from "@/test/setup/fileSystemMock";

import { photoStorage } from "./photoStorage";

jest.mock("expo-file-system", () => jest.requireActual("@/test/setup/fileSystemMock"));

beforeEach(() => mockFiles.clear());

test("resolves a copied file inside the document directory", async () => {
  await photoStorage.copyFile("file:///cache/a.jpg", "photos/a.jpeg");

  expect(photoStorage.resolveUri("photos/a.jpeg")).toBe("file:///documents/photos/a.jpeg");
});

test("resolves a missing file to null", () => {
  expect(photoStorage.resolveUri("photos/a.jpeg")).toBeNull();
});

test("writes base64 content as bytes", async () => {
  await photoStorage.writeBase64("photos/a.jpeg", "/9j/");

  expect(mockFiles.get("file:///documents/photos/a.jpeg")).toEqual(Buffer.from([0xff, 0xd8, 0xff]));
});

test("lists files by their relative URI", async () => {
  mockFiles.set("file:///documents/photos/a.jpeg", Buffer.from("a"));

  expect(await photoStorage.listFiles()).toEqual(["photos/a.jpeg"]);
});

test.each([
  ["file:///cache/ImagePicker/a.jpg", false],
  ["content://media/a.jpg", true],
])("after removing the temporary file %s, it exists: %s", async (uri, expected) => {
  mockFiles.set(uri, Buffer.from("a"));

  await photoStorage.removeTemporaryFile(uri);

  expect(mockFiles.has(uri)).toBe(expected);
});
