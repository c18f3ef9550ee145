import type { SqlJsStatic } from "sql.js";
import { createFakeArchiver } from "@/dev/fakes/archiver";
import { createFakeCameraPermission } from "@/dev/fakes/camera-permission";
import { createFakeDatabaseDriver } from "@/dev/fakes/database-driver";
import { createFakeDatePicker } from "@/dev/fakes/date-picker";
import { createFakeDialogPresenter } from "@/dev/fakes/dialog-presenter";
import { createFakeDocumentPreviewer } from "@/dev/fakes/document-previewer";
import type { FakeEnvironment } from "@/dev/fakes/environment";
import { createFakeErrorMonitor } from "@/dev/fakes/error-monitor";
import { createFakeHaptics } from "@/dev/fakes/haptics";
import { createFakeHttpClient } from "@/dev/fakes/http-client";
import { createFakeImageProcessor } from "@/dev/fakes/image-processor";
import { createFakeMediaPicker } from "@/dev/fakes/media-picker";
import { createFakeNetworkMonitor } from "@/dev/fakes/network-monitor";
import { createFakeNotificationScheduler } from "@/dev/fakes/notification-scheduler";
import { createFakePdfRenderer } from "@/dev/fakes/pdf-renderer";
import { createFakeRoomScanner } from "@/dev/fakes/room-scanner";
import { createFakeSettingsStore } from "@/dev/fakes/settings-store";
import { createFakeShareSheet } from "@/dev/fakes/share-sheet";
import type { DeviceInfo } from "@/services/device/device-info";
import type { DeviceServices } from "@/services/device/device-services";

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
