export type NetworkMonitor = {
  isOnline(): Promise<boolean>;
  /** Resolves to the IPv4 address on Wi-Fi, with or without internet access, or to null. */
  getWifiAddress(): Promise<string | null>;
  /** Calls `listener` after each network change. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
};
