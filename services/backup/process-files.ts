import { sumFileSizes, type FileEntry } from "@/services/device/file-store";
import type { ProgressTracker } from "@/services/tasks/progress-tracker";

const MAX_BATCH_FILE_COUNT = 25;
const MAX_BATCH_BYTES = 8_000_000;

/** Calls processFile for each file. It yields between batches, because each yield costs a frame. */
export async function processFiles<File extends FileEntry>(
  files: File[],
  tracker: ProgressTracker,
  processFile: (file: File) => void,
): Promise<void> {
  let batch: File[] = [];
  for (const [index, file] of files.entries()) {
    processFile(file);
    batch.push(file);
    if (batch.length >= MAX_BATCH_FILE_COUNT || sumFileSizes(batch) >= MAX_BATCH_BYTES) {
      batch = [];
      await tracker.advanceStep((index + 1) / files.length);
    }
  }
}
