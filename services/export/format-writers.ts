import { writeDxf } from "@/domain/export/dxf/write-dxf";
import type { ExportData } from "@/domain/export/export-data";
import type { WriterOptions } from "@/domain/export/export-model";
import type { SingleFileFormat } from "@/domain/export/export-options";
import { writeIfc } from "@/domain/export/ifc/write-ifc";
import { writeJson } from "@/domain/export/json/write-json";
import { writeUsdz } from "@/domain/export/usdz/write-usdz";
import { writeReportFile } from "@/services/export/write-report-file";
import type { Services } from "@/services/services";
import { getLocalization } from "@/services/settings/localization";
import type { ProgressTracker } from "@/services/tasks/progress-tracker";

const CAD_WRITERS = { dxf: writeDxf, ifc: writeIfc, usdz: writeUsdz };

/** Writes one format to uri, as one step of tracker. */
export async function writeFormatFile(
  services: Services,
  data: ExportData,
  format: SingleFileFormat,
  uri: string,
  tracker: ProgressTracker,
): Promise<void> {
  const { t } = getLocalization(services);
  await tracker.startStep(t(`export.steps.${format}`));
  if (format === "pdf") {
    await writeReportFile(services, data, uri, tracker.advanceStep);
  } else if (format === "json") {
    services.fileStore.write(uri, writeJson(data, t("export.estimateRemark")));
  } else {
    const options = createWriterOptions(services, data, tracker);
    services.fileStore.write(uri, await CAD_WRITERS[format](data.building, options));
  }
  await tracker.advanceStep(1);
}

function createWriterOptions(
  services: Services,
  data: ExportData,
  tracker: ProgressTracker,
): WriterOptions {
  const { t, formatters } = getLocalization(services);
  return {
    formatters,
    texts: {
      floorArea: t("report.floorArea"),
      estimateRemark: t("export.estimateRemark"),
      assumedThicknessRemark: t("export.assumedThicknessRemark"),
    },
    exportedAt: new Date(data.exportedAt),
    onProgress: tracker.advanceStep,
  };
}
