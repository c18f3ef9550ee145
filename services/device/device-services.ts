import type { Archiver } from "@/services/device/archiver";
import type { CameraPermission } from "@/services/device/camera-permission";
import type { DatabaseDriver } from "@/services/device/database-driver";
import type { DatePicker } from "@/services/device/date-picker";
import type { DeviceInfo } from "@/services/device/device-info";
import type { DialogPresenter } from "@/services/device/dialog-presenter";
import type { DocumentPreviewer } from "@/services/device/document-previewer";
import type { ErrorMonitor } from "@/services/device/error-monitor";
import type { FileStore } from "@/services/device/file-store";
import type { Haptics } from "@/services/device/haptics";
import type { HttpClient } from "@/services/device/http-client";
import type { ImageProcessor } from "@/services/device/image-processor";
import type { MediaPicker } from "@/services/device/media-picker";
import type { NetworkMonitor } from "@/services/device/network-monitor";
import type { NotificationScheduler } from "@/services/device/notification-scheduler";
import type { PdfRenderer } from "@/services/device/pdf-renderer";
import type { RoomScanner } from "@/services/device/room-scanner";
import type { SettingsStore } from "@/services/device/settings-store";
import type { ShareSheet } from "@/services/device/share-sheet";

/** Everything that the app needs from the phone. The entry point passes it to registerApp. */
export interface DeviceServices {
  archiver: Archiver;
  cameraPermission: CameraPermission;
  databaseDriver: DatabaseDriver;
  datePicker: DatePicker;
  deviceInfo: DeviceInfo;
  dialogPresenter: DialogPresenter;
  documentPreviewer: DocumentPreviewer;
  errorMonitor: ErrorMonitor;
  fileStore: FileStore;
  haptics: Haptics;
  httpClient: HttpClient;
  imageProcessor: ImageProcessor;
  mediaPicker: MediaPicker;
  networkMonitor: NetworkMonitor;
  notificationScheduler: NotificationScheduler;
  pdfRenderer: PdfRenderer;
  roomScanner: RoomScanner;
  settingsStore: SettingsStore;
  shareSheet: ShareSheet;
}
