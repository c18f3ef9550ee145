import type { Formatters } from "@/domain/formatters";
import type { FileStore } from "@/services/device/file-store";
import { UserFacingError } from "@/services/errors";

/** Covers ZIP headers, the manifest, partly filled disk blocks and SQLite's journal. */
const RESERVE_BYTES = 20_000_000;

/** Throws a message that tells the user how much storage to free. */
export function assertSpaceForOperation(
  fileStore: FileStore,
  { formatByteSize }: Formatters,
  operation: "backup" | "restore",
  contentBytes: number,
): void {
  const missingBytes = contentBytes + RESERVE_BYTES - fileStore.getFreeBytes();
  if (missingBytes > 0) {
    throw new UserFacingError(`backup.errors.${operation}Space`, {
      size: formatByteSize(missingBytes),
    });
  }
}
