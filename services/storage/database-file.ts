import type { Database } from "@/database/database";
import { assertIntegrity } from "@/database/integrity";
import { getSchemaVersion, migrateDatabase, MIGRATIONS, type Migration } from "@/database/migrate";
import type { DatabaseConnection } from "@/services/device/database-driver";
import type { DeviceServices } from "@/services/device/device-services";
import { discardFile, joinUri, type FileStore } from "@/services/device/file-store";

export const DATABASE_FILE_NAME = "raumfolio.sqlite";
const JOURNAL_FILE_NAME = `${DATABASE_FILE_NAME}-journal`;
const SNAPSHOT_FILE_NAME = "before-migration.sqlite";

/** The position of the big-endian file change counter in the SQLite header. */
export const CHANGE_COUNTER_OFFSET = 24;
const HEADER_BYTE_COUNT = 100;

interface OpenOptions {
  /** Whether a missing or empty database file is initialized. Otherwise it is an error. */
  canCreate: boolean;
  migrations?: Migration[];
}

export function getDatabaseUri(dataDirectory: string): string {
  return joinUri(dataDirectory, DATABASE_FILE_NAME);
}

/** Returns a number that each committed write changes, in SQLite's default journal mode. */
export function readChangeCounter(fileStore: FileStore, databaseUri: string): number {
  const header = fileStore.readHeader(databaseUri, HEADER_BYTE_COUNT);
  return new DataView(header.buffer, header.byteOffset).getUint32(CHANGE_COUNTER_OFFSET);
}

/** The rename ensures that a kill leaves no partial file named SNAPSHOT_FILE_NAME. */
function createSnapshot(fileStore: FileStore, dataDirectory: string): void {
  const partialUri = joinUri(dataDirectory, `${SNAPSHOT_FILE_NAME}.partial`);
  try {
    fileStore.copy(getDatabaseUri(dataDirectory), partialUri);
    fileStore.move(partialUri, joinUri(dataDirectory, SNAPSHOT_FILE_NAME));
  } finally {
    discardFile(fileStore, partialUri);
  }
}

/**
 * Nothing flushes the snapshot to the disk, so a power loss can corrupt it. It must not replace the
 * database then, which SQLite rolls back with its own journal.
 */
function removeCorruptSnapshot(
  { fileStore, databaseDriver }: DeviceServices,
  dataDirectory: string,
): void {
  const snapshotUri = joinUri(dataDirectory, SNAPSHOT_FILE_NAME);
  if (!fileStore.exists(snapshotUri)) return;
  const snapshot = databaseDriver.open(dataDirectory, SNAPSHOT_FILE_NAME);
  const isUsable = isIntactDatabase(snapshot.database);
  snapshot.close();
  if (!isUsable) fileStore.remove(snapshotUri);
}

function isIntactDatabase(database: Database): boolean {
  try {
    assertIntegrity(database);
    return getSchemaVersion(database) > 0;
  } catch {
    return false;
  }
}

/** Reverts a failed or interrupted migration. The database must be closed. */
function revertToSnapshot(fileStore: FileStore, dataDirectory: string): void {
  const snapshotUri = joinUri(dataDirectory, SNAPSHOT_FILE_NAME);
  if (!fileStore.exists(snapshotUri)) return;
  // SQLite would replay the journal of the replaced file into the snapshot.
  fileStore.remove(joinUri(dataDirectory, JOURNAL_FILE_NAME));
  fileStore.move(snapshotUri, getDatabaseUri(dataDirectory));
}

/** Opens, checks and migrates the database. After a failure it is closed and its file unchanged. */
export function openDatabase(
  device: DeviceServices,
  dataDirectory: string,
  { canCreate, migrations = MIGRATIONS }: OpenOptions,
): DatabaseConnection {
  const { fileStore, databaseDriver } = device;
  removeCorruptSnapshot(device, dataDirectory);
  revertToSnapshot(fileStore, dataDirectory);
  if (!canCreate && !fileStore.exists(getDatabaseUri(dataDirectory))) {
    throw new Error(`The database file is missing in dataDirectory=${dataDirectory}.`);
  }

  const connection = databaseDriver.open(dataDirectory, DATABASE_FILE_NAME);
  try {
    assertIntegrity(connection.database);
    const schemaVersion = getSchemaVersion(connection.database);
    if (schemaVersion === 0 && !canCreate) {
      throw new Error(`The database has no schema in dataDirectory=${dataDirectory}.`);
    }
    if (schemaVersion > 0 && schemaVersion < migrations.length)
      createSnapshot(fileStore, dataDirectory);
    migrateDatabase(connection.database, migrations);
    // This must succeed: a remaining snapshot would replace all later writes at the next start-up.
    fileStore.remove(joinUri(dataDirectory, SNAPSHOT_FILE_NAME));
    return connection;
  } catch (error) {
    connection.close();
    revertToSnapshot(fileStore, dataDirectory);
    throw error;
  }
}
