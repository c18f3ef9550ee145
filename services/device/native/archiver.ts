import { NO_COMPRESSION, subscribe, unzip, zip } from "react-native-zip-archive";
import type { ArchiveProgressListener, Archiver } from "@/services/device/archiver";
import { toFilePath } from "@/services/device/file-store";

async function runWithProgress(
  operation: () => Promise<string>,
  onProgress?: ArchiveProgressListener,
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

export function createNativeArchiver(): Archiver {
  return {
    // Photos and PDFs are already compressed.
    zipDirectory: (directoryUri, archiveUri, onProgress) =>
      runWithProgress(
        () => zip(toFilePath(directoryUri), toFilePath(archiveUri), NO_COMPRESSION),
        onProgress,
      ),
    unzipArchive: (archiveUri, directoryUri, onProgress) =>
      runWithProgress(() => unzip(toFilePath(archiveUri), toFilePath(directoryUri)), onProgress),
  };
}
