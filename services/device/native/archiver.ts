import {
  cancel,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from "react-native-zip-archive";
import type { ArchiveControl, Archiver } from "@/services/device/archiver";
import { toFilePath } from "@/services/device/file-store";

/** The library's own signal option rejects while the native thread still writes, so it is not used. */
async function runOperation(
  operation: () => Promise<string>,
  { onProgress, signal }: ArchiveControl = {},
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  const cancelOperation = (): void => void cancel();
  signal?.addEventListener("abort", cancelOperation);
  try {
    await operation();
  } finally {
    signal?.removeEventListener("abort", cancelOperation);
    subscription.remove();
  }
}

export function createNativeArchiver(): Archiver {
  return {
    // Photos and PDFs are already compressed.
    zipDirectories: (directoryUris, archiveUri, control) =>
      runOperation(
        () => zip(directoryUris.map(toFilePath), toFilePath(archiveUri), NO_COMPRESSION),
        control,
      ),
    async listEntries(archiveUri) {
      const entries = await listContents(toFilePath(archiveUri));
      return entries.map(({ path, size }) => ({ path, sizeBytes: size }));
    },
    unzipArchive: (archiveUri, directoryUri, control) =>
      runOperation(() => unzip(toFilePath(archiveUri), toFilePath(directoryUri)), control),
  };
}
