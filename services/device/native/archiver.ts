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
import { createNativeFileStore } from "@/services/device/native/file-store";

const PROGRESS_INTERVAL_MS = 250;

/** The library's own signal option rejects while the native thread still writes, so it is not used. */
async function runOperation(operation: () => Promise<string>, signal?: AbortSignal): Promise<void> {
  const cancelOperation = (): void => void cancel();
  signal?.addEventListener("abort", cancelOperation);
  try {
    await operation();
  } finally {
    signal?.removeEventListener("abort", cancelOperation);
  }
}

/** Progress is the archive's size, because Android's events count a subdirectory as one file. */
async function zipDirectories(
  directoryUris: string[],
  archiveUri: string,
  { onProgress, signal }: ArchiveControl = {},
): Promise<void> {
  const fileStore = createNativeFileStore();
  const totalBytes = directoryUris.reduce((sum, uri) => sum + fileStore.getDirectorySize(uri), 0);
  const timer = setInterval(
    () => onProgress?.(Math.min(fileStore.getSize(archiveUri) / totalBytes, 1)),
    PROGRESS_INTERVAL_MS,
  );
  try {
    // Photos and PDFs are already compressed.
    await runOperation(
      () => zip(directoryUris.map(toFilePath), toFilePath(archiveUri), NO_COMPRESSION),
      signal,
    );
  } finally {
    clearInterval(timer);
  }
}

async function unzipArchive(
  archiveUri: string,
  directoryUri: string,
  { onProgress, signal }: ArchiveControl = {},
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await runOperation(() => unzip(toFilePath(archiveUri), toFilePath(directoryUri)), signal);
  } finally {
    subscription.remove();
  }
}

export function createNativeArchiver(): Archiver {
  return {
    zipDirectories,
    async listEntries(archiveUri) {
      const entries = await listContents(toFilePath(archiveUri));
      return entries.map(({ path, size }) => ({ path, sizeBytes: size }));
    },
    unzipArchive,
  };
}
