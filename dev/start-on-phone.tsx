import { registerApp } from "@/components/shell/register-app";
import { createSimulation } from "@/dev/fakes/environment";
import { createDevControls } from "@/dev/menu/dev-controls";
import DevShell from "@/dev/menu/dev-shell";
import { createPreviewRoomScanner } from "@/dev/preview/room-scanner";
import { createDeviceServices } from "@/services/device/native";

/** Starts a development build on the native adapters. A phone without LiDAR gets the fake scanner. */
export function startOnPhone(): void {
  const simulation = createSimulation();
  const device = createDeviceServices();
  if (!device.roomScanner.isSupported()) {
    device.roomScanner = createPreviewRoomScanner({ fileStore: device.fileStore, simulation });
  }
  const controls = createDevControls(device, simulation);
  registerApp(device, ({ children }) => <DevShell controls={controls}>{children}</DevShell>);
}
