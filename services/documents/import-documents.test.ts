import { listDocuments } from "@/database/documents";
import { writeCacheFile } from "@/dev/fakes/cache-files";
import { renderPicture } from "@/dev/pictures";
import { createPdfBytes } from "@/dev/testing/test-documents";
import { listBuildingAndCacheFiles } from "@/dev/testing/test-files";
import { createTestBuilding } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { MAX_DOCUMENT_BYTES } from "@/domain/documents";
import {
  importCameraPages,
  importDocumentFiles,
  importLibraryImages,
} from "@/services/documents/import-documents";

let services;
let target;

beforeEach(async () => {
  services = await createTestServices();
  target = { buildingId: createTestBuilding(services.database).id, category: "invoice" };
});

function pickFile(name, content) {
  return { name, uri: writeCacheFile(services.fileStore, "picked", content) };
}

function pickPages(pageCount) {
  return Array.from({ length: pageCount }, () => pickFile("page.jpg", renderPicture("paper", 60)));
}

function listFilePaths() {
  return listBuildingAndCacheFiles(services).map(({ path }) => path);
}

test.each([
  ["SCAN.PDF", "SCAN", "application/pdf", createPdfBytes()],
  ["receipt", "receipt", "image/jpeg", renderPicture("paper", 60)],
  ["photo.pdf", "photo", "image/jpeg", renderPicture("paper", 60)],
  [
    "Rechnung_Ku\u0308che_3.2.2019.pdf",
    "Rechnung Küche 3.2.2019",
    "application/pdf",
    createPdfBytes(),
  ],
])("%s is stored with title=%s and mimeType=%s", async (name, title, mimeType, content) => {
  const { documents } = await importDocumentFiles(services, target, [pickFile(name, content)]);

  expect(documents).toMatchObject([{ title, mimeType, sizeBytes: content.length }]);
});

test("a file name without text gets the default title", async () => {
  const { documents } = await importDocumentFiles(services, target, [
    pickFile("_.pdf", createPdfBytes()),
  ]);

  expect(documents[0].title).toMatch(/^Document of /);
});

test("the stored path does not depend on the file name", async () => {
  const {
    documents: [document],
  } = await importDocumentFiles(services, target, [pickFile("../../a.pdf", createPdfBytes())]);

  expect(listFilePaths()).toEqual([`${target.buildingId}/documents/${document.id}.pdf`]);
});

test("a file of exactly MAX_DOCUMENT_BYTES is accepted", async () => {
  const { documents } = await importDocumentFiles(services, target, [
    pickFile("a.pdf", createPdfBytes(MAX_DOCUMENT_BYTES)),
  ]);

  expect(documents).toHaveLength(1);
});

describe.each([
  ["an empty file", "documents.errors.empty", ""],
  ["a Word file named .pdf", "documents.errors.unsupportedType", "PK\x03\x04word/document.xml"],
  ["a 30 MB PDF", "documents.errors.tooLarge", createPdfBytes(30_000_000)],
])("%s", (_name, messageKey, content) => {
  test("fails with its own message", async () => {
    const { failures } = await importDocumentFiles(services, target, [pickFile("a.pdf", content)]);

    expect(failures.map(({ fileName, error }) => [fileName, error.messageKey])).toEqual([
      ["a.pdf", messageKey],
    ]);
  });

  test("leaves no row and no file", async () => {
    await importDocumentFiles(services, target, [pickFile("a.pdf", content)]);

    expect(listDocuments(services.database, target)).toEqual([]);
    expect(listFilePaths()).toEqual([]);
  });

  test("does not stop the rest of a batch", async () => {
    const { documents } = await importDocumentFiles(services, target, [
      pickFile("a.pdf", content),
      pickFile("b.pdf", createPdfBytes()),
    ]);

    expect(documents).toMatchObject([{ title: "b" }]);
  });
});

test("full storage fails with the storage message", async () => {
  const files = [pickFile("a.pdf", createPdfBytes())];
  services.simulation.setState({ isStorageFull: true });

  const { failures } = await importDocumentFiles(services, target, files);

  expect(failures[0].error.messageKey).toBe("common.errors.storageFull");
});

describe("a library image with an EXIF segment", () => {
  const EXIF_TEXT = "Exif\0\0GPSLatitude";
  let document;

  beforeEach(async () => {
    const jpeg = renderPicture("paper", 60);
    const segment = [0xff, 0xe1, 0, EXIF_TEXT.length + 2, ...new TextEncoder().encode(EXIF_TEXT)];
    const content = new Uint8Array([...jpeg.subarray(0, 2), ...segment, ...jpeg.subarray(2)]);
    const { documents } = await importLibraryImages(services, target, [pickFile("a.jpg", content)]);
    [document] = documents;
  });

  test("is stored without the segment", async () => {
    const uri = `${services.dataDirectory}/${document.filePath}`;

    expect(await services.fileStore.readText(uri)).not.toContain(EXIF_TEXT);
  });

  test("leaves only the stored file", () => {
    expect(listFilePaths()).toEqual([`${target.buildingId}/documents/${document.id}.jpg`]);
  });
});

test("one camera page becomes a JPEG", async () => {
  const document = await importCameraPages(services, target, pickPages(1));

  expect(document.mimeType).toBe("image/jpeg");
});

test("three camera pages become one PDF with three images", async () => {
  const { mimeType, filePath } = await importCameraPages(services, target, pickPages(3));

  const pdfText = await services.fileStore.readText(`${services.dataDirectory}/${filePath}`);
  expect(mimeType).toBe("application/pdf");
  expect(pdfText.match(/data:image\/jpeg/g)).toHaveLength(3);
});
