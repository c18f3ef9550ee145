import { decode as decodeJpeg } from "jpeg-js";
import UPNG from "upng-js";
import { findPhoto, listPhotos } from "@/database/photos";
import { renderPicture } from "@/dev/pictures";
import { createCanvas } from "@/dev/pictures/canvas";
import { encodeJpeg } from "@/dev/pictures/jpeg";
import { listBuildingAndCacheFiles } from "@/dev/testing/test-files";
import { createTestFloor } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { detectMimeType } from "@/domain/file-signature";
import { isStorageFullError } from "@/services/errors";
import { recoverPendingPhotos, withPendingTarget } from "@/services/photos/pending-photos";
import { addPhoto, addPhotos, deletePhoto } from "@/services/photos/photos";
import { getFileUri } from "@/services/storage/stored-files";

const PHOTO_FILE = { name: "kitchen.jpg", content: renderPicture("kitchen", 80) };
let services, target;

beforeEach(async () => {
  services = await createTestServices();
  const floor = createTestFloor(services.database);
  target = { buildingId: floor.buildingId, floorId: floor.id };
});

function selectImages(...files) {
  services.mediaPicker.queueSelection(files);
  return services.mediaPicker.pickLibraryImages();
}

async function addFile(file) {
  const [image] = await selectImages(file);
  return addPhoto(services, target, image);
}

async function getStoredSize(photo) {
  const bytes = await services.fileStore.readBytes(getFileUri(services, photo.path));
  const { width, height } = decodeJpeg(bytes);
  return { width, height };
}

test("addPhoto limits the longest side to 2,048 px", async () => {
  const content = encodeJpeg(createCanvas(16, 4096, 1).bitmap, 0.5);

  const photo = await addFile({ name: "tall.jpg", content });

  expect(await getStoredSize(photo)).toEqual({ width: 8, height: 2048 });
});

test("addPhoto does not enlarge a small image", async () => {
  expect(await getStoredSize(await addFile(PHOTO_FILE))).toEqual({ width: 80, height: 60 });
});

test("addPhoto stores a PNG without an extension as JPEG", async () => {
  const { data, width, height } = createCanvas(40, 30, 1).bitmap;
  const content = new Uint8Array(UPNG.encode([data.buffer], width, height, 0));

  const photo = await addFile({ name: "Screenshot", content });

  const storedBytes = await services.fileStore.readBytes(getFileUri(services, photo.path));
  expect(detectMimeType(storedBytes)).toBe("image/jpeg");
});

test("addPhoto leaves only the stored file", async () => {
  await addFile(PHOTO_FILE);

  expect(listBuildingAndCacheFiles(services)).toHaveLength(1);
});

test("takenAt is the camera's time", async () => {
  const takenAt = "2009-05-01T08:00:00.000Z";

  expect(await addFile({ ...PHOTO_FILE, takenAt })).toMatchObject({ takenAt });
});

test("takenAt is the current time if the file has none", async () => {
  const startTime = Date.now();

  const photo = await addFile(PHOTO_FILE);

  expect(Date.parse(photo.takenAt)).toBeGreaterThanOrEqual(startTime);
});

test.each([
  ["empty.jpg", ""],
  ["letter.jpg", "Dear tenant"],
])("the unreadable file %s is named and leaves nothing behind", async (name, content) => {
  await expect(addFile({ name, content })).rejects.toMatchObject({
    messageKey: "photos.unreadable",
    values: { name },
  });
  expect(listBuildingAndCacheFiles(services)).toHaveLength(0);
});

test("an unreadable file does not stop the rest of a batch", async () => {
  const images = await selectImages({ name: "empty.jpg", content: "" }, PHOTO_FILE);

  const { photos, errors } = await addPhotos(services, target, images);

  expect([photos.length, errors.length]).toEqual([1, 1]);
});

test("full storage is reported as such", async () => {
  const images = await selectImages(PHOTO_FILE);
  services.simulation.setState({ isStorageFull: true });

  const { errors } = await addPhotos(services, target, images);

  expect(errors.map(isStorageFullError)).toEqual([true]);
});

test("deletePhoto removes the row and the file", async () => {
  const photo = await addFile(PHOTO_FILE);

  deletePhoto(services, photo.id);

  expect(findPhoto(services.database, photo.id)).toBeUndefined();
  expect(listBuildingAndCacheFiles(services)).toHaveLength(0);
});

test("a photo taken while Android destroyed the activity reaches its floor", async () => {
  void withPendingTarget(services, target, () => new Promise(() => {}));
  services.mediaPicker.setPendingImages([PHOTO_FILE]);

  await recoverPendingPhotos(services);

  expect(listPhotos(services.database, target)).toHaveLength(1);
});

test("an unreadable pending image does not stop the recovery of the rest", async () => {
  void withPendingTarget(services, target, () => new Promise(() => {}));
  services.mediaPicker.setPendingImages([{ name: "empty.jpg", content: "" }, PHOTO_FILE]);

  await expect(recoverPendingPhotos(services)).rejects.toMatchObject({
    messageKey: "photos.unreadable",
  });
  expect(listPhotos(services.database, target)).toHaveLength(1);
});

test("a pending photo is not added to the target of a picker that has closed", async () => {
  await withPendingTarget(services, target, async () => []);
  services.mediaPicker.setPendingImages([PHOTO_FILE]);

  await recoverPendingPhotos(services);

  expect(listPhotos(services.database, target)).toEqual([]);
});
