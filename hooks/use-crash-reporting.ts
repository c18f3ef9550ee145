import { useEffect } from "react";
import { useDeviceServices, useServices } from "@/hooks/use-services";
import { useSettings } from "@/hooks/use-settings";
import {
  discardPendingReports,
  reportRenderError,
  startCrashReporting,
} from "@/services/crash-reports/crash-reports";

/** Reports uncaught errors and unhandled rejections while the user has opted in. */
export function useCrashReporting(): void {
  const services = useServices();
  const { crashReports } = useSettings();
  useEffect(() => {
    if (crashReports) return startCrashReporting(services);
    discardPendingReports(services.fileStore);
  }, [services, crashReports]);
}

/** Reports the error that an error boundary caught, if the user has opted in. */
export function useRenderErrorReport(error: unknown): void {
  const device = useDeviceServices();
  useEffect(() => {
    void reportRenderError(device, error);
  }, [device, error]);
}
