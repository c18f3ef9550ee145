import AsyncStorage from "@react-native-async-storage/async-storage";
import type { DeviceServices } from "@/services/device/device-services";
import { createNativeArchiver } from "./archiver";
import { createNativeCameraPermission } from "./camera-permission";
import { createNativeDatabaseDriver } from "./database-driver";
import { createNativeDatePicker } from "./date-picker";
import { createNativeDeviceInfo } from "./device-info";
import { createNativeDialogPresenter } from "./dialog-presenter";
import { createNativeDocumentPreviewer } from "./document-previewer";
import { createNativeErrorMonitor } from "./error-monitor";
import { createNativeFileStore } from "./file-store";
import { createNativeHaptics } from "./haptics";
import { createNativeHttpClient } from "./http-client";
import { createNativeImageProcessor } from "./image-processor";
import { createNativeMediaPicker } from "./media-picker";
import { createNativeNetworkMonitor } from "./network-monitor";
import { createNativeNotificationScheduler } from "./notification-scheduler";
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
    errorMonitor: createNativeErrorMonitor(),
    fileStore: createNativeFileStore(),
    haptics: createNativeHaptics(),
    httpClient: createNativeHttpClient(),
    imageProcessor: createNativeImageProcessor(),
    mediaPicker: createNativeMediaPicker(),
    networkMonitor: createNativeNetworkMonitor(),
    notificationScheduler: createNativeNotificationScheduler(),
    pdfRenderer: createNativePdfRenderer(),
    roomScanner: createNativeRoomScanner(),
    settingsStore: AsyncStorage,
    shareSheet: createNativeShareSheet(),
  };
}
