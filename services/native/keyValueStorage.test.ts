import AsyncStorage from "@react-native-async-storage/async-storage";

import { keyValueStorage } from "./keyValueStorage";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

beforeEach(() => jest.clearAllMocks());

test("reads back a written value", async () => {
  await keyValueStorage.setItem("key", "value");

  expect(await keyValueStorage.getItem("key")).toBe("value");
});

test("no longer lists a removed key", async () => {
  await keyValueStorage.setItem("key", "value");

  await keyValueStorage.removeItems(["key"]);

  expect(await keyValueStorage.getAllKeys()).toEqual([]);
});

test("does not pass an empty key list to the library", async () => {
  await keyValueStorage.removeItems([]);

  expect(AsyncStorage.multiRemove).not.toHaveBeenCalled();
});
