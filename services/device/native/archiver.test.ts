import { cancel, listContents, subscribe, unzip, zip } from "react-native-zip-archive";
import { createNativeArchiver } from "@/services/device/native/archiver";

jest.mock("react-native-zip-archive", () => ({
  cancel: jest.fn(),
  listContents: jest.fn(),
  NO_COMPRESSION: 0,
  zip: jest.fn(),
  unzip: jest.fn(),
  subscribe: jest.fn(),
}));

jest.mock("@/services/device/native/file-store", () => ({
  createNativeFileStore: () => ({ getDirectorySize: () => 200, getSize: () => 100 }),
}));

const removeSubscription = jest.fn();
beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  subscribe.mockReturnValue({ remove: removeSubscription });
});

test("URIs reach the library as decoded paths", async () => {
  await createNativeArchiver().zipDirectories(
    ["file:///cache/pack"],
    "file:///cache/K%C3%BCche%201.zip",
  );

  expect(zip).toHaveBeenCalledWith(["/cache/pack"], "/cache/Küche 1.zip", 0);
});

test("the progress of zipDirectories is the archive's share of the total size", async () => {
  const onProgress = jest.fn();
  zip.mockImplementation(async () => jest.advanceTimersToNextTimer());

  await createNativeArchiver().zipDirectories(["file:///a", "file:///b"], "file:///a.zip", {
    onProgress,
  });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test("a failure stops the progress timer", async () => {
  const onProgress = jest.fn();
  zip.mockRejectedValue(new Error("unable to zip"));
  await expect(
    createNativeArchiver().zipDirectories(["file:///a"], "file:///a.zip", { onProgress }),
  ).rejects.toThrow();

  jest.runOnlyPendingTimers();

  expect(onProgress).not.toHaveBeenCalled();
});

test("the progress events of unzipArchive reach the listener", async () => {
  const onProgress = jest.fn();
  unzip.mockImplementation(async () =>
    subscribe.mock.calls[0][0]({ progress: 0.5, filePath: "/a.zip" }),
  );

  await createNativeArchiver().unzipArchive("file:///a.zip", "file:///a", { onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test("a failure ends the progress subscription", async () => {
  unzip.mockRejectedValue(new Error("failed to open zip file"));

  await expect(createNativeArchiver().unzipArchive("file:///a.zip", "file:///a")).rejects.toThrow();
  expect(removeSubscription).toHaveBeenCalled();
});

test("entries are listed with their unpacked size", async () => {
  listContents.mockResolvedValue([
    { path: "../a.pdf", size: 900, compressedSize: 40, isDirectory: false, isEncrypted: false },
  ]);

  expect(await createNativeArchiver().listEntries("file:///a.zip")).toEqual([
    { path: "../a.pdf", sizeBytes: 900 },
  ]);
});

test("an abort cancels the running operation", async () => {
  const controller = new AbortController();
  unzip.mockImplementation(async () => controller.abort());

  await createNativeArchiver().unzipArchive("file:///a.zip", "file:///a", {
    signal: controller.signal,
  });

  expect(cancel).toHaveBeenCalledTimes(1);
});

test("an abort after the operation does not cancel the next one", async () => {
  const controller = new AbortController();
  await createNativeArchiver().unzipArchive("file:///a.zip", "file:///a", {
    signal: controller.signal,
  });

  controller.abort();

  expect(cancel).not.toHaveBeenCalled();
});
