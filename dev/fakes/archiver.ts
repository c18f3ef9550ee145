import JSZip from "jszip";
import type { Archiver } from "@/services/device/archiver";
import { joinUri } from "@/services/device/file-store";
import type { FakeEnvironment } from "./environment";

export function createFakeArchiver({ fileStore }: FakeEnvironment): Archiver {
  return {
    async zipDirectory(directoryUri, archiveUri, onProgress) {
      const archive = new JSZip();
      for (const { path } of fileStore.listFiles(directoryUri)) {
        archive.file(path, fileStore.readBytesSync(joinUri(directoryUri, path)));
      }
      const bytes = await archive.generateAsync({ type: "uint8array" }, ({ percent }) =>
        onProgress?.(percent / 100),
      );
      fileStore.write(archiveUri, bytes);
    },
    async unzipArchive(archiveUri, directoryUri, onProgress) {
      const archive = await JSZip.loadAsync(fileStore.readBytesSync(archiveUri));
      const entries = Object.values(archive.files).filter((entry) => !entry.dir);
      for (const [index, entry] of entries.entries()) {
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
