import { Directory, File, Paths } from "expo-file-system";
import type { FileEntry, FileStore } from "@/services/device/file-store";

/** expo-file-system neither creates parent directories nor replaces the target of a copy. */
function prepareTarget(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  if (file.exists) file.delete();
  return file;
}

function listDirectory(directory: Directory, pathPrefix: string): FileEntry[] {
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory
        ? listDirectory(entry, `${pathPrefix}${entry.name}/`)
        : [{ path: pathPrefix + entry.name, sizeBytes: entry.size }],
    );
}

export function createNativeFileStore(): FileStore {
  return {
    documentDirectory: Paths.document.uri,
    cacheDirectory: Paths.cache.uri,
    exists: (uri) => new File(uri).exists,
    getSize: (uri) => new File(uri).size,
    readText: (uri) => new File(uri).text(),
    readBytes: (uri) => new File(uri).bytes(),
    readBase64: (uri) => new File(uri).base64(),
    readHeader(uri, byteCount) {
      const file = new File(uri);
      const handle = file.open();
      try {
        return handle.readBytes(Math.min(byteCount, file.size));
      } finally {
        handle.close();
      }
    },
    write: (uri, content) => prepareTarget(uri).write(content),
    copy: (sourceUri, targetUri) => new File(sourceUri).copy(prepareTarget(targetUri)),
    move: (sourceUri, targetUri) => new File(sourceUri).move(prepareTarget(targetUri)),
    remove(uri) {
      const directory = new Directory(uri);
      const entry = directory.exists ? directory : new File(uri);
      if (entry.exists) entry.delete();
    },
    listFiles(directoryUri) {
      const directory = new Directory(directoryUri);
      return directory.exists ? listDirectory(directory, "") : [];
    },
    listDirectories(directoryUri) {
      const directory = new Directory(directoryUri);
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof Directory).map(({ name }) => name);
    },
    getFreeBytes: () => Paths.availableDiskSpace,
    computeChecksum(uri) {
      const { md5 } = new File(uri);
      if (md5 === null) throw new Error(`Cannot read uri=${uri} to compute its checksum.`);
      return md5;
    },
    getDisplayUri: (uri) => uri,
  };
}
