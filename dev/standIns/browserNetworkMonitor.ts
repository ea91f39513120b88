import { FakeNetworkMonitor } from "@/test/fakes/networkMonitor";

import { options } from "../options";

/** Follows the browser's offline switch. expo-network would call a public address service. */
export const browserNetworkMonitor = new FakeNetworkMonitor();

function updateState(): void {
  const isOnline = navigator.onLine && options.network !== "offline";
  browserNetworkMonitor.changeState({ isOnline, wifiAddress: isOnline ? "192.168.1.24" : null });
}

updateState();
window.addEventListener("online", updateState);
window.addEventListener("offline", updateState);
