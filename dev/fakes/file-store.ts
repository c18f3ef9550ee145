import { Buffer } from "buffer";
import SparkMD5 from "spark-md5";
import type { Simulation } from "@/dev/fakes/environment";
import {
  sumFileSizes,
  toFilePath,
  type FileEntry,
  type FileStore,
} from "@/services/device/file-store";

export interface FakeFileStore extends FileStore {
  /** Content by decoded absolute path. */
  files: Map<string, Uint8Array>;
  readBytesSync(uri: string): Uint8Array;
  /** Writes even while the storage is full. */
  setFile(uri: string, bytes: Uint8Array): void;
}

/** Receives the new content of path, or undefined after its removal. */
type ChangeListener = (path: string, bytes: Uint8Array | undefined) => void;

const FREE_BYTES = 64e9;

export function createFakeFileStore(
  simulation: Simulation,
  files = new Map<string, Uint8Array>(),
  onChange?: ChangeListener,
): FakeFileStore {
  function readBytesSync(uri: string): Uint8Array {
    const bytes = files.get(toFilePath(uri));
    if (!bytes) throw new Error(`ENOENT: no such file, uri=${uri}`);
    return bytes;
  }

  function setFile(uri: string, bytes: Uint8Array): void {
    files.set(toFilePath(uri), bytes);
    onChange?.(toFilePath(uri), bytes);
  }

  /** Like a real disk, a full one leaves a partial file behind. */
  function write(uri: string, content: string | Uint8Array): void {
    const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
    const isStorageFull = simulation.getState().isStorageFull && bytes.length > 0;
    setFile(uri, isStorageFull ? bytes.slice(0, bytes.length / 2) : bytes);
    if (isStorageFull) throw new Error(`ENOSPC (No space left on device), uri=${uri}`);
  }

  function getDirectoryPrefix(uri: string): string {
    return toFilePath(uri).replace(/\/?$/, "/");
  }

  function listFiles(directoryUri: string): FileEntry[] {
    const prefix = getDirectoryPrefix(directoryUri);
    return [...files]
      .filter(([path]) => path.startsWith(prefix))
      .map(([path, bytes]) => ({ path: path.slice(prefix.length), sizeBytes: bytes.length }));
  }

  function remove(uri: string): void {
    const prefix = getDirectoryPrefix(uri);
    const paths = files.has(toFilePath(uri))
      ? [toFilePath(uri)]
      : [...files.keys()].filter((path) => path.startsWith(prefix));
    for (const path of paths) {
      files.delete(path);
      onChange?.(path, undefined);
    }
  }

  return {
    files,
    readBytesSync,
    setFile,
    write,
    remove,
    documentDirectory: "file:///documents/",
    cacheDirectory: "file:///cache/",
    exists: (uri) => files.has(toFilePath(uri)),
    getSize: (uri) => files.get(toFilePath(uri))?.length ?? 0,
    getDirectorySize: (directoryUri) => sumFileSizes(listFiles(directoryUri)),
    readText: async (uri) => Buffer.from(readBytesSync(uri)).toString("utf8"),
    readBytes: async (uri) => readBytesSync(uri),
    readBase64: async (uri) => Buffer.from(readBytesSync(uri)).toString("base64"),
    readHeader: (uri, byteCount) => readBytesSync(uri).slice(0, byteCount),
    copy: (sourceUri, targetUri) => write(targetUri, readBytesSync(sourceUri)),
    move(sourceUri, targetUri) {
      setFile(targetUri, readBytesSync(sourceUri));
      remove(sourceUri);
    },
    listFiles,
    listDirectories(directoryUri) {
      const nestedFiles = listFiles(directoryUri).filter(({ path }) => path.includes("/"));
      return [...new Set(nestedFiles.map(({ path }) => path.split("/")[0]))];
    },
    getFreeBytes: () => (simulation.getState().isStorageFull ? 0 : FREE_BYTES),
    computeChecksum: (uri) => SparkMD5.ArrayBuffer.hash(new Uint8Array(readBytesSync(uri)).buffer),
    getDisplayUri: (uri) => uri,
  };
}
