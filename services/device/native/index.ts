import AsyncStorage from "@react-native-async-storage/async-storage";
import type { DeviceServices } from "@/services/device/device-services";
import { createNativeArchiver } from "./archiver";
import { createNativeCameraPermission } from "./camera-permission";
import { createNativeDatabaseDriver } from "./database-driver";
import { createNativeDatePicker } from "./date-picker";
import { createNativeDeviceInfo } from "./device-info";
import { createNativeDialogPresenter } from "./dialog-presenter";
import { createNativeDocumentPreviewer } from "./document-previewer";
import { createNativeFileStore } from "./file-store";
import { createNativeHaptics } from "./haptics";
import { createNativeImageProcessor } from "./image-processor";
import { createNativeMediaPicker } from "./media-picker";
import { createNativePdfRenderer } from "./pdf-renderer";
import { createNativeRoomScanner } from "./room-scanner";
import { createNativeShareSheet } from "./share-sheet";

export function createDeviceServices(): DeviceServices {
  return {
    archiver: createNativeArchiver(),
    cameraPermission: createNativeCameraPermission(),
    databaseDriver: createNativeDatabaseDriver(),
    datePicker: createNativeDatePicker(),
    deviceInfo: createNativeDeviceInfo(),
    dialogPresenter: createNativeDialogPresenter(),
    documentPreviewer: createNativeDocumentPreviewer(),
    fileStore: createNativeFileStore(),
    haptics: createNativeHaptics(),
    imageProcessor: createNativeImageProcessor(),
    mediaPicker: createNativeMediaPicker(),
    pdfRenderer: createNativePdfRenderer(),
    roomScanner: createNativeRoomScanner(),
    settingsStore: AsyncStorage,
    shareSheet: createNativeShareSheet(),
  };
}
