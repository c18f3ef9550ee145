import type { Simulation } from "@/dev/fakes/environment";
import { createFakeNetworkMonitor } from "@/dev/fakes/network-monitor";
import type { NetworkMonitor } from "@/services/device/network-monitor";

/** Reports a connection only while both realMonitor and the dev menu have one. */
export function createDevNetworkMonitor(
  realMonitor: NetworkMonitor,
  simulation: Simulation,
): NetworkMonitor {
  const simulatedMonitor = createFakeNetworkMonitor({ simulation });
  return {
    checkConnection: async () =>
      (await simulatedMonitor.checkConnection()) && realMonitor.checkConnection(),
    subscribeToReconnect(listener) {
      const unsubscribeFromSimulated = simulatedMonitor.subscribeToReconnect(listener);
      const unsubscribeFromReal = realMonitor.subscribeToReconnect(listener);
      return () => {
        unsubscribeFromSimulated();
        unsubscribeFromReal();
      };
    },
  };
}
