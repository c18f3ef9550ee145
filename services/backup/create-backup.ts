import { listReferencedPaths } from "@/database/file-references";
import { assertIntegrity, countRowsByTable } from "@/database/integrity";
import { getSchemaVersion } from "@/database/migrate";
import { DATABASE_ENTRY, MANIFEST_ENTRY, SETTINGS_ENTRY } from "@/domain/backup/entry-paths";
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  type BackupManifest,
  type ManifestEntry,
} from "@/domain/backup/manifest";
import { getCurrentInstant, getToday } from "@/domain/dates";
import { EXPORT_MIME_TYPES } from "@/domain/export/export-options";
import { createFileName } from "@/domain/file-names";
import { toEntryPath } from "@/services/backup/archive-layout";
import { assertSpaceForOperation } from "@/services/backup/free-space";
import { processFiles } from "@/services/backup/process-files";
import { discardFile, joinUri, sumFileSizes, type FileEntry } from "@/services/device/file-store";
import { createExportFile, type ExportFile } from "@/services/export/export-cache";
import type { Services } from "@/services/services";
import { getLocalization } from "@/services/settings/localization";
import { updateSettings } from "@/services/settings/settings";
import { getDatabaseUri, readChangeCounter } from "@/services/storage/database-file";
import {
  FILES_DIRECTORY,
  getFileUri,
  listStoredFiles,
  measureUsedBytes,
} from "@/services/storage/stored-files";
import {
  createProgressTracker,
  type ProgressTracker,
  type TaskControl,
} from "@/services/tasks/progress-tracker";

export interface BackupFile extends ExportFile {
  sizeBytes: number;
  /** The number of files that a row refers to but that are not on this phone. */
  lostFileCount: number;
}

/** The user's data at one moment. Each path is an entry name. */
interface Snapshot extends Pick<
  BackupManifest,
  "createdAt" | "schemaVersion" | "rowCounts" | "lostPaths"
> {
  directoryUris: string[];
  files: (FileEntry & { uri: string })[];
}

const STEP_COUNT = 2;

/** Synchronous, so that no write falls between the copy of the database and the list of its files. */
function captureSnapshot(services: Services, stagingDirectory: string): Snapshot {
  const { database, dataDirectory, fileStore } = services;
  assertIntegrity(database);
  fileStore.copy(getDatabaseUri(dataDirectory), joinUri(stagingDirectory, DATABASE_ENTRY));
  fileStore.write(
    joinUri(stagingDirectory, SETTINGS_ENTRY),
    JSON.stringify(services.settings.getState()),
  );

  const hasStoredFiles = listStoredFiles(fileStore, dataDirectory).length > 0;
  const directoryUris = hasStoredFiles
    ? [stagingDirectory, getFileUri(services, FILES_DIRECTORY)]
    : [stagingDirectory];
  return {
    createdAt: getCurrentInstant(),
    schemaVersion: getSchemaVersion(database),
    rowCounts: countRowsByTable(database),
    lostPaths: listLostPaths(services).map(toEntryPath),
    directoryUris,
    files: directoryUris.flatMap((directoryUri) =>
      fileStore
        .listFiles(directoryUri)
        .map((file) => ({ ...file, uri: joinUri(directoryUri, file.path) })),
    ),
  };
}

function listLostPaths(services: Services): string[] {
  return [...listReferencedPaths(services.database)].filter(
    (path) => !services.fileStore.exists(getFileUri(services, path)),
  );
}

async function buildManifest(
  { deviceInfo, fileStore }: Services,
  snapshot: Snapshot,
  tracker: ProgressTracker,
): Promise<BackupManifest> {
  const files: ManifestEntry[] = [];
  await processFiles(snapshot.files, tracker, ({ path, sizeBytes, uri }) => {
    files.push({ path, sizeBytes, md5: fileStore.computeChecksum(uri) });
  });
  return {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    schemaVersion: snapshot.schemaVersion,
    appVersion: deviceInfo.appVersion,
    createdAt: snapshot.createdAt,
    rowCounts: snapshot.rowCounts,
    fileCount: files.length,
    totalBytes: sumFileSizes(files),
    files,
    lostPaths: snapshot.lostPaths,
  };
}

/** The archiver reads the stored files in place, so one may have been deleted since the snapshot. */
async function assertArchiveComplete(
  { archiver }: Services,
  archiveUri: string,
  files: FileEntry[],
): Promise<void> {
  const entries = await archiver.listEntries(archiveUri);
  const sizeByPath = new Map(entries.map(({ path, sizeBytes }) => [path, sizeBytes]));
  const missingFile = files.find(({ path, sizeBytes }) => sizeByPath.get(path) !== sizeBytes);
  if (missingFile)
    throw new Error(`The archive has no complete entry for path=${missingFile.path}.`);
}

async function writeBackup(
  services: Services,
  archiveUri: string,
  stagingDirectory: string,
  control?: TaskControl,
): Promise<void> {
  const { archiver, dataDirectory, fileStore } = services;
  const { t, formatters } = getLocalization(services);
  const tracker = createProgressTracker(STEP_COUNT, control);

  await tracker.startStep(t("backup.steps.reading"));
  const stagingBytes = fileStore.getSize(getDatabaseUri(dataDirectory));
  assertSpaceForOperation(
    fileStore,
    formatters,
    "backup",
    measureUsedBytes(services) + stagingBytes,
  );
  const snapshot = captureSnapshot(services, stagingDirectory);
  const manifest = await buildManifest(services, snapshot, tracker);
  fileStore.write(joinUri(stagingDirectory, MANIFEST_ENTRY), JSON.stringify(manifest, null, 2));

  await tracker.startStep(t("backup.steps.packing"));
  await archiver.zipDirectories(snapshot.directoryUris, archiveUri, {
    onProgress: tracker.reportStepFraction,
    signal: control?.signal,
  });
  discardFile(fileStore, stagingDirectory);
  await assertArchiveComplete(services, archiveUri, manifest.files);
  await tracker.advanceStep(1);
}

/** Creates the backup in the cache, and records it as the last one. */
export async function createBackup(services: Services, control?: TaskControl): Promise<BackupFile> {
  const { dataDirectory, fileStore } = services;
  // Read first, so that a write during the backup counts as a later change.
  const lastBackup = {
    createdAt: getCurrentInstant(),
    changeCounter: readChangeCounter(fileStore, getDatabaseUri(dataDirectory)),
  };
  const fileName = createFileName(
    [getLocalization(services).t("backup.fileName", { date: getToday() })],
    "zip",
  );
  const file = await createExportFile(
    fileStore,
    { fileName, mimeType: EXPORT_MIME_TYPES.zip },
    (uri, outputDirectory) =>
      writeBackup(services, uri, joinUri(outputDirectory, "staging"), control),
  );
  const backupFile = {
    ...file,
    sizeBytes: fileStore.getSize(file.uri),
    lostFileCount: listLostPaths(services).length,
  };
  await updateSettings(services, { lastBackup });
  return backupFile;
}
