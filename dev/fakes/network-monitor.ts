import type { NetworkMonitor } from "@/services/device/network-monitor";
import type { FakeEnvironment } from "./environment";

export function createFakeNetworkMonitor({
  simulation,
}: Pick<FakeEnvironment, "simulation">): NetworkMonitor {
  return {
    checkConnection: async () => simulation.getState().network !== "offline",
    subscribeToReconnect: (listener) =>
      simulation.subscribe((state, previousState) => {
        if (previousState.network === "offline" && state.network !== "offline") listener();
      }),
  };
}
