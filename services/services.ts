import type { StoreApi } from "zustand/vanilla";
import type { Database } from "@/database/database";
import type { Settings } from "@/domain/settings";
import type { DatabaseConnection } from "@/services/device/database-driver";
import type { DeviceServices } from "@/services/device/device-services";
import { discardFile } from "@/services/device/file-store";
import { clearExportCache } from "@/services/export/export-cache";
import { loadSettings } from "@/services/settings/settings";
import {
  listReplacedDirectories,
  removeAbandonedDirectories,
  resolveDataDirectory,
} from "@/services/storage/data-directory";
import { openDatabase } from "@/services/storage/database-file";
import { completePendingDeletion } from "@/services/storage/delete-all-data";
import {
  applyPendingSettings,
  hasPendingSettings,
  readFallbackSettings,
} from "@/services/storage/directory-settings";
import { listStoredFiles, removeUnreferencedFiles } from "@/services/storage/stored-files";

/** The device's services with the user's data opened. Service functions take this first. */
export interface Services extends DeviceServices {
  /** URI of the directory that holds the database and every stored file. */
  dataDirectory: string;
  connection: DatabaseConnection;
  database: Database;
  settings: StoreApi<Settings>;
}

/** Opens the user's data, and completes whatever a kill interrupted. The caller closes connection. */
export async function openServices<Device extends DeviceServices>(
  device: Device,
): Promise<Device & Services> {
  completePendingDeletion(device.fileStore);
  clearExportCache(device.fileStore);
  const dataDirectory = await resolveDataDirectory(device);
  removeAbandonedDirectories(device, dataDirectory);
  const replacedDirectories = listReplacedDirectories(device, dataDirectory);
  const isNewDirectory = hasPendingSettings(device, dataDirectory);
  const canCreate =
    isNewDirectory &&
    replacedDirectories.length === 0 &&
    listStoredFiles(device.fileStore, dataDirectory).length === 0;
  const connection = openDatabase(device, dataDirectory, { canCreate });
  try {
    // Not earlier: if the restored database does not open, these hold the only readable data.
    for (const directory of replacedDirectories) discardFile(device.fileStore, directory);
    if (isNewDirectory) await applyPendingSettings(device, dataDirectory);
    const settings = await loadSettings(device, await readFallbackSettings(device, dataDirectory));
    const services = {
      ...device,
      dataDirectory,
      connection,
      database: connection.database,
      settings,
    };
    removeUnreferencedFiles(services);
    return services;
  } catch (error) {
    connection.close();
    throw error;
  }
}
