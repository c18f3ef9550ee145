import type { Database } from "@/database/database";
import { listReferencedPaths } from "@/database/file-references";
import { discardFile, joinUri, type FileEntry, type FileStore } from "@/services/device/file-store";
import { UserFacingError } from "@/services/errors";
import type { Services } from "@/services/services";

export const FILES_DIRECTORY = "buildings";

/** A file to store at path: a copy of sourceUri, or the given content. */
export type NewFile =
  { path: string; sourceUri: string } | { path: string; content: string | Uint8Array };

/** Returns a path such as buildings/<buildingId>/photos/<id>.jpg, relative to the data directory. */
export function buildFilePath(buildingId: string, collection: string, fileName: string): string {
  return `${FILES_DIRECTORY}/${buildingId}/${collection}/${fileName}`;
}

export function getFileUri({ dataDirectory }: Services, path: string): string {
  return joinUri(dataDirectory, path);
}

export function assertFreeSpace(fileStore: FileStore, requiredBytes: number): void {
  if (fileStore.getFreeBytes() < requiredBytes)
    throw new UserFacingError("common.errors.storageFull");
}

function removeFiles(services: Services, paths: string[]): void {
  for (const path of paths) discardFile(services.fileStore, getFileUri(services, path));
}

/**
 * Writes files, then runs writeRows in a transaction. If either fails, the files are removed.
 * Every path must be new: a failure would otherwise remove a file that a row refers to.
 */
export function storeFiles<Result>(
  services: Services,
  files: NewFile[],
  writeRows: (transaction: Database) => Result,
): Result {
  try {
    for (const file of files) {
      const uri = getFileUri(services, file.path);
      if ("content" in file) services.fileStore.write(uri, file.content);
      else services.fileStore.copy(file.sourceUri, uri);
    }
    return services.database.transaction(writeRows);
  } catch (error) {
    removeFiles(
      services,
      files.map((file) => file.path),
    );
    throw error;
  }
}

/** Runs deleteRows in a transaction, then removes every file that lost its row, cascades included. */
export function deleteWithFiles(
  services: Services,
  deleteRows: (transaction: Database) => void,
): void {
  const unreferencedPaths = services.database.transaction((transaction) => {
    const previousPaths = listReferencedPaths(transaction);
    deleteRows(transaction);
    const remainingPaths = listReferencedPaths(transaction);
    return [...previousPaths].filter((path) => !remainingPaths.has(path));
  });
  removeFiles(services, unreferencedPaths);
}

/** Returns the files on disk, with paths relative to dataDirectory. */
export function listStoredFiles(fileStore: FileStore, dataDirectory: string): FileEntry[] {
  return fileStore
    .listFiles(joinUri(dataDirectory, FILES_DIRECTORY))
    .map((file) => ({ ...file, path: `${FILES_DIRECTORY}/${file.path}` }));
}

/** Removes the files that an interrupted write or deletion left without a row. */
export function removeUnreferencedFiles(services: Services): void {
  const referencedPaths = listReferencedPaths(services.database);
  const unreferencedPaths = listStoredFiles(services.fileStore, services.dataDirectory)
    .map(({ path }) => path)
    .filter((path) => !referencedPaths.has(path));
  removeFiles(services, unreferencedPaths);
}

/** Returns the size of the database and all stored files. */
export function measureUsedBytes({ fileStore, dataDirectory }: Services): number {
  return fileStore.getDirectorySize(dataDirectory);
}
