import { Directory, File, Paths } from "expo-file-system";
import type { FileEntry, FileStore } from "@/services/device/file-store";

/** expo-file-system neither creates parent directories nor replaces the target of a copy. */
function prepareTarget(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  if (file.exists) file.delete();
  return file;
}

/** On Android, opening a missing file creates it. */
function getExistingFile(uri: string): File {
  const file = new File(uri);
  if (!file.exists) throw new Error(`No file exists at uri=${uri}.`);
  return file;
}

function writeFile(uri: string, content: string | Uint8Array): void {
  const file = prepareTarget(uri);
  file.write(content);
  // Android writes bytes with one system call, which stops without an error when the disk fills.
  if (typeof content !== "string" && file.size !== content.length) {
    throw new Error(`ENOSPC: wrote ${file.size} of ${content.length} bytes to uri=${uri}.`);
  }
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
    // The declared type omits the null that both platforms return for a missing file.
    getSize: (uri) => new File(uri).size ?? 0,
    getDirectorySize(directoryUri) {
      const directory = new Directory(directoryUri);
      return directory.exists ? (directory.size ?? 0) : 0;
    },
    readText: (uri) => new File(uri).text(),
    readBytes: (uri) => new File(uri).bytes(),
    readBase64: (uri) => new File(uri).base64(),
    readHeader(uri, byteCount) {
      const file = getExistingFile(uri);
      const handle = file.open();
      try {
        return handle.readBytes(Math.min(byteCount, file.size));
      } finally {
        handle.close();
      }
    },
    write: writeFile,
    copy: (sourceUri, targetUri) => getExistingFile(sourceUri).copy(prepareTarget(targetUri)),
    move: (sourceUri, targetUri) => getExistingFile(sourceUri).move(prepareTarget(targetUri)),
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
