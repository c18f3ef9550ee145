import AsyncStorage from "@react-native-async-storage/async-storage";
import type { SqlJsStatic } from "sql.js";
import { createFakeDevice } from "@/dev/fakes";
import type { FakeEnvironment } from "@/dev/fakes/environment";
import type { DeviceServices } from "@/services/device/device-services";
import { createPreviewDatePicker } from "./date-picker";
import { createPreviewDialogPresenter } from "./dialog-presenter";
import { createPreviewDocumentPreviewer } from "./document-previewer";
import { createPreviewErrorMonitor } from "./error-monitor";
import { createPreviewHttpClient } from "./http-client";
import { createPreviewImageProcessor } from "./image-processor";
import { createPreviewMediaPicker } from "./media-picker";
import { createPreviewNetworkMonitor } from "./network-monitor";
import { createPreviewPdfRenderer } from "./pdf-renderer";
import { createPreviewRoomScanner } from "./room-scanner";
import { createPreviewShareSheet } from "./share-sheet";

/** The tests' fakes, with browser versions of those that a person interacts with. */
export function createPreviewServices(
  sqlJs: SqlJsStatic,
  environment: FakeEnvironment,
): DeviceServices {
  const fakeDevice = createFakeDevice(sqlJs, environment);
  return {
    ...fakeDevice,
    datePicker: createPreviewDatePicker(),
    deviceInfo: {
      ...fakeDevice.deviceInfo,
      languageCodes: navigator.languages.map((languageTag) => languageTag.split("-")[0]),
    },
    dialogPresenter: createPreviewDialogPresenter(),
    documentPreviewer: createPreviewDocumentPreviewer(environment),
    errorMonitor: createPreviewErrorMonitor(),
    httpClient: createPreviewHttpClient(environment),
    imageProcessor: createPreviewImageProcessor(environment),
    mediaPicker: createPreviewMediaPicker(environment),
    networkMonitor: createPreviewNetworkMonitor(environment),
    pdfRenderer: createPreviewPdfRenderer(environment),
    roomScanner: createPreviewRoomScanner(environment),
    settingsStore: AsyncStorage,
    shareSheet: createPreviewShareSheet(environment),
  };
}
