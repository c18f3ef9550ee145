import { findBuilding } from "@/database/buildings";
import { discardFile, joinUri, type FileStore } from "@/services/device/file-store";
import type { PickedFile } from "@/services/device/media-picker";
import type { ImportTarget } from "@/services/documents/import-documents";
import type { Services } from "@/services/services";

// A capture keeps its state on disk, since Android may destroy the app while the camera is open.
const CAPTURE_DIRECTORY = "page-capture";

function getTargetUri({ cacheDirectory }: FileStore): string {
  return joinUri(cacheDirectory, `${CAPTURE_DIRECTORY}/target.json`);
}

function getPagesDirectory({ cacheDirectory }: FileStore): string {
  return joinUri(cacheDirectory, `${CAPTURE_DIRECTORY}/pages`);
}

export function clearPageCapture({ fileStore }: Services): void {
  discardFile(fileStore, joinUri(fileStore.cacheDirectory, CAPTURE_DIRECTORY));
}

export function startPageCapture(services: Services, target: ImportTarget): void {
  clearPageCapture(services);
  services.fileStore.write(getTargetUri(services.fileStore), JSON.stringify(target));
}

/** Returns the pages in the order of capture. Each file is named by its page number. */
export function listCapturedPages({ fileStore }: Services): PickedFile[] {
  const directory = getPagesDirectory(fileStore);
  return fileStore
    .listFiles(directory)
    .map(({ path }) => ({ name: path, uri: joinUri(directory, path) }))
    .sort((first, second) => parseInt(first.name, 10) - parseInt(second.name, 10));
}

export function addCapturedPage(services: Services, page: PickedFile): void {
  const { fileStore } = services;
  const pageNumber = listCapturedPages(services).length + 1;
  fileStore.move(page.uri, joinUri(getPagesDirectory(fileStore), `${pageNumber}.jpg`));
}

/**
 * Adds the camera's undelivered page to the capture that was running when the app last ended.
 * Resolves to the capture's target, or to null if there is no page to save.
 */
export async function recoverPageCapture(services: Services): Promise<ImportTarget | null> {
  const { database, fileStore, mediaPicker } = services;
  if (!fileStore.exists(getTargetUri(fileStore))) return null;

  for (const page of await mediaPicker.getPendingImages()) addCapturedPage(services, page);
  if (listCapturedPages(services).length > 0) {
    const target: ImportTarget = JSON.parse(await fileStore.readText(getTargetUri(fileStore)));
    if (findBuilding(database, target.buildingId)) return target;
  }
  clearPageCapture(services);
  return null;
}
