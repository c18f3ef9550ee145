import { DeviceEventEmitter, NativeModules } from "react-native";
import { createNativeNetworkMonitor } from "@/services/device/native/network-monitor";

const WIFI = { type: "wifi", isConnected: true };
const CELLULAR = { type: "cellular", isConnected: true };
const OFFLINE = { type: "none", isConnected: false };

/** Replaces only the native module, so the library's own reachability code runs. */
async function createMonitor(initialState) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(initialState);
  const monitor = createNativeNetworkMonitor();
  await monitor.checkConnection();
  return monitor;
}

test("no reachability probe is sent", async () => {
  const fetchSpy = jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("Unexpected probe"));

  await createMonitor(WIFI);

  expect(fetchSpy).not.toHaveBeenCalled();
});

test.each([
  [WIFI, true],
  [OFFLINE, false],
  [{ type: "unknown", isConnected: null }, true],
])("state %j counts as connected: %s", async (state, expected) => {
  const monitor = await createMonitor(state);

  expect(await monitor.checkConnection()).toBe(expected);
});

test.each([
  [OFFLINE, WIFI, 1],
  [WIFI, CELLULAR, 1],
  [WIFI, WIFI, 0],
  [WIFI, OFFLINE, 0],
])("from %j to %j gives %i reconnects", async (initialState, nextState, expectedCount) => {
  const listener = jest.fn();
  (await createMonitor(initialState)).subscribeToReconnect(listener);

  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", nextState);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
