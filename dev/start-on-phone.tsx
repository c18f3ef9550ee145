import Constants from "expo-constants";
import { registerApp } from "@/components/shell/register-app";
import { createSimulation } from "@/dev/fakes/environment";
import { createDevControls } from "@/dev/menu/dev-controls";
import DevShell from "@/dev/menu/dev-shell";
import { createDevNetworkMonitor } from "@/dev/network/dev-network-monitor";
import { createDevHttpClient, getDevServerUrl } from "@/dev/network/dev-server";
import { createPreviewRoomScanner } from "@/dev/preview/room-scanner";
import { createDeviceServices } from "@/services/device/native";
import { createNativeHttpClient } from "@/services/device/native/http-client";

/** Starts a development build on the native adapters. A phone without LiDAR gets the fake scanner. */
export function startOnPhone(): void {
  const simulation = createSimulation();
  const device = createDeviceServices();
  if (!device.roomScanner.isSupported()) {
    device.roomScanner = createPreviewRoomScanner({ fileStore: device.fileStore, simulation });
  }
  const metroHostname = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
  device.httpClient = createDevHttpClient(
    createNativeHttpClient(getDevServerUrl(metroHostname)),
    simulation,
  );
  device.networkMonitor = createDevNetworkMonitor(device.networkMonitor, simulation);
  const controls = createDevControls(device, simulation);
  registerApp(device, ({ children }) => <DevShell controls={controls}>{children}</DevShell>);
}
