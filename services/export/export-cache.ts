import { createId } from "@/database/ids";
import { joinUri, type FileStore } from "@/services/device/file-store";
import type { SharedFile } from "@/services/device/share-sheet";

export interface ExportFile extends SharedFile {
  fileName: string;
}

const EXPORTS_DIRECTORY = "exports";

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
