import type { ExportData } from "@/domain/export/export-data";
import { buildReport } from "@/domain/export/report/build-report";
import { joinLabels } from "@/domain/labels";
import { UserFacingError } from "@/services/errors";
import { embedPhotos, UnreadablePhotoError } from "@/services/pdf/embed-photos";
import { writePdfFile } from "@/services/pdf/print-pdf";
import type { Services } from "@/services/services";
import { getLocalization } from "@/services/settings/localization";
import { getFileUri } from "@/services/storage/stored-files";

/** At this count, embedPhotos downscales each photo to about 120 dpi. */
export const MAX_REPORT_PHOTO_COUNT = 300;
/** Shares of the report's progress. Printing takes the rest. */
const PHOTO_PROGRESS_SHARE = 0.6;
const LAYOUT_PROGRESS_SHARE = 0.2;

export async function writeReportFile(
  services: Services,
  data: ExportData,
  uri: string,
  onProgress: (fraction: number) => Promise<void>,
): Promise<void> {
  const photoDataUris = await embedReportPhotos(services, data, (fraction) =>
    onProgress(fraction * PHOTO_PROGRESS_SHARE),
  );
  const report = buildReport({ data, photoDataUris, ...getLocalization(services) });
  await writePdfFile(services, report, uri, (fraction) =>
    onProgress(PHOTO_PROGRESS_SHARE + fraction * LAYOUT_PROGRESS_SHARE),
  );
}

async function embedReportPhotos(
  services: Services,
  { photos, building }: ExportData,
  onProgress: (fraction: number) => Promise<void>,
): Promise<string[]> {
  if (photos.length > MAX_REPORT_PHOTO_COUNT) {
    throw new UserFacingError("export.errors.tooManyPhotos", { maxCount: MAX_REPORT_PHOTO_COUNT });
  }
  const uris = photos.map((photo) => getFileUri(services, photo.path));
  try {
    return await embedPhotos(services, uris, onProgress);
  } catch (error) {
    if (!(error instanceof UnreadablePhotoError)) throw error;
    const { floorId, caption, takenAt } = photos[uris.indexOf(error.uri)];
    const photoLabel = joinLabels(
      building.floors.find((floor) => floor.id === floorId)?.label,
      caption ?? getLocalization(services).formatters.formatDateTime(takenAt),
    );
    throw new UserFacingError("export.errors.unreadableReportPhoto", { photoLabel });
  }
}
