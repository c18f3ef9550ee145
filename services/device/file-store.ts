export interface FileEntry {
  /** Relative to the listed directory, with "/" as separator and without percent-encoding. */
  path: string;
  sizeBytes: number;
}

/**
 * Files by absolute, percent-encoded URI; build URIs with joinUri. write, copy and move create
 * missing parent directories and replace an existing target.
 */
export interface FileStore {
  documentDirectory: string;
  /** The system may empty this directory while the app is not running. */
  cacheDirectory: string;
  /** True for a file, false for a directory. */
  exists(uri: string): boolean;
  /** Returns 0 for a missing file. */
  getSize(uri: string): number;
  /** Sums natively, which is much faster than listFiles. Returns 0 for a missing directory. */
  getDirectorySize(directoryUri: string): number;
  readText(uri: string): Promise<string>;
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  /** Returns at most the first byteCount bytes. */
  readHeader(uri: string, byteCount: number): Uint8Array;
  write(uri: string, content: string | Uint8Array): void;
  copy(sourceUri: string, targetUri: string): void;
  move(sourceUri: string, targetUri: string): void;
  /** Removes a file, or a directory with its content. Does nothing if uri does not exist. */
  remove(uri: string): void;
  /** Lists files recursively. A missing directory has none. */
  listFiles(directoryUri: string): FileEntry[];
  /** Returns the names of the direct subdirectories. A missing directory has none. */
  listDirectories(directoryUri: string): string[];
  getFreeBytes(): number;
  /** Returns the MD5 digest in hexadecimal, without loading the file into JavaScript memory. */
  computeChecksum(uri: string): string;
  /** Returns a URI that an image view can load. */
  getDisplayUri(uri: string): string;
}

/** Appends an unencoded relative path to directoryUri. */
export function joinUri(directoryUri: string, relativePath: string): string {
  const encodedPath = relativePath.split("/").map(encodeURIComponent).join("/");
  return `${directoryUri.replace(/\/$/, "")}/${encodedPath}`;
}

/** Converts a file URI to the decoded path that some native libraries require. */
export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ""));
}

export function sumFileSizes(files: FileEntry[]): number {
  return files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);
}

/** Removes a file or directory that nothing refers to. A failure does not fail the caller. */
export function discardFile(fileStore: FileStore, uri: string): void {
  try {
    fileStore.remove(uri);
  } catch {
    // The next start-up cleans the data directories, and the system cleans the cache.
  }
}
