import { View } from "react-native";
import {
  loadRoomScannerModule,
  loadRoomScannerView,
  type RoomScannerModule,
} from "@/modules/room-scanner";
import { RoomScanError, SCAN_ERROR_CODES, type RoomScanner } from "@/services/device/room-scanner";

export function createNativeRoomScanner(): RoomScanner {
  const nativeModule = loadRoomScannerModule();

  async function callModule<Result>(
    call: (scanner: RoomScannerModule) => Promise<Result>,
  ): Promise<Result> {
    if (!nativeModule) throw new RoomScanError("deviceNotSupported");
    return call(nativeModule).catch((error: { code?: string }) => {
      const code = SCAN_ERROR_CODES.find((knownCode) => knownCode === error.code);
      throw new RoomScanError(code ?? "internalError", { cause: error });
    });
  }

  return {
    isSupported: () => nativeModule?.isSupported() ?? false,
    CaptureView: nativeModule ? loadRoomScannerView() : View,

    subscribe(listener) {
      const subscriptions = [
        nativeModule?.addListener("onInstruction", ({ instruction }) =>
          listener.onInstruction(instruction),
        ),
        nativeModule?.addListener("onElementCounts", (counts) => listener.onElementCounts(counts)),
        nativeModule?.addListener("onCaptureError", ({ code }) => listener.onError(code)),
      ];
      return () => subscriptions.forEach((subscription) => subscription?.remove());
    },

    startRoom: () => callModule((scanner) => scanner.startRoom()),
    finishRoom: () => callModule((scanner) => scanner.finishRoom()),
    stopSession: () => callModule((scanner) => scanner.stopSession()),
    takePhoto: () => callModule((scanner) => scanner.takePhoto()),
    mergeRooms: (captureUris) => callModule((scanner) => scanner.mergeRooms(captureUris)),
    isQuickLookAvailable: () => nativeModule !== null,
    openQuickLook: (usdzUri) => callModule((scanner) => scanner.openQuickLook(usdzUri)),
  };
}
