import { findDocument } from "@/database/documents";
import { deleteFloorRow } from "@/database/floors";
import { writeCacheFile } from "@/dev/fakes/cache-files";
import { createPdfBytes } from "@/dev/testing/test-documents";
import { createTestFloor } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import {
  addDocument,
  createNamedCopy,
  deleteDocument,
  previewDocument,
} from "@/services/documents/documents";
import { getFileUri } from "@/services/storage/stored-files";

let services;
let document;

beforeEach(async () => {
  services = await createTestServices();
  const { id: floorId, buildingId } = createTestFloor(services.database);
  const sourceUri = writeCacheFile(services.fileStore, "a.pdf", createPdfBytes());
  document = addDocument(services, sourceUri, { buildingId, floorId, title: "Invoice 12/2024" });
});

test("deleteDocument removes the stored file", () => {
  deleteDocument(services, document.id);

  expect(services.fileStore.exists(getFileUri(services, document.filePath))).toBe(false);
});

test("deleting a floor keeps its documents", () => {
  deleteFloorRow(services.database, document.floorId);

  expect(findDocument(services.database, document.id)).toMatchObject({ floorId: null });
});

test("createNamedCopy derives a safe file name from the title", async () => {
  const { fileName } = await createNamedCopy(services, document);

  expect(fileName).toBe("Invoice 12 2024.pdf");
});

test("previewDocument reports a missing PDF viewer", async () => {
  jest.spyOn(services.documentPreviewer, "openDocument").mockResolvedValue("noViewer");

  await expect(previewDocument(services, document)).rejects.toMatchObject({
    messageKey: "documents.errors.noViewer",
  });
});
