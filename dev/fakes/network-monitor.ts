import type { FakeEnvironment } from "@/dev/fakes/environment";
import type { NetworkMonitor } from "@/services/device/network-monitor";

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
