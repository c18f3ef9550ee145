import JSZip from "jszip";
import type { FakeEnvironment } from "@/dev/fakes/environment";
import type { Archiver } from "@/services/device/archiver";
import { joinUri } from "@/services/device/file-store";

function assertNotAborted(signal?: AbortSignal): void {
  if (signal?.aborted) throw new Error("Operation cancelled");
}

export function createFakeArchiver({ fileStore }: FakeEnvironment): Archiver {
  return {
    async zipDirectories(directoryUris, archiveUri, { onProgress, signal } = {}) {
      const archive = new JSZip();
      for (const [index, directoryUri] of directoryUris.entries()) {
        for (const { path } of fileStore.listFiles(directoryUri)) {
          if (index > 0 && !path.includes("/")) {
            throw new Error(`Android would rename path=${path} of directoryUris[${index}].`);
          }
          archive.file(path, fileStore.readBytesSync(joinUri(directoryUri, path)));
        }
      }
      const bytes = await archive.generateAsync({ type: "uint8array" }, ({ percent }) =>
        onProgress?.(percent / 100),
      );
      fileStore.write(archiveUri, bytes);
      assertNotAborted(signal);
    },
    async listEntries(archiveUri) {
      const archive = await JSZip.loadAsync(fileStore.readBytesSync(archiveUri));
      return Promise.all(
        Object.values(archive.files).map(async (entry) => ({
          path: entry.unsafeOriginalName ?? entry.name,
          sizeBytes: (await entry.async("uint8array")).length,
        })),
      );
    },
    async unzipArchive(archiveUri, directoryUri, { onProgress, signal } = {}) {
      const archive = await JSZip.loadAsync(fileStore.readBytesSync(archiveUri), {
        checkCRC32: true,
      });
      const entries = Object.values(archive.files).filter((entry) => !entry.dir);
      for (const [index, entry] of entries.entries()) {
        assertNotAborted(signal);
        if (entry.unsafeOriginalName?.split("/").includes("..")) {
          throw new Error(
            `Found Zip Path Traversal Vulnerability with ${entry.unsafeOriginalName}`,
          );
        }
        fileStore.write(joinUri(directoryUri, entry.name), await entry.async("uint8array"));
        onProgress?.((index + 1) / entries.length);
      }
    },
  };
}
