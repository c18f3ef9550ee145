import type { ErrorMonitor } from "@/services/device/error-monitor";

export function createPreviewErrorMonitor(): ErrorMonitor {
  return {
    subscribe(listener) {
      const controller = new AbortController();
      const options = { signal: controller.signal };
      window.addEventListener("error", (event) => listener(event.error), options);
      window.addEventListener("unhandledrejection", (event) => listener(event.reason), options);
      return () => controller.abort();
    },
  };
}
