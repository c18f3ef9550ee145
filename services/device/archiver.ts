import type { FileEntry } from "@/services/device/file-store";

export interface ArchiveControl {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** After an abort, the operation settles only once it has stopped writing. */
  signal?: AbortSignal;
}

/** Reads and writes ZIP files natively, so that no content passes through JavaScript memory. */
export interface Archiver {
  /**
   * Each entry name is relative to its directory in directoryUris. These and the parent directory
   * of archiveUri must exist. Only the first directory may have files as direct children: after it
   * has added a subdirectory, Android prefixes such a file's name with that of its directory.
   */
  zipDirectories(
    directoryUris: string[],
    archiveUri: string,
    control?: ArchiveControl,
  ): Promise<void>;
  /**
   * Returns the raw name and the unpacked size of every entry, directories included, without
   * unpacking. Rejects if the archive's central directory is unreadable.
   */
  listEntries(archiveUri: string): Promise<FileEntry[]>;
  /** Rejects if an entry fails its CRC or leaves directoryUri. */
  unzipArchive(archiveUri: string, directoryUri: string, control?: ArchiveControl): Promise<void>;
}
