import type { NetworkMonitor } from "@/services/networkMonitor";

type NetworkState = { isOnline: boolean };

export class FakeNetworkMonitor implements NetworkMonitor {
  private state: NetworkState = { isOnline: true };
  private readonly listeners = new Set<() => void>();

  async isOnline(): Promise<boolean> {
    return this.state.isOnline;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  changeState(change: Partial<NetworkState>): void {
    this.state = { ...this.state, ...change };
    this.listeners.forEach((listener) => listener());
  }
}
