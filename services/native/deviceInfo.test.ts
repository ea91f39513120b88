import { deviceInfo } from "./deviceInfo";

jest.mock("expo-application", () => ({ nativeApplicationVersion: "1.2.3" }));
jest.mock("expo-device", () => ({
  modelName: "Pixel 8",
  deviceName: "Léa’s phone",
  osVersion: "16",
}));
jest.mock("expo-localization", () => ({ getLocales: () => [{ decimalSeparator: "," }] }));
jest.mock("react-native", () => ({ Platform: { OS: "android" } }));

test("describes the device by its model, not by its owner's name for it", () => {
  expect(deviceInfo).toMatchObject({
    appVersion: "1.2.3",
    deviceModel: "Pixel 8",
    systemVersion: "Android 16",
  });
});

test("uses the decimal separator of the first locale", () => {
  expect(deviceInfo.getDecimalSeparator()).toBe(",");
});
