// Writes the demo data as a database and a backup of the current format and schema version.
// It overwrites that version's fixture, so run it only while the version is unreleased.
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { loadDemoData } from "@/dev/demo";
import { CURRENT_FIXTURE_NAME, FIXTURES_DIRECTORY } from "@/dev/testing/storage-fixtures";
import { createBackupBytes } from "@/dev/testing/test-backups";
import { createTestServices } from "@/dev/testing/test-services";
import { DATABASE_FILE_NAME, getDatabaseUri } from "@/services/storage/database-file";
import { getFileUri, listStoredFiles } from "@/services/storage/stored-files";
import { refreshDirectory } from "@/services/trades/refresh-directory";

/** Stored files are opaque to a backup, so truncating them keeps the fixture small at no cost. */
const MAX_FILE_BYTES = 256;

async function generateFixtures(): Promise<void> {
  const services = await createTestServices();
  const { dataDirectory, fileStore } = services;
  await loadDemoData(services);
  await refreshDirectory(services, "plumbing");
  for (const file of listStoredFiles(fileStore, dataDirectory)) {
    const uri = getFileUri(services, file.path);
    fileStore.write(uri, fileStore.readHeader(uri, MAX_FILE_BYTES));
  }

  const outputDirectory = path.join(FIXTURES_DIRECTORY, CURRENT_FIXTURE_NAME);
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, "backup.zip"), await createBackupBytes(services));
  writeFileSync(
    path.join(outputDirectory, DATABASE_FILE_NAME),
    fileStore.readBytesSync(getDatabaseUri(dataDirectory)),
  );
  console.log(`Wrote ${outputDirectory}`);
}

void generateFixtures();
