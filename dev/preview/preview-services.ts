import AsyncStorage from "@react-native-async-storage/async-storage";
import type { SqlJsStatic } from "sql.js";
import { createFakeDevice } from "@/dev/fakes";
import type { FakeEnvironment } from "@/dev/fakes/environment";
import { createPreviewDatePicker } from "@/dev/preview/date-picker";
import { createPreviewDialogPresenter } from "@/dev/preview/dialog-presenter";
import { createPreviewDocumentPreviewer } from "@/dev/preview/document-previewer";
import { createPreviewErrorMonitor } from "@/dev/preview/error-monitor";
import { createPreviewHttpClient } from "@/dev/preview/http-client";
import { createPreviewImageProcessor } from "@/dev/preview/image-processor";
import { createPreviewMediaPicker } from "@/dev/preview/media-picker";
import { createPreviewNetworkMonitor } from "@/dev/preview/network-monitor";
import { createPreviewPdfRenderer } from "@/dev/preview/pdf-renderer";
import { createPreviewRoomScanner } from "@/dev/preview/room-scanner";
import { createPreviewShareSheet } from "@/dev/preview/share-sheet";
import type { DeviceServices } from "@/services/device/device-services";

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
