import { loadExportData } from "@/database/export-data";
import type { ExportData } from "@/domain/export/export-data";
import {
  EXPORT_MIME_TYPES,
  listArchivedFormats,
  listAvailableFormats,
  type ExportFormat,
  type ExportScope,
  type ExportSection,
} from "@/domain/export/export-options";
import { createFileName } from "@/domain/file-names";
import { joinUri } from "@/services/device/file-store";
import { UserFacingError } from "@/services/errors";
import { createExportFile, type ExportFile } from "@/services/export/export-cache";
import { writeFormatFile } from "@/services/export/format-writers";
import { zipEntries, type ZipEntry } from "@/services/export/zip-entries";
import type { Services } from "@/services/services";
import { getLocalization } from "@/services/settings/localization";
import { createProgressTracker, type TaskControl } from "@/services/tasks/progress-tracker";

interface ExportRequest extends ExportScope {
  format: ExportFormat;
  /** Applies to PDF, JSON and ZIP. */
  sections: readonly ExportSection[];
}

/** Creates the file in the cache. A failure or cancellation leaves no file behind. */
export async function createExport(
  services: Services,
  request: ExportRequest,
  control?: TaskControl,
): Promise<ExportFile> {
  const { format } = request;
  const data = loadExportData(services.database, request, request.sections);
  const roomCount = data.building.floors.flatMap((floor) => floor.rooms).length;
  if (!listAvailableFormats(roomCount).includes(format))
    throw new UserFacingError("export.needsRooms");

  const file = {
    fileName: createExportFileName(data, format),
    mimeType: EXPORT_MIME_TYPES[format],
  };
  return createExportFile(services.fileStore, file, (uri, outputDirectory) =>
    format === "zip"
      ? writeArchiveFile(services, data, uri, outputDirectory, control)
      : writeFormatFile(services, data, format, uri, createProgressTracker(1, control)),
  );
}

function createExportFileName({ building, scope }: ExportData, format: ExportFormat): string {
  const segments = scope === "floor" ? [building.name, building.floors[0].label] : [building.name];
  return createFileName(segments, format);
}

async function writeArchiveFile(
  services: Services,
  data: ExportData,
  archiveUri: string,
  outputDirectory: string,
  control?: TaskControl,
): Promise<void> {
  const { fileStore } = services;
  const formats = listArchivedFormats(data.sections.includes("plans"));
  const tracker = createProgressTracker(formats.length + 1, control);
  const entries: ZipEntry[] = [];
  for (const format of formats) {
    const fileName = createExportFileName(data, format);
    const uri = joinUri(outputDirectory, fileName);
    await writeFormatFile(services, data, format, uri, tracker);
    entries.push({ fileName, content: await fileStore.readBytes(uri) });
    fileStore.remove(uri);
  }
  await tracker.startStep(getLocalization(services).t("export.steps.zip"));
  fileStore.write(archiveUri, await zipEntries(entries, tracker.advanceStep));
  await tracker.advanceStep(1);
}
