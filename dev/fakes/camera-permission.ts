import type { FakeEnvironment } from "@/dev/fakes/environment";
import type { CameraPermission } from "@/services/device/camera-permission";

export interface FakeCameraPermission extends CameraPermission {
  getOpenSettingsCount(): number;
}

export function createFakeCameraPermission({ simulation }: FakeEnvironment): FakeCameraPermission {
  let openSettingsCount = 0;
  return {
    isGranted: async () => simulation.getState().isCameraAllowed,
    requestAccess: async () => simulation.getState().isCameraAllowed,
    async openSettings() {
      openSettingsCount += 1;
    },
    getOpenSettingsCount: () => openSettingsCount,
  };
}
