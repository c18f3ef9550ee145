export const MANIFEST_ENTRY = "manifest.json";
export const DATABASE_ENTRY = "database.sqlite";
export const SETTINGS_ENTRY = "settings.json";

/** Returns false if path is absolute or has a parent segment, with either separator. */
export function isContainedPath(path: string): boolean {
  return !/^([/\\]|[a-z]:)/i.test(path) && !path.split(/[/\\]/).includes("..");
}

/**
 * Returns the prefix of the manifest's entry, or undefined if there is none. It is "" as written,
 * and "<directory>/" after a file manager has unpacked the backup and compressed it again.
 */
export function findRootPrefix(entryPaths: string[]): string | undefined {
  if (entryPaths.includes(MANIFEST_ENTRY)) return "";
  return entryPaths
    .find((path) => path.endsWith(`/${MANIFEST_ENTRY}`))
    ?.slice(0, -MANIFEST_ENTRY.length);
}

/** An export's ZIP always holds a PDF and a JSON file with the same base name. */
export function isExportArchive(entryPaths: string[]): boolean {
  const pdfPath = entryPaths.find((path) => path.endsWith(".pdf"));
  return pdfPath !== undefined && entryPaths.includes(pdfPath.replace(/pdf$/, "json"));
}
