import { FILES_DIRECTORY } from "@/services/storage/stored-files";

// The archiver reads FILES_DIRECTORY in place, and does not put its name into the entry names.

export function toEntryPath(storedPath: string): string {
  return storedPath.slice(`${FILES_DIRECTORY}/`.length);
}

export function toStoredPath(entryPath: string): string {
  return `${FILES_DIRECTORY}/${entryPath}`;
}
