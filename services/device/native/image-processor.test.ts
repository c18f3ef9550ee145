import { ImageManipulator } from "expo-image-manipulator";
import { createNativeImageProcessor } from "@/services/device/native/image-processor";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const SIZES_BY_URI = {
  "file:///portrait.heic": { width: 3024, height: 4032 },
  "file:///small.png": { width: 640, height: 480 },
};
const OPTIONS = { maxSidePx: 2048, quality: 0.8 };
const processor = createNativeImageProcessor();
const retainedObjects = new Set();

function createSharedObject(properties) {
  const sharedObject = { ...properties, release: () => retainedObjects.delete(sharedObject) };
  retainedObjects.add(sharedObject);
  return sharedObject;
}

beforeEach(() => {
  retainedObjects.clear();
  ImageManipulator.manipulate.mockImplementation((source) => {
    let size = typeof source === "string" ? SIZES_BY_URI[source] : source;
    return createSharedObject({
      resize: (newSize) => (size = newSize),
      async renderAsync() {
        if (!size) throw new Error("Could not load the image");
        const { width, height } = size;
        const saveAsync = async ({ format }) => ({ uri: `file:///out.${format}`, width, height });
        return createSharedObject({ width, height, saveAsync });
      },
    });
  });
});

test("resizeToJpeg limits the longest side", async () => {
  expect(await processor.resizeToJpeg("file:///portrait.heic", OPTIONS)).toEqual({
    uri: "file:///out.jpeg",
    width: 1536,
    height: 2048,
  });
});

test("resizeToJpeg does not enlarge", async () => {
  expect(await processor.resizeToJpeg("file:///small.png", OPTIONS)).toMatchObject({ width: 640 });
});

test("resizeToJpeg releases every native object", async () => {
  await processor.resizeToJpeg("file:///portrait.heic", OPTIONS);

  expect(retainedObjects.size).toBe(0);
});

test("resizeToJpeg releases its context for an unreadable file", async () => {
  await expect(processor.resizeToJpeg("file:///broken.jpg", OPTIONS)).rejects.toThrow();

  expect(retainedObjects.size).toBe(0);
});
