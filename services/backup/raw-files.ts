import { getToday } from "@/domain/dates";
import { EXPORT_MIME_TYPES } from "@/domain/export/export-options";
import { createFileName } from "@/domain/file-names";
import { assertSpaceForOperation } from "@/services/backup/free-space";
import type { DeviceServices } from "@/services/device/device-services";
import { joinUri } from "@/services/device/file-store";
import { createExportFile, type ExportFile } from "@/services/export/export-cache";
import type { Localization } from "@/services/settings/localization";
import { getDataRoot } from "@/services/storage/data-directory";
import { createProgressTracker, type TaskControl } from "@/services/tasks/progress-tracker";

/** Zips every data directory as it is, with a note on its layout. It opens no database. */
export function createRawFilesArchive(
  { archiver, fileStore }: DeviceServices,
  { t, formatters }: Localization,
  control?: TaskControl,
): Promise<ExportFile> {
  const fileName = createFileName([t("backup.recovery.fileName", { date: getToday() })], "zip");
  return createExportFile(
    fileStore,
    { fileName, mimeType: EXPORT_MIME_TYPES.zip },
    async (uri, outputDirectory) => {
      const tracker = createProgressTracker(1, control);
      await tracker.startStep(t("backup.steps.packing"));
      const dataRoot = getDataRoot(fileStore);
      assertSpaceForOperation(
        fileStore,
        formatters,
        "backup",
        fileStore.getDirectorySize(dataRoot),
      );
      const stagingDirectory = joinUri(outputDirectory, "staging");
      fileStore.write(joinUri(stagingDirectory, "README.txt"), t("backup.recovery.readme"));
      await archiver.zipDirectories([stagingDirectory, dataRoot], uri, {
        onProgress: tracker.reportStepFraction,
        signal: control?.signal,
      });
    },
  );
}
