import { createContext } from "react";
import type { DeviceServices } from "@/services/device/device-services";
import type { Services } from "@/services/services";

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export const ServicesContext = createContext<Services | null>(null);

/** Opens the active data directory and the settings again, and remounts every screen. */
export const RestartContext = createContext<(() => void) | null>(null);
