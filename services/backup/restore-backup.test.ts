import JSZip from "jszip";
import { MIGRATIONS } from "@/database/migrate";
import { photos } from "@/database/schema/photos";
import {
  createBackupBytes,
  readUserData,
  restoreBackupBytes,
  stageBackupBytes,
} from "@/dev/testing/test-backups";
import { createPdfBytes } from "@/dev/testing/test-documents";
import { createQueuedInquiry, getTestInquiry } from "@/dev/testing/test-inquiries";
import { createTestProperty } from "@/dev/testing/test-property";
import { createTestServices } from "@/dev/testing/test-services";
import { BACKUP_FORMAT_VERSION } from "@/domain/backup/manifest";
import { toEntryPath } from "@/services/backup/archive-layout";
import { activateBackup, discardStagedBackup } from "@/services/backup/restore-backup";
import { createExport } from "@/services/export/create-export";
import { updateSettings } from "@/services/settings/settings";
import { deleteAllData } from "@/services/storage/delete-all-data";

let oldPhone;
let newPhone;
let property;
let photoEntry;
beforeEach(async () => {
  oldPhone = await createTestServices();
  property = createTestProperty(oldPhone);
  photoEntry = toEntryPath(property.photo.path);
  newPhone = await createTestServices();
  createTestProperty(newPhone);
});

const transferData = async () => restoreBackupBytes(newPhone, await createBackupBytes(oldPhone));
const readDeviceState = ({ fileStore, settingsStore }) => ({
  checksums: [...fileStore.files.keys()].map((path) => [
    path,
    fileStore.computeChecksum(`file://${path}`),
  ]),
  values: [...settingsStore.values],
});

async function editBackup(editArchive) {
  const archive = await JSZip.loadAsync(await createBackupBytes(oldPhone));
  await editArchive(archive);
  return archive.generateAsync({ type: "uint8array" });
}

function editManifest(changes) {
  return editBackup(async (archive) => {
    const manifest = JSON.parse(await archive.file("manifest.json").async("string"));
    archive.file("manifest.json", JSON.stringify({ ...manifest, ...changes }));
  });
}

function flipMiddleByte(bytes) {
  return bytes.map((byte, index) => (index === Math.floor(bytes.length / 2) ? ~byte : byte));
}

test("a restore replaces all rows and files with those of the backup", async () => {
  expect(readUserData(await transferData())).toEqual(readUserData(oldPhone));
});

test("a backup without any stored file is restored", async () => {
  oldPhone = await createTestServices();

  expect(readUserData(await transferData())).toEqual(readUserData(oldPhone));
});

test("a restore applies the settings, including the deviceId", async () => {
  await updateSettings(oldPhone, { currency: "CHF", language: "de" });

  const { settings } = await transferData();

  expect(settings.getState()).toMatchObject({
    currency: "CHF",
    language: "de",
    deviceId: oldPhone.settings.getState().deviceId,
  });
});

test("a restore turns a queued inquiry into a draft", async () => {
  const inquiryId = createQueuedInquiry(oldPhone);

  expect(getTestInquiry(await transferData(), inquiryId).status).toBe("draft");
});

test("a restore removes the replaced directory", async () => {
  await transferData();

  expect(newPhone.fileStore.listFiles(newPhone.dataDirectory)).toEqual([]);
});

test("an unfinished deletion does not remove the restored data", async () => {
  deleteAllData(newPhone);

  expect(readUserData(await transferData())).toEqual(readUserData(oldPhone));
});

test("a restore works under another platform's document directory", async () => {
  newPhone.fileStore.documentDirectory = "file:///data/user/0/app/files/";

  expect(readUserData(await transferData())).toEqual(readUserData(oldPhone));
});

test("a backup that a file manager unpacked and compressed again is restored", async () => {
  const original = await JSZip.loadAsync(await createBackupBytes(oldPhone));
  const repacked = new JSZip()
    .file("__MACOSX/Sicherung 1/._manifest.json", "x")
    .file("Sicherung 1/.DS_Store", "x");
  for (const entry of original.file(/./))
    repacked.file(`Sicherung 1/${entry.name}`, entry.async("uint8array"));
  const bytes = await repacked.generateAsync({ type: "uint8array", compression: "DEFLATE" });

  expect(readUserData(await restoreBackupBytes(newPhone, bytes))).toEqual(readUserData(oldPhone));
});

test("staging closes the backup's database", async () => {
  await stageBackupBytes(newPhone, await createBackupBytes(oldPhone));

  expect(newPhone.databaseDriver.listOpenUris()).toHaveLength(1);
});

test("discarding a staged backup changes nothing", async () => {
  const bytes = await createBackupBytes(oldPhone);
  const expectedState = readDeviceState(newPhone);

  discardStagedBackup(newPhone, await stageBackupBytes(newPhone, bytes));

  expect(readDeviceState(newPhone)).toEqual(expectedState);
});

