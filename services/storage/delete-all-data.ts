import { joinUri } from "@/services/device/file-store";
import type { Services } from "@/services/services";
import { createDefaultSettings, updateSettings } from "@/services/settings/settings";
import { activateEmptyDataDirectory } from "@/services/storage/data-directory";

/** Removes every row, file and setting. services is closed afterwards: restart the app. */
export async function deleteAllData(services: Services): Promise<void> {
  const { fileStore } = services;
  await updateSettings(services, createDefaultSettings(services.deviceInfo));
  await activateEmptyDataDirectory(services);
  services.connection.close();
  fileStore.remove(services.dataDirectory);
  for (const { path } of fileStore.listFiles(fileStore.cacheDirectory)) {
    fileStore.remove(joinUri(fileStore.cacheDirectory, path));
  }
}
