import type { StoredDocument } from "@/database/schema/documents";
import { getToday } from "@/domain/dates";
import { createPageImage } from "@/domain/pdf/parts/images";
import { createTitleFromFileName } from "@/domain/titles";
import type { PickedFile } from "@/services/device/media-picker";
import { addDocument } from "@/services/documents/documents";
import { embedPhoto, FULL_WIDTH_PHOTO_SIDE_PX } from "@/services/pdf/embed-photos";
import { printPdf } from "@/services/pdf/print-pdf";
import { compressImage } from "@/services/photos/store-image";
import type { Services } from "@/services/services";
import { getLocalization } from "@/services/settings/localization";
import { createProgressTracker } from "@/services/tasks/progress-tracker";

/** All pages are in memory as base64 while the PDF is printed, and the PDF must stay within the size limit. */
export const MAX_CAMERA_PAGE_COUNT = 20;

/** The long side of A4 at 300 dpi. */
const PAGE_JPEG_OPTIONS = { maxSidePx: 3508, quality: 0.85 };

export type ImportTarget = Pick<StoredDocument, "buildingId" | "category">;

export interface ImportResult {
  documents: StoredDocument[];
  failures: { fileName: string; error: unknown }[];
}

function createDefaultTitle(services: Services): string {
  const { t, formatters } = getLocalization(services);
  return t("documents.defaultTitle", { date: formatters.formatDate(getToday()) });
}

/** Adds one document per file, titled after its name. A failed file does not stop the others. */
async function importBatch(
  services: Services,
  target: ImportTarget,
  files: PickedFile[],
  prepareFile: (file: PickedFile) => Promise<{ uri: string }>,
): Promise<ImportResult> {
  const result: ImportResult = { documents: [], failures: [] };
  const progress = createProgressTracker(files.length);
  for (const file of files) {
    await progress.startStep(file.name);
    const title = createTitleFromFileName(file.name) ?? createDefaultTitle(services);
    try {
      const { uri } = await prepareFile(file);
      result.documents.push(addDocument(services, uri, { ...target, title }));
    } catch (error) {
      result.failures.push({ fileName: file.name, error });
    }
  }
  return result;
}

/** Stores files unchanged. */
export function importDocumentFiles(
  services: Services,
  target: ImportTarget,
  files: PickedFile[],
): Promise<ImportResult> {
  return importBatch(services, target, files, async (file) => file);
}

/** Stores images as JPEG, without the location that the library's originals contain. */
export function importLibraryImages(
  services: Services,
  target: ImportTarget,
  images: PickedFile[],
): Promise<ImportResult> {
  return importBatch(services, target, images, (image) =>
    compressImage(services, image, PAGE_JPEG_OPTIONS),
  );
}

async function printPages(services: Services, pages: PickedFile[], title: string): Promise<string> {
  const dataUris: string[] = [];
  for (const page of pages)
    dataUris.push(await embedPhoto(services, page.uri, FULL_WIDTH_PHOTO_SIDE_PX));
  const { language } = getLocalization(services).formatters;
  return printPdf(services, {
    title,
    language,
    footerText: "",
    chapters: [dataUris.map(createPageImage)],
  });
}

/** Adds pages as one document: a JPEG for a single page, otherwise a PDF. The caller removes the page files. */
export async function importCameraPages(
  services: Services,
  target: ImportTarget,
  pages: PickedFile[],
): Promise<StoredDocument> {
  const title = createDefaultTitle(services);
  const uri =
    pages.length === 1
      ? (await services.imageProcessor.resizeToJpeg(pages[0].uri, PAGE_JPEG_OPTIONS)).uri
      : await printPages(services, pages, title);
  return addDocument(services, uri, { ...target, title });
}
