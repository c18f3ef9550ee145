import type { SqlJsStatic } from "sql.js";
import type { DeviceInfo } from "@/services/device/device-info";
import type { DeviceServices } from "@/services/device/device-services";
import { createFakeArchiver } from "./archiver";
import { createFakeCameraPermission } from "./camera-permission";
import { createFakeDatabaseDriver } from "./database-driver";
import { createFakeDatePicker } from "./date-picker";
import { createFakeDialogPresenter } from "./dialog-presenter";
import { createFakeDocumentPreviewer } from "./document-previewer";
import type { FakeEnvironment } from "./environment";
import { createFakeErrorMonitor } from "./error-monitor";
import { createFakeHaptics } from "./haptics";
import { createFakeHttpClient } from "./http-client";
import { createFakeImageProcessor } from "./image-processor";
import { createFakeMediaPicker } from "./media-picker";
import { createFakeNetworkMonitor } from "./network-monitor";
import { createFakeNotificationScheduler } from "./notification-scheduler";
import { createFakePdfRenderer } from "./pdf-renderer";
import { createFakeRoomScanner } from "./room-scanner";
import { createFakeSettingsStore } from "./settings-store";
import { createFakeShareSheet } from "./share-sheet";

function createFakeDeviceInfo(): DeviceInfo {
  return {
    languageCodes: ["en"],
    regionCode: "DE",
    currencyCode: "EUR",
    usesImperialUnits: false,
    appVersion: "1.0.0",
    systemName: "ios",
    systemVersion: "18.0",
  };
}

/** The return type is inferred, so that tests see each fake's controls. */
export function createFakeDevice(sqlJs: SqlJsStatic, environment: FakeEnvironment) {
  return {
    ...environment,
    archiver: createFakeArchiver(environment),
    cameraPermission: createFakeCameraPermission(environment),
    databaseDriver: createFakeDatabaseDriver(sqlJs, environment),
    datePicker: createFakeDatePicker(),
    deviceInfo: createFakeDeviceInfo(),
    dialogPresenter: createFakeDialogPresenter(),
    documentPreviewer: createFakeDocumentPreviewer(),
    errorMonitor: createFakeErrorMonitor(),
    haptics: createFakeHaptics(),
    httpClient: createFakeHttpClient(environment),
    imageProcessor: createFakeImageProcessor(environment),
    mediaPicker: createFakeMediaPicker(environment),
    networkMonitor: createFakeNetworkMonitor(environment),
    notificationScheduler: createFakeNotificationScheduler(environment),
    pdfRenderer: createFakePdfRenderer(environment),
    roomScanner: createFakeRoomScanner(environment),
    settingsStore: createFakeSettingsStore(),
    shareSheet: createFakeShareSheet(),
  } satisfies DeviceServices & FakeEnvironment;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
