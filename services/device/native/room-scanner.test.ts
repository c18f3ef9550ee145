import { requireNativeView, requireOptionalNativeModule } from "expo";
import { createNativeRoomScanner } from "@/services/device/native/room-scanner";

jest.mock("expo", () => ({ requireNativeView: jest.fn(), requireOptionalNativeModule: jest.fn() }));

function createScanner(nativeModule) {
  requireOptionalNativeModule.mockReturnValue(nativeModule);
  return createNativeRoomScanner();
}

function subscribeListener() {
  const nativeListeners = new Map();
  const listener = { onInstruction: jest.fn(), onElementCounts: jest.fn(), onError: jest.fn() };
  const unsubscribe = createScanner({
    addListener(eventName, nativeListener) {
      nativeListeners.set(eventName, nativeListener);
      return { remove: () => nativeListeners.delete(eventName) };
    },
  }).subscribe(listener);
  return { nativeListeners, listener, unsubscribe };
}

beforeEach(() => jest.clearAllMocks());

test("without the native module nothing is available and no view is loaded", () => {
  const scanner = createScanner(null);

  expect([scanner.isSupported(), scanner.isQuickLookAvailable()]).toEqual([false, false]);
  expect(requireNativeView).not.toHaveBeenCalled();
});

test("Quick Look is available on an iPhone without LiDAR", () => {
  const scanner = createScanner({ isSupported: () => false });

  expect([scanner.isSupported(), scanner.isQuickLookAvailable()]).toEqual([false, true]);
});

test.each([
  ["insufficientInput", "insufficientInput"],
  ["ERR_UNEXPECTED", "internalError"],
])("the native error code %s becomes %s", async (nativeCode, expectedCode) => {
  const scanner = createScanner({ finishRoom: () => Promise.reject({ code: nativeCode }) });

  await expect(scanner.finishRoom()).rejects.toMatchObject({ code: expectedCode });
});

test("subscribe unwraps the native events", () => {
  const { nativeListeners, listener } = subscribeListener();

  nativeListeners.get("onInstruction")({ instruction: "slowDown" });
  nativeListeners.get("onElementCounts")({ wallCount: 3 });
  nativeListeners.get("onCaptureError")({ code: "deviceTooHot" });

  expect(listener.onInstruction).toHaveBeenCalledWith("slowDown");
  expect(listener.onElementCounts).toHaveBeenCalledWith({ wallCount: 3 });
  expect(listener.onError).toHaveBeenCalledWith("deviceTooHot");
});

test("unsubscribing removes every native listener", () => {
  const { nativeListeners, unsubscribe } = subscribeListener();

  unsubscribe();

  expect(nativeListeners.size).toBe(0);
});
