import { createId } from "@/database/ids";
import { joinUri, type FileStore } from "@/services/device/file-store";
import type { SharedFile } from "@/services/device/share-sheet";
import { assertFreeSpace } from "@/services/storage/stored-files";

export interface ExportFile extends SharedFile {
  fileName: string;
}

const EXPORTS_DIRECTORY = "exports";
/** Room for one downscaled photo. The image library does not report a full disk as such. */
const MIN_FREE_BYTES = 2_000_000;

export function clearExportCache(fileStore: FileStore): void {
  fileStore.remove(joinUri(fileStore.cacheDirectory, EXPORTS_DIRECTORY));
}

/**
 * Removes earlier exports, then lets writeFile create the file at uri. If writeFile rejects,
 * everything that it wrote to outputDirectory, the parent of uri, is removed.
 */
export async function createExportFile(
  fileStore: FileStore,
  { fileName, mimeType }: Omit<ExportFile, "uri">,
  writeFile: (uri: string, outputDirectory: string) => Promise<void> | void,
): Promise<ExportFile> {
  clearExportCache(fileStore);
  assertFreeSpace(fileStore, MIN_FREE_BYTES);
  // A canceled export can still be finishing a native call, so each export has its own directory.
  const outputDirectory = joinUri(fileStore.cacheDirectory, `${EXPORTS_DIRECTORY}/${createId()}`);
  const uri = joinUri(outputDirectory, fileName);
  try {
    await writeFile(uri, outputDirectory);
  } catch (error) {
    fileStore.remove(outputDirectory);
    throw error;
  }
  return { uri, fileName, mimeType };
}
