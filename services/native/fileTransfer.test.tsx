import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { Directory, File, mockFiles } from "@/test/setup/fileSystemMock";

import { fileTransfer } from "./fileTransfer";

jest.mock("expo-file-system", () => jest.requireActual("@/test/setup/fileSystemMock"));
jest.mock("expo-file-system/legacy", () => jest.requireActual("@/test/setup/fileSystemMock"));
jest.mock("expo-document-picker");
jest.mock("expo-sharing");

const OUTPUT_FILE = {
  name: "backup.json",
  mimeType: "application/json",
  writeContent: async (appendText) => ["Lé", "a"].forEach((part) => appendText(part)),
};

beforeEach(() => {
  jest.useRealTimers();
  mockFiles.clear();
});

afterEach(() => jest.restoreAllMocks());

describe("saving on Android", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
    Directory.pickDirectoryAsync.mockResolvedValue(new Directory("content://tree"));
  });

  test("leaves only a complete file in the picked directory", async () => {
    await fileTransfer.saveFile(OUTPUT_FILE);

    expect([...mockFiles]).toEqual([["content://tree/backup.json", Buffer.from("Léa")]]);
  });

  test("treats the picker's rejection as a cancellation", async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(
      Object.assign(new Error(), { code: "ERR_PICKER_CANCELLED" }),
    );

    expect(await fileTransfer.saveFile(OUTPUT_FILE)).toBe("cancelled");
  });

  test("rejects a copy that is shorter than the original", async () => {
    jest
      .spyOn(File.prototype, "copy")
      .mockImplementation(async () =>
        mockFiles.set("content://tree/backup.json", Buffer.from("L")),
      );

    await expect(fileTransfer.saveFile(OUTPUT_FILE)).rejects.toThrow("Incomplete copy");
  });
});

test("saving on iOS opens the share sheet and reports only that", async () => {
  jest.replaceProperty(Platform, "OS", "ios");

  expect(await fileTransfer.saveFile(OUTPUT_FILE)).toBe("shared");
  expect(shareAsync).toHaveBeenCalledWith("file:///cache/transfer/backup.json", {
    mimeType: "application/json",
  });
});

test("offers files of every type, without copying them first", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true });

  await fileTransfer.pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: "*/*", copyToCacheDirectory: false });
});

test("reads a picked file in chunks", async () => {
  mockFiles.set("content://picked", Buffer.alloc(300_000));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "content://picked" }] });
  const chunkLengths = [];

  await (await fileTransfer.pickFile()).readContent((bytes) => chunkLengths.push(bytes.length));

  expect(chunkLengths).toEqual([262_144, 37_856]);
});
