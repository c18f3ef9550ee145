import type { FakeEnvironment } from "@/dev/fakes/environment";
import { createDevNetworkMonitor } from "@/dev/network/dev-network-monitor";
import type { NetworkMonitor } from "@/services/device/network-monitor";

/** Follows the browser's offline mode as well as the dev menu. */
export function createPreviewNetworkMonitor({ simulation }: FakeEnvironment): NetworkMonitor {
  // navigator.onLine is false on a computer without a network, which still reaches the dev server.
  let isConnected = true;
  window.addEventListener("offline", () => (isConnected = false));
  window.addEventListener("online", () => (isConnected = true));

  const browserMonitor: NetworkMonitor = {
    checkConnection: async () => isConnected,
    subscribeToReconnect(listener) {
      const handleOnline = (): void => listener();
      window.addEventListener("online", handleOnline);
      return () => window.removeEventListener("online", handleOnline);
    },
  };
  return createDevNetworkMonitor(browserMonitor, simulation);
}
