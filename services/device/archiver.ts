/** Receives the completed fraction, from 0 to 1. */
export type ArchiveProgressListener = (fraction: number) => void;

/** Reads and writes ZIP files natively, so that no content passes through JavaScript memory. */
export interface Archiver {
  /** Entry names are relative to directoryUri. The parent directory of archiveUri must exist. */
  zipDirectory(
    directoryUri: string,
    archiveUri: string,
    onProgress?: ArchiveProgressListener,
  ): Promise<void>;
  /** Rejects if the archive is damaged or has an entry that leaves directoryUri. */
  unzipArchive(
    archiveUri: string,
    directoryUri: string,
    onProgress?: ArchiveProgressListener,
  ): Promise<void>;
}
