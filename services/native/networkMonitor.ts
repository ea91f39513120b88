import { addNetworkStateListener, getIpAddressAsync, getNetworkStateAsync } from "expo-network";

import type { NetworkMonitor } from "../networkMonitor";

export const networkMonitor: NetworkMonitor = {
  isOnline: async () => (await getNetworkStateAsync()).isInternetReachable === true,
  async getWifiAddress() {
    // The network type is no guide: it describes the default network, which may be cellular.
    const address = await getIpAddressAsync();
    const isLinkLocal = address.startsWith("169.254.");
    return address === "0.0.0.0" || isLinkLocal ? null : address;
  },
  subscribe(listener) {
    const subscription = addNetworkStateListener(listener);
    return () => subscription.remove();
  },
};
