import { createId } from "@/database/ids";
import { joinUri, type FileStore } from "@/services/device/file-store";

/** Writes a printed PDF to the cache directory that expo-print uses, and returns its URI. */
export function storePrintedPdf(fileStore: FileStore, content: string | Uint8Array): string {
  const uri = joinUri(fileStore.cacheDirectory, `Print/${createId()}.pdf`);
  fileStore.write(uri, content);
  return uri;
}
