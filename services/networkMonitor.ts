export type NetworkMonitor = {
  isOnline(): Promise<boolean>;
  /** Calls `listener` after each network change. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
};
