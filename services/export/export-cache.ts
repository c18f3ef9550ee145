import { createId } from "@/database/ids";
import { discardFile, joinUri, type FileStore } from "@/services/device/file-store";
import type { SharedFile } from "@/services/device/share-sheet";

export interface ExportFile extends SharedFile {
  fileName: string;
}

const EXPORTS_DIRECTORY = "exports";
/** Each export has a directory named by its id. One can start while another screen's still runs. */
const runningExportIds = new Set<string>();

export function clearExportCache(fileStore: FileStore): void {
  discardFile(fileStore, joinUri(fileStore.cacheDirectory, EXPORTS_DIRECTORY));
}

function removeFinishedExports(fileStore: FileStore, exportsDirectory: string): void {
  for (const exportId of fileStore.listDirectories(exportsDirectory)) {
    if (!runningExportIds.has(exportId))
      discardFile(fileStore, joinUri(exportsDirectory, exportId));
  }
}

/**
 * Removes finished exports, then lets writeFile create the file at uri. If writeFile rejects,
 * everything that it wrote to outputDirectory, the parent of uri, is removed.
 */
export async function createExportFile(
  fileStore: FileStore,
  { fileName, mimeType }: Omit<ExportFile, "uri">,
  writeFile: (uri: string, outputDirectory: string) => Promise<void> | void,
): Promise<ExportFile> {
  const exportsDirectory = joinUri(fileStore.cacheDirectory, EXPORTS_DIRECTORY);
  removeFinishedExports(fileStore, exportsDirectory);
  const exportId = createId();
  const outputDirectory = joinUri(exportsDirectory, exportId);
  const uri = joinUri(outputDirectory, fileName);
  runningExportIds.add(exportId);
  try {
    await writeFile(uri, outputDirectory);
  } catch (error) {
    discardFile(fileStore, outputDirectory);
    throw error;
  } finally {
    runningExportIds.delete(exportId);
  }
  return { uri, fileName, mimeType };
}
