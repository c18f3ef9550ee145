import { createNativeErrorMonitor } from "@/services/device/native/error-monitor";

const error = new Error("Failed");
let calls, trackerOptions, unsubscribe;

beforeEach(() => {
  calls = [];
  globalThis.HermesInternal = {
    enablePromiseRejectionTracker: (options) => (trackerOptions = options),
  };
  ErrorUtils.setGlobalHandler((thrownError, isFatal) =>
    calls.push(["system", thrownError, isFatal]),
  );
  unsubscribe = createNativeErrorMonitor().subscribe((thrownError) =>
    calls.push(["listener", thrownError]),
  );
});

test("a fatal error reaches the listener before the handler that ends the app", () => {
  ErrorUtils.reportFatalError(error);

  expect(calls).toEqual([
    ["listener", error],
    ["system", error, true],
  ]);
});

test("an unhandled rejection reaches the listener", () => {
  trackerOptions.onUnhandled(1, error);

  expect(calls).toEqual([["listener", error]]);
});

test("after unsubscribing, only the system's handler runs", () => {
  unsubscribe();

  ErrorUtils.reportFatalError(error);
  trackerOptions.onUnhandled(1, error);

  expect(calls).toEqual([["system", error, true]]);
});
