import { writeCacheFile } from "@/dev/fakes/cache-files";
import { listCacheFiles } from "@/dev/testing/test-files";
import { createTestBuilding } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import {
  addCapturedPage,
  listCapturedPages,
  recoverPageCapture,
  startPageCapture,
} from "@/services/documents/page-capture";

let services, target;

beforeEach(async () => {
  services = await createTestServices();
  target = { buildingId: createTestBuilding(services.database).id, category: "contract" };
});

function addPage(content) {
  addCapturedPage(services, { uri: writeCacheFile(services.fileStore, "photo.jpg", content) });
}

function readPages() {
  return Promise.all(
    listCapturedPages(services).map(({ uri }) => services.fileStore.readText(uri)),
  );
}

test("more than nine pages keep their order", async () => {
  const expected = Array.from({ length: 11 }, (_, index) => `page ${index + 1}`);
  startPageCapture(services, target);

  expected.forEach(addPage);

  expect(await readPages()).toEqual(expected);
});

test("recovery appends the page that the camera delivered after the app ended", async () => {
  startPageCapture(services, target);
  addPage("first");
  services.mediaPicker.setPendingImages([{ name: "photo.jpg", content: "second" }]);

  expect(await recoverPageCapture(services)).toEqual(target);
  expect(await readPages()).toEqual(["first", "second"]);
});

test("recovery drops a capture without pages", async () => {
  startPageCapture(services, target);

  expect(await recoverPageCapture(services)).toBeNull();
  expect(listCacheFiles(services)).toEqual([]);
});

test("recovery drops a capture whose building no longer exists", async () => {
  startPageCapture(services, { ...target, buildingId: "deleted" });
  addPage("first");

  expect(await recoverPageCapture(services)).toBeNull();
});
