import { createId } from "@/database/ids";
import { joinUri, type FileStore } from "@/services/device/file-store";

/** Writes a uniquely named file to the cache directory and returns its URI. */
export function writeCacheFile(
  fileStore: FileStore,
  name: string,
  content: string | Uint8Array,
): string {
  const uri = joinUri(fileStore.cacheDirectory, `${createId()}-${name}`);
  fileStore.write(uri, content);
  return uri;
}
