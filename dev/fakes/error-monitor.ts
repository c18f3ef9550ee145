import type { ErrorMonitor } from "@/services/device/error-monitor";

export interface FakeErrorMonitor extends ErrorMonitor {
  /** Simulates an uncaught error or an unhandled rejection. */
  emitError(error: unknown): void;
}

export function createFakeErrorMonitor(): FakeErrorMonitor {
  const listeners = new Set<(error: unknown) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitError(error) {
      for (const listener of listeners) listener(error);
    },
  };
}
