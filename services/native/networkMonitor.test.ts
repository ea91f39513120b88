import { getIpAddressAsync, getNetworkStateAsync } from "expo-network";

import { networkMonitor } from "./networkMonitor";

jest.mock("expo-network", () => ({
  getIpAddressAsync: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test.each([
  ["192.168.1.24", "192.168.1.24"],
  ["0.0.0.0", null],
  ["169.254.3.7", null],
])("the address %s gives the Wi-Fi address %s", async (address, expected) => {
  getIpAddressAsync.mockResolvedValue(address);

  expect(await networkMonitor.getWifiAddress()).toBe(expected);
});

test("a connection without internet access is offline", async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await networkMonitor.isOnline()).toBe(false);
});
