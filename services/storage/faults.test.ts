import { listReferencedPaths } from "@/database/file-references";
import { countRowsByTable } from "@/database/integrity";
import { getSchemaVersion, MIGRATIONS } from "@/database/migrate";
import { writeCacheFile } from "@/dev/fakes/cache-files";
import { FAULT_MODES, restartDevice } from "@/dev/testing/fault-injection";
import { readAllRows } from "@/dev/testing/read-all-rows";
import { createBackupBytes, stageBackupBytes } from "@/dev/testing/test-backups";
import { createPdfBytes } from "@/dev/testing/test-documents";
import { createPickedImage } from "@/dev/testing/test-files";
import { createTestMoveIn, signAsBothParties } from "@/dev/testing/test-handovers";
import { createTestProperty } from "@/dev/testing/test-property";
import { createTestServices } from "@/dev/testing/test-services";
import { createBackup } from "@/services/backup/create-backup";
import { activateBackup } from "@/services/backup/restore-backup";
import { deleteBuilding } from "@/services/buildings/buildings";
import { deleteFloor } from "@/services/buildings/floors";
import { joinUri } from "@/services/device/file-store";
import { addDocument, deleteDocument } from "@/services/documents/documents";
import { createExport } from "@/services/export/create-export";
import { finishHandover } from "@/services/handover/finish-handover";
import { addPhoto, deletePhoto } from "@/services/photos/photos";
import { finishCapture, saveScannedRoom } from "@/services/scan/scanned-rooms";
import { openServices } from "@/services/services";
import { getDataRoot } from "@/services/storage/data-directory";
import { openDatabase } from "@/services/storage/database-file";
import { deleteAllData } from "@/services/storage/delete-all-data";
import { listStoredFiles } from "@/services/storage/stored-files";

let initialServices;
let property;
let handoverId;
let backupBytes;

beforeAll(async () => {
  const otherPhone = await createTestServices();
  createTestProperty(otherPhone);
  backupBytes = await createBackupBytes(otherPhone);

  initialServices = await createTestServices();
  property = createTestProperty(initialServices);
  createTestProperty(initialServices);
  handoverId = createTestMoveIn(initialServices, {}, property.building);
  signAsBothParties(initialServices, handoverId);
});

const getTarget = () => ({ buildingId: property.building.id, floorId: property.floor.id });

const OPERATIONS = {
  "save a scan": async (services) => {
    await services.roomScanner.startRoom();
    saveScannedRoom(
      services,
      { ...getTarget(), scanSessionId: "session" },
      await finishCapture(services),
    );
  },
  "add a document": (services) => {
    const uri = writeCacheFile(services.fileStore, "invoice.pdf", createPdfBytes());
    addDocument(services, uri, { ...getTarget(), title: "Invoice" });
  },
  "add a photo": (services) => addPhoto(services, getTarget(), createPickedImage(services)),
  "delete a document": (services) => deleteDocument(services, property.invoice.id),
  "delete a photo": (services) => deletePhoto(services, property.photo.id),
  "delete a floor": (services) => deleteFloor(services, property.floor.id),
  "delete a building": (services) => deleteBuilding(services, property.building.id),
  "delete all data": deleteAllData,
  "finish a handover": (services) =>
    finishHandover(services, handoverId, { finishedAt: "2026-06-01T09:00:00.000Z" }),
  export: (services) =>
    createExport(services, { ...getTarget(), format: "zip", sections: ["plans", "photos"] }),
  "back up": (services) => createBackup(services),
  restore: async (services) =>
    activateBackup(services, await stageBackupBytes(services, backupBytes)),
};

