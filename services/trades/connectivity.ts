import type { DeviceServices } from "@/services/device/device-services";

export type RefreshOutcome = "success" | "offline" | "unreachable";

/** Resolves to false if a request is certain to fail, so that none is attempted. */
export async function isOnline({ httpClient, networkMonitor }: DeviceServices): Promise<boolean> {
  return httpClient.isConfigured && networkMonitor.checkConnection();
}