test("a discarded backup cannot be activated", async () => {
  const stagedBackup = await stageBackupBytes(newPhone, await createBackupBytes(oldPhone));
  discardStagedBackup(newPhone, stagedBackup);

  await expect(activateBackup(newPhone, stagedBackup)).rejects.toThrow();
});

test.each([1, 2])("canceling at step %i changes nothing", async (stepNumber) => {
  const bytes = await createBackupBytes(oldPhone);
  const expectedState = readDeviceState(newPhone);
  const controller = new AbortController();
  const onProgress = (progress) => progress.stepNumber === stepNumber && controller.abort();

  await expect(
    stageBackupBytes(newPhone, bytes, { signal: controller.signal, onProgress }),
  ).rejects.toThrow();

  expect(readDeviceState(newPhone)).toEqual(expectedState);
});

test.each([
  ["a truncated file", "truncated", async () => (await createBackupBytes(oldPhone)).slice(0, -100)],
  ["an empty file", "truncated", () => new Uint8Array()],
  [
    "a changed byte in the archive",
    "damaged",
    async () => flipMiddleByte(await createBackupBytes(oldPhone)),
  ],
  [
    "a wrong checksum",
    "damaged",
    () =>
      editBackup(async (archive) =>
        archive.file(
          photoEntry,
          flipMiddleByte(await archive.file(photoEntry).async("uint8array")),
        ),
      ),
  ],
  ["a wrong row count", "damaged", () => editManifest({ rowCounts: { buildings: 1 } })],
  ["an invalid manifest", "damaged", () => editManifest({ files: "none" })],
  [
    "a manifest that is not JSON",
    "damaged",
    () => editBackup((archive) => archive.file("manifest.json", "{")),
  ],
  ["a missing photo", "missingFile", () => editBackup((archive) => archive.remove(photoEntry))],
  [
    "a missing database",
    "missingFile",
    () => editBackup((archive) => archive.remove("database.sqlite")),
  ],
  [
    "a missing manifest",
    "missingFile",
    () => editBackup((archive) => archive.remove("manifest.json")),
  ],
  [
    "a newer format",
    "newerVersion",
    () => editManifest({ formatVersion: BACKUP_FORMAT_VERSION + 1, files: undefined }),
  ],
  ["a newer schema", "newerVersion", () => editManifest({ schemaVersion: MIGRATIONS.length + 1 })],
  [
    "an export ZIP",
    "exportArchive",
    async () => {
      const request = {
        buildingId: property.building.id,
        floorId: null,
        format: "zip",
        sections: ["plans"],
      };
      return oldPhone.fileStore.readBytes((await createExport(oldPhone, request)).uri);
    },
  ],
  [
    "an entry in a parent directory",
    "unsafePath",
    () => editBackup((archive) => archive.file("../outside.txt", "x")),
  ],
  [
    "an entry with an absolute path",
    "unsafePath",
    () => editBackup((archive) => archive.file("/outside.txt", "x")),
  ],
  [
    "an entry with backslashes",
    "unsafePath",
    () => editBackup((archive) => archive.file("..\\outside.txt", "x")),
  ],
  [
    "a manifest path in a parent directory",
    "unsafePath",
    () => editManifest({ files: [{ path: "../outside.txt", sizeBytes: 1, md5: "" }] }),
  ],
  [
    "a row with a path in a parent directory",
    "unsafePath",
    () => {
      oldPhone.database.update(photos).set({ path: "buildings/../../outside.jpg" }).run();
      return createBackupBytes(oldPhone);
    },
  ],
  [
    "a small file whose content exceeds the free space",
    "restoreSpace",
    () => {
      newPhone.fileStore.getFreeBytes = () => 21_000_000;
      return editBackup((archive) =>
        archive.file("large.pdf", new Uint8Array(2_000_000), { compression: "DEFLATE" }),
      );
    },
  ],
  [
    "a backup that fills the disk while it is unpacked",
    "restoreSpace",
    () => {
      newPhone.archiver.unzipArchive = async () => {
        newPhone.simulation.setState({ isStorageFull: true });
        throw new Error("failed to write extracted file");
      };
      return createBackupBytes(oldPhone);
    },
  ],
  ["a PDF", "notBackup", () => createPdfBytes()],
  [
    "another app's ZIP",
    "notBackup",
    () => new JSZip().file("manifest.json", "{}").generateAsync({ type: "uint8array" }),
  ],
])("%s is refused as %s and changes nothing", async (_name, reason, createBytes) => {
  const bytes = await createBytes();
  const expectedState = readDeviceState(newPhone);

  await expect(stageBackupBytes(newPhone, bytes)).rejects.toMatchObject({
    messageKey: `backup.errors.${reason}`,
  });

  expect(readDeviceState(newPhone)).toEqual(expectedState);
});
