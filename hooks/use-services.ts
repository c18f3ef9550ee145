import { use, type Context } from "react";
import { DeviceServicesContext, RestartContext, ServicesContext } from "@/context/services-context";
import type { DeviceServices } from "@/services/device/device-services";
import type { Services } from "@/services/services";

function useProvidedValue<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`No provider for contextName=${contextName}.`);
  return value;
}

export function useServices(): Services {
  return useProvidedValue(ServicesContext, "ServicesContext");
}

/** Unlike useServices, this also works while the database cannot be opened. */
export function useDeviceServices(): DeviceServices {
  return useProvidedValue(DeviceServicesContext, "DeviceServicesContext");
}

export function useRestart(): () => void {
  return useProvidedValue(RestartContext, "RestartContext");
}
