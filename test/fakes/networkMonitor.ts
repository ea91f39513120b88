import type { NetworkMonitor } from "@/services/networkMonitor";

type NetworkState = { isOnline: boolean; wifiAddress: string | null };

export class FakeNetworkMonitor implements NetworkMonitor {
  private state: NetworkState = { isOnline: true, wifiAddress: "192.168.1.24" };
  private readonly listeners = new Set<() => void>();

  async isOnline(): Promise<boolean> {
    return this.state.isOnline;
  }

  async getWifiAddress(): Promise<string | null> {
    return this.state.wifiAddress;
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
