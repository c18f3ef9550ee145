import isEqual from "fast-deep-equal";
import type { Database } from "@/database/database";
import { listReferencedPaths } from "@/database/file-references";
import { countRowsByTable } from "@/database/integrity";
import { getSchemaVersion, MIGRATIONS } from "@/database/migrate";
import {
  DATABASE_ENTRY,
  findRootPrefix,
  isContainedPath,
  isExportArchive,
  SETTINGS_ENTRY,
} from "@/domain/backup/entry-paths";
import {
  BACKUP_FORMAT_VERSION,
  manifestHeaderSchema,
  manifestSchema,
  type BackupManifest,
  type ManifestEntry,
} from "@/domain/backup/manifest";
import { parseJson } from "@/domain/json";
import { toStoredPath } from "@/services/backup/archive-layout";
import type { DeviceServices } from "@/services/device/device-services";
import { sumFileSizes, type FileStore } from "@/services/device/file-store";
import { UserFacingError } from "@/services/errors";

const ZIP_SIGNATURE = "PK";
/** Enough for about 200,000 files. */
const MAX_MANIFEST_BYTES = 50_000_000;

/** Checks the entry names without unpacking anything. */
export async function inspectArchive(
  { archiver, fileStore }: DeviceServices,
  archiveUri: string,
): Promise<{ rootPrefix: string; unpackedBytes: number }> {
  const signature = String.fromCharCode(...fileStore.readHeader(archiveUri, ZIP_SIGNATURE.length));
  if (!ZIP_SIGNATURE.startsWith(signature)) throw new UserFacingError("backup.errors.notBackup");

  // The central directory is at the end of a ZIP file, so truncation always removes it.
  const entries = await archiver.listEntries(archiveUri).catch(() => []);
  if (entries.length === 0) throw new UserFacingError("backup.errors.truncated");

  const paths = entries.map(({ path }) => path);
  if (!paths.every(isContainedPath)) throw new UserFacingError("backup.errors.unsafePath");

  const rootPrefix = findRootPrefix(paths);
  const hasBackupEntry = [DATABASE_ENTRY, SETTINGS_ENTRY].some((entry) =>
    paths.includes((rootPrefix ?? "") + entry),
  );
  if (!hasBackupEntry) {
    throw new UserFacingError(
      isExportArchive(paths) ? "backup.errors.exportArchive" : "backup.errors.notBackup",
    );
  }
  if (rootPrefix === undefined) throw new UserFacingError("backup.errors.missingFile");
  return { rootPrefix, unpackedBytes: sumFileSizes(entries) };
}

export async function readManifest(
  fileStore: FileStore,
  manifestUri: string,
): Promise<BackupManifest> {
  if (fileStore.getSize(manifestUri) > MAX_MANIFEST_BYTES)
    throw new UserFacingError("backup.errors.damaged");
  const json = parseJson(await fileStore.readText(manifestUri));

  const header = manifestHeaderSchema.safeParse(json).data;
  if (!header) throw new UserFacingError("backup.errors.damaged");
  if (header.formatVersion > BACKUP_FORMAT_VERSION)
    throw new UserFacingError("backup.errors.newerVersion");

  const manifest = manifestSchema.safeParse(json).data;
  if (!manifest) throw new UserFacingError("backup.errors.damaged");
  if (manifest.schemaVersion > MIGRATIONS.length)
    throw new UserFacingError("backup.errors.newerVersion");

  const paths = manifest.files.map(({ path }) => path);
  if (!paths.every(isContainedPath)) throw new UserFacingError("backup.errors.unsafePath");
  if (
    !paths.includes(DATABASE_ENTRY) ||
    !paths.includes(SETTINGS_ENTRY) ||
    paths.length !== manifest.fileCount
  ) {
    throw new UserFacingError("backup.errors.missingFile");
  }
  if (sumFileSizes(manifest.files) !== manifest.totalBytes)
    throw new UserFacingError("backup.errors.damaged");
  return manifest;
}

export function verifyFile(
  fileStore: FileStore,
  uri: string,
  { sizeBytes, md5 }: ManifestEntry,
): void {
  if (!fileStore.exists(uri)) throw new UserFacingError("backup.errors.missingFile");
  if (fileStore.getSize(uri) !== sizeBytes || fileStore.computeChecksum(uri) !== md5) {
    throw new UserFacingError("backup.errors.damaged");
  }
}

/** Compares database, before any migration, with manifest. */
export function verifyDatabase(database: Database, manifest: BackupManifest): void {
  if (
    getSchemaVersion(database) !== manifest.schemaVersion ||
    !isEqual(countRowsByTable(database), manifest.rowCounts)
  ) {
    throw new UserFacingError("backup.errors.damaged");
  }
  const entryPaths = [...manifest.files.map(({ path }) => path), ...manifest.lostPaths];
  const listedPaths = new Set(entryPaths.map(toStoredPath));
  for (const path of listReferencedPaths(database)) {
    // The app would later share or delete the file that such a row names.
    if (!isContainedPath(path)) throw new UserFacingError("backup.errors.unsafePath");
    if (!listedPaths.has(path)) throw new UserFacingError("backup.errors.missingFile");
  }
}
