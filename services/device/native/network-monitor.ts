import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import type { NetworkMonitor } from "@/services/device/network-monitor";

export function createNativeNetworkMonitor(): NetworkMonitor {
  // The default reachability probe contacts a third party. Without it, only isConnected is valid.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // The cached state can be stale after the app was in the background. null means unknown.
    checkConnection: async () => (await NetInfo.refresh()).isConnected !== false,
    subscribeToReconnect(listener) {
      let previousState: NetInfoState | undefined;
      // NetInfo also reports the initial state and changes of signal strength.
      return NetInfo.addEventListener((state) => {
        const hasChanged =
          previousState && (!previousState.isConnected || previousState.type !== state.type);
        previousState = state;
        if (state.isConnected && hasChanged) listener();
      });
    },
  };
}