/** Restarts the app, and describes its data without the ids and times that differ between runs. */
async function describeAfterRestart(device) {
  const { database, dataDirectory, fileStore, settings } = await openServices(
    await restartDevice(device),
  );
  const referencedPaths = [...listReferencedPaths(database)];
  const expectedUris = [...referencedPaths, "raumfolio.sqlite", "fallback-settings.json"].map(
    (path) => joinUri(dataDirectory, path),
  );
  const actualUris = [getDataRoot(fileStore), joinUri(fileStore.cacheDirectory, "exports")].flatMap(
    (directory) => fileStore.listFiles(directory).map(({ path }) => joinUri(directory, path)),
  );
  return {
    missingFiles: expectedUris.filter((uri) => !actualUris.includes(uri)),
    filesWithoutRow: actualUris.filter((uri) => !expectedUris.includes(uri)),
    rowCounts: countRowsByTable(database),
    fileSizes: listStoredFiles(fileStore, dataDirectory)
      .map(({ sizeBytes }) => sizeBytes)
      .sort(),
    hasInitialDeviceId:
      settings.getState().deviceId === initialServices.settings.getState().deviceId,
    hasBackup: settings.getState().lastBackup !== null,
  };
}

/** Runs operation once per step, each time on a new device from createDevice with a fault at that step. */
async function runWithEachFault(mode, createDevice, operation) {
  const runs = [];
  for (let stepIndex = 0; ; stepIndex++) {
    const device = await createDevice();
    device.faultInjector.scheduleFault({ mode, stepIndex });
    const [{ status }] = await Promise.allSettled([Promise.resolve(device).then(operation)]);
    const step = device.faultInjector.getFaultedStep();
    if (step === undefined) break;
    runs.push({ step, device, isConfirmed: status === "fulfilled" });
  }
  expect(runs).not.toEqual([]);
  return runs;
}

const openInitialData = async () => openServices(await restartDevice(initialServices));

describe.each(Object.entries(OPERATIONS))("%s", (_name, operation) => {
  let oldState;
  let newState;
  beforeAll(async () => {
    oldState = await describeAfterRestart(initialServices);
    const services = await openInitialData();
    await operation(services);
    newState = await describeAfterRestart(services);
  });

  test("without a fault, every row has its file and every file its row", () => {
    expect([oldState, newState]).toMatchObject(
      Array(2).fill({ missingFiles: [], filesWithoutRow: [] }),
    );
  });

  test("a failed step leaves the new state if the operation resolved, otherwise the old one", async () => {
    for (const { step, device, isConfirmed } of await runWithEachFault(
      "fail",
      openInitialData,
      operation,
    )) {
      expect({ step, ...(await describeAfterRestart(device)) }).toEqual({
        step,
        ...(isConfirmed ? newState : oldState),
      });
    }
  });

  test("a kill at any step leaves the old state or the new one", async () => {
    for (const { step, device, isConfirmed } of await runWithEachFault(
      "kill",
      openInitialData,
      operation,
    )) {
      const allowedStates = isConfirmed ? [newState] : [oldState, newState];
      expect(allowedStates.map((state) => ({ step, ...state }))).toContainEqual({
        step,
        ...(await describeAfterRestart(device)),
      });
    }
  });
});

describe.each(FAULT_MODES)("start-up with mode=%s", (mode) => {
  test.each(["restore", "delete all data"])(
    "a later start-up completes %s",
    async (operationName) => {
      const services = await openInitialData();
      await OPERATIONS[operationName](services);
      const expectedState = await describeAfterRestart(services);

      for (const { step, device } of await runWithEachFault(
        mode,
        () => restartDevice(services),
        openServices,
      )) {
        expect({ step, ...(await describeAfterRestart(device)) }).toEqual({
          step,
          ...expectedState,
        });
      }
    },
  );

  test("a later start-up applies an interrupted migration exactly once", async () => {
    const migrations = [
      ...MIGRATIONS,
      [
        "update buildings set year_built = year_built + 1",
        "update rooms set area_m2 = area_m2 * 2",
      ],
    ];
    const openMigrated = (device) =>
      openDatabase(device, initialServices.dataDirectory, { canCreate: false, migrations })
        .database;
    const expectedRows = readAllRows(openMigrated(await restartDevice(initialServices)));

    for (const { step, device } of await runWithEachFault(
      mode,
      () => restartDevice(initialServices),
      openMigrated,
    )) {
      const database = openMigrated(await restartDevice(device));
      expect([step, getSchemaVersion(database), readAllRows(database)]).toEqual([
        step,
        migrations.length,
        expectedRows,
      ]);
    }
  });
});
