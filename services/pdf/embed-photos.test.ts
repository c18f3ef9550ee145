import { writeCacheFile } from "@/dev/fakes/cache-files";
import { storeTestPhoto } from "@/dev/testing/test-property";
import { createTestFloor } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { embedPhotos, UnreadablePhotoError } from "@/services/pdf/embed-photos";
import { getFileUri } from "@/services/storage/stored-files";

let services;
let photoUri;

beforeEach(async () => {
  services = await createTestServices();
  const { path } = storeTestPhoto(services, createTestFloor(services.database), "South facade");
  photoUri = getFileUri(services, path);
});

test.each([
  [50, 900],
  [200, 450],
])("each of %d photos is downscaled to %d px", async (photoCount, expectedSidePx) => {
  const resizeToJpeg = jest
    .spyOn(services.imageProcessor, "resizeToJpeg")
    .mockImplementation(async () => ({ uri: writeCacheFile(services.fileStore, "a.jpg", "JPEG") }));

  await embedPhotos(services, Array(photoCount).fill(photoUri));

  expect(resizeToJpeg.mock.lastCall).toMatchObject([photoUri, { maxSidePx: expectedSidePx }]);
});

test("a damaged photo gives UnreadablePhotoError", async () => {
  services.fileStore.write(photoUri, "not a JPEG");

  await expect(embedPhotos(services, [photoUri])).rejects.toThrow(UnreadablePhotoError);
});

test("a full disk is not reported as a damaged photo", async () => {
  jest.spyOn(services.imageProcessor, "resizeToJpeg").mockRejectedValue(new Error("ENOSPC"));

  await expect(embedPhotos(services, [photoUri])).rejects.toThrow("ENOSPC");
});
