import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import type { NetworkMonitor } from "../networkMonitor";

export const networkMonitor: NetworkMonitor = {
  isOnline: async () => (await getNetworkStateAsync()).isInternetReachable === true,
  subscribe(listener) {
    const subscription = addNetworkStateListener(listener);
    return () => subscription.remove();
  },
};
