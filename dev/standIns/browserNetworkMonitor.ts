import { FakeNetworkMonitor } from "@/test/fakes/networkMonitor";

import { options } from "../options";

/** Follows the browser's offline switch. expo-network would call a public address service. */
export const browserNetworkMonitor = new FakeNetworkMonitor();

function updateState(): void {
  browserNetworkMonitor.changeState({
    isOnline: navigator.onLine && options.network !== "offline",
  });
}

updateState();
window.addEventListener("online", updateState);
window.addEventListener("offline", updateState);
