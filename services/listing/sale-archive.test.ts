import JSZip from "jszip";
import { saveListing } from "@/database/listings";
import { DEMO_LISTING } from "@/dev/demo/listing";
import { listCacheFiles } from "@/dev/testing/test-files";
import { createTestProperty, storeTestDocument } from "@/dev/testing/test-property";
import { createTestServices } from "@/dev/testing/test-services";
import { isStorageFullError } from "@/services/errors";
import { createExport } from "@/services/export/create-export";
import { createSaleArchive } from "@/services/listing/sale-archive";
import { getFileUri } from "@/services/storage/stored-files";
import { TaskCanceledError } from "@/services/tasks/progress-tracker";

let services;
let request;

beforeEach(async () => {
  services = await createTestServices();
  const { building, invoice } = createTestProperty(services);
  request = { buildingId: building.id, documentIds: [invoice.id] };
});

async function openArchive(documentIds = request.documentIds) {
  const { uri } = await createSaleArchive(services, { ...request, documentIds });
  return JSZip.loadAsync(services.fileStore.readBytesSync(uri));
}

function storeListing(changes = {}) {
  const listing = { ...DEMO_LISTING, photoIds: [], floorIds: [], ...changes };
  saveListing(services.database, request.buildingId, listing);
}

/** Returns the archive's file name and the text of all its entries. */
async function readArchiveText() {
  const { uri, fileName } = await createSaleArchive(services, request);
  const archive = await JSZip.loadAsync(services.fileStore.readBytesSync(uri));
  const texts = await Promise.all(archive.file(/./).map((entry) => entry.async("string")));
  return [fileName, ...texts].join("\n");
}

function listEntryPaths(archive) {
  return archive.file(/./).map((entry) => entry.name);
}

test("without an exposé and documents, the archive has the report and the index", async () => {
  expect(listEntryPaths(await openArchive([]))).toEqual(["Plans and areas.pdf", "Index.pdf"]);
});

test("a saved exposé is included", async () => {
  storeListing();

  expect(listEntryPaths(await openArchive())).toContain("Exposé.pdf");
});

test("if the exposé hides the street, no entry or file name has the address or the building's name", async () => {
  storeListing({ isStreetShown: false });

  expect(await readArchiveText()).not.toMatch(/Seeweg|Lake House/);
});

test("if the exposé shows the street, the report has the address", async () => {
  storeListing({ isStreetShown: true });

  const report = (await openArchive()).file("Plans and areas.pdf");

  expect(await report.async("string")).toContain("Seeweg 4, Starnberg");
});

test("a document whose file is missing is named", async () => {
  const { id, filePath } = storeTestDocument(services, request.buildingId, { title: "Deed" });
  services.fileStore.remove(getFileUri(services, filePath));

  await expect(openArchive([id])).rejects.toMatchObject({
    messageKey: "listing.saleArchive.missingFile",
    values: { title: "Deed" },
  });
});

test("an original is stored unchanged under its category", async () => {
  const entry = (await openArchive()).file("Invoices/2026-03-14 - Boiler invoice.pdf");

  expect(await entry.async("string")).toBe("%PDF-1.7 Boiler invoice");
});

test("equal and unsafe titles get unique, safe names", async () => {
  const documents = ["../Roof 1/2", "../Roof 1/2"].map((title) =>
    storeTestDocument(services, request.buildingId, { title }),
  );

  const entryPaths = listEntryPaths(await openArchive(documents.map(({ id }) => id)));

  expect(entryPaths.slice(1, -1)).toEqual([
    "Invoices/2026-03-14 - Roof 1 2.pdf",
    "Invoices/2026-03-14 - Roof 1 2 (2).pdf",
  ]);
});

test("the index names every other entry", async () => {
  const archive = await openArchive();

  const indexText = await archive.file("Index.pdf").async("string");
  expect(listEntryPaths(archive).filter((path) => !indexText.includes(path))).toEqual([
    "Index.pdf",
  ]);
});

test("the report has plans and areas only", async () => {
  const reportText = await (await openArchive()).file("Plans and areas.pdf").async("string");

  expect(reportText).toContain("12.00 m²");
  expect(reportText).not.toMatch(/<img|Spare key|Boiler invoice|Roof repaired|4,321\.09/);
});

test("no document is read into memory", async () => {
  const readers = ["readBytes", "readBase64", "readText"].map((name) =>
    jest.spyOn(services.fileStore, name),
  );

  await createSaleArchive(services, request);

  expect(readers.flatMap((reader) => reader.mock.calls)).toEqual([]);
});

test("only the archive stays in the cache", async () => {
  await createSaleArchive(services, request);

  expect(listCacheFiles(services)).toMatchObject([
    { path: expect.stringMatching(/Sale pack - Lake House\.zip$/) },
  ]);
});

test("canceling while the archiver runs leaves no file", async () => {
  const controller = new AbortController();
  const onProgress = ({ fraction }) => fraction > 0.75 && controller.abort();

  await expect(
    createSaleArchive(services, request, { signal: controller.signal, onProgress }),
  ).rejects.toThrow(TaskCanceledError);

  expect(listCacheFiles(services)).toEqual([]);
});

test.each([1, 2, 3, 4])(
  "a disk that fills in step %d leaves no file",
  async (failingStepNumber) => {
    const onProgress = ({ stepNumber }) =>
      services.simulation.setState({ isStorageFull: stepNumber === failingStepNumber });

    const error = await createSaleArchive(services, request, {
      signal: new AbortController().signal,
      onProgress,
    }).catch((reason) => reason);

    expect(isStorageFullError(error)).toBe(true);
    expect(listCacheFiles(services)).toEqual([]);
  },
);

test("an export that starts meanwhile removes no staged file", async () => {
  const { zipDirectories } = services.archiver;
  services.archiver.zipDirectories = async (...zipArguments) => {
    await createExport(services, { ...request, floorId: null, format: "json", sections: [] });
    await zipDirectories(...zipArguments);
  };

  expect(listEntryPaths(await openArchive())).toHaveLength(3);
});
