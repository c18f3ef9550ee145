import type { Database } from "@/database/database";
import { listReferencedPaths } from "@/database/file-references";
import { getSchemaVersion, migrateDatabase } from "@/database/migrate";
import type { DatabaseConnection } from "@/services/device/database-driver";
import type { DeviceServices } from "@/services/device/device-services";
import { joinUri } from "@/services/device/file-store";
import { getActiveDataDirectory } from "@/services/storage/data-directory";
import { FILES_DIRECTORY } from "@/services/storage/stored-files";

export interface Storage {
  /** URI of the directory that holds the database and every stored file. */
  dataDirectory: string;
  connection: DatabaseConnection;
  database: Database;
}

const DATABASE_FILE_NAME = "raumfolio.sqlite";

/** Opens and migrates the active database, and removes the files that no row refers to. */
export async function openStorage(device: DeviceServices): Promise<Storage> {
  const { fileStore, databaseDriver } = device;
  const dataDirectory = await getActiveDataDirectory(device);
  const storedPaths = fileStore
    .listFiles(joinUri(dataDirectory, FILES_DIRECTORY))
    .map(({ path }) => `${FILES_DIRECTORY}/${path}`);

  const connection = databaseDriver.open(dataDirectory, DATABASE_FILE_NAME);
  const { database } = connection;
  try {
    if (getSchemaVersion(database) === 0 && storedPaths.length > 0) {
      throw new Error(`The database is missing although fileCount=${storedPaths.length}.`);
    }
    migrateDatabase(database);
    const referencedPaths = listReferencedPaths(database);
    for (const path of storedPaths) {
      if (!referencedPaths.has(path)) fileStore.remove(joinUri(dataDirectory, path));
    }
  } catch (error) {
    connection.close();
    throw error;
  }
  return { dataDirectory, connection, database };
}
