import type { ErrorMonitor } from "@/services/device/error-monitor";

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
    onHandled(): void;
  }): void;
};

export function createNativeErrorMonitor(): ErrorMonitor {
  return {
    subscribe(listener) {
      const previousHandler = ErrorUtils.getGlobalHandler();
      ErrorUtils.setGlobalHandler((error, isFatal) => {
        listener(error);
        previousHandler(error, isFatal);
      });

      // React Native tracks rejections only in development. Hermes cannot remove a tracker.
      let isSubscribed = true;
      HermesInternal.enablePromiseRejectionTracker({
        allRejections: true,
        onUnhandled(_id, reason) {
          if (isSubscribed) listener(reason);
        },
        onHandled: () => undefined,
      });

      return () => {
        isSubscribed = false;
        ErrorUtils.setGlobalHandler(previousHandler);
      };
    },
  };
}
