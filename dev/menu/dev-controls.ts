import { loadDemoData } from "@/dev/demo";
import type { Simulation } from "@/dev/fakes/environment";
import type { DeviceServices } from "@/services/device/device-services";
import { openServices } from "@/services/services";

export interface DevControls {
  simulation: Simulation;
  loadDemoData(): Promise<void>;
}

export function createDevControls(device: DeviceServices, simulation: Simulation): DevControls {
  return {
    simulation,
    async loadDemoData() {
      const services = await openServices(device);
      try {
        await loadDemoData(services);
      } finally {
        services.connection.close();
      }
    },
  };
}
