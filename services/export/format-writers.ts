import { writeDxf } from "@/domain/export/dxf/write-dxf";
import type { ExportData } from "@/domain/export/export-data";
import type { WriterOptions } from "@/domain/export/export-model";
import type { SingleFileFormat } from "@/domain/export/export-options";
import { writeIfc } from "@/domain/export/ifc/write-ifc";
import { writeJson } from "@/domain/export/json/write-json";
import { buildReport } from "@/domain/export/report/build-report";
import { writeUsdz } from "@/domain/export/usdz/write-usdz";
import { embedPhotos } from "@/services/pdf/embed-photos";
import { writePdfFile } from "@/services/pdf/print-pdf";
import type { Services } from "@/services/services";
import { getLocalization } from "@/services/settings/localization";
import { getFileUri } from "@/services/storage/stored-files";
import type { ProgressTracker } from "@/services/tasks/progress-tracker";

const CAD_WRITERS = { dxf: writeDxf, ifc: writeIfc, usdz: writeUsdz };
/** The share of the report's progress that downscaling takes. Printing takes the rest. */
const PHOTO_PROGRESS_SHARE = 0.8;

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
    await writeReportFile(services, data, uri, tracker);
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
  let writtenFloorCount = 0;
  return {
    formatters,
    texts: {
      floorArea: t("report.floorArea"),
      estimateRemark: t("export.estimateRemark"),
      assumedThicknessRemark: t("export.assumedThicknessRemark"),
    },
    exportedAt: new Date(data.exportedAt),
    onFloorWritten() {
      writtenFloorCount += 1;
      return tracker.advanceStep(writtenFloorCount / data.building.floors.length);
    },
  };
}

async function writeReportFile(
  services: Services,
  data: ExportData,
  uri: string,
  tracker: ProgressTracker,
): Promise<void> {
  const photoUris = data.photos.map((photo) => getFileUri(services, photo.path));
  const photoDataUris = await embedPhotos(services, photoUris, (fraction) =>
    tracker.advanceStep(fraction * PHOTO_PROGRESS_SHARE),
  );
  const report = buildReport({ data, photoDataUris, ...getLocalization(services) });
  await writePdfFile(services, report, uri);
}
