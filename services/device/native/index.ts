import AsyncStorage from "@react-native-async-storage/async-storage";
import type { DeviceServices } from "@/services/device/device-services";
import { createNativeArchiver } from "@/services/device/native/archiver";
import { createNativeCameraPermission } from "@/services/device/native/camera-permission";
import { createNativeDatabaseDriver } from "@/services/device/native/database-driver";
import { createNativeDatePicker } from "@/services/device/native/date-picker";
import { createNativeDeviceInfo } from "@/services/device/native/device-info";
import { createNativeDialogPresenter } from "@/services/device/native/dialog-presenter";
import { createNativeDocumentPreviewer } from "@/services/device/native/document-previewer";
import { createNativeErrorMonitor } from "@/services/device/native/error-monitor";
import { createNativeFileStore } from "@/services/device/native/file-store";
import { createNativeHaptics } from "@/services/device/native/haptics";
import { createNativeHttpClient } from "@/services/device/native/http-client";
import { createNativeImageProcessor } from "@/services/device/native/image-processor";
import { createNativeMediaPicker } from "@/services/device/native/media-picker";
import { createNativeNetworkMonitor } from "@/services/device/native/network-monitor";
import { createNativeNotificationScheduler } from "@/services/device/native/notification-scheduler";
import { createNativePdfRenderer } from "@/services/device/native/pdf-renderer";
import { createNativeRoomScanner } from "@/services/device/native/room-scanner";
import { createNativeShareSheet } from "@/services/device/native/share-sheet";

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
