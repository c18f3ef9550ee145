import * as DocumentPicker from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";
import { createNativeMediaPicker } from "@/services/device/native/media-picker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const CANCELED_RESULT = { canceled: true, assets: null };
const ASSET = { uri: "file:///cache/ImagePicker/a1.jpg", fileName: null, exif: null };
const EXPECTED_IMAGE = { uri: ASSET.uri, name: "a1.jpg", takenAt: null };
const picker = createNativeMediaPicker();

beforeEach(() => {
  jest.clearAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test("takePhoto names an unnamed photo after its URI", async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });

  expect(await picker.takePhoto()).toEqual({ status: "picked", image: EXPECTED_IMAGE });
});

test("takePhoto reports a canceled camera", async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(CANCELED_RESULT);

  expect(await picker.takePhoto()).toEqual({ status: "canceled" });
});

test("takePhoto does not open the camera without the permission", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await picker.takePhoto()).toEqual({ status: "denied" });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test("pickLibraryImages requests EXIF and returns the camera's time", async () => {
  const exif = { DateTimeOriginal: "2021:03:02 10:00:00", OffsetTimeOriginal: "+01:00" };
  ImagePicker.launchImageLibraryAsync.mockImplementation(async (options) => ({
    canceled: false,
    assets: [{ ...ASSET, fileName: "IMG_1.HEIC", exif: options.exif ? exif : null }],
  }));

  expect(await picker.pickLibraryImages()).toEqual([
    { uri: ASSET.uri, name: "IMG_1.HEIC", takenAt: "2021-03-02T09:00:00.000Z" },
  ]);
});

test("pickLibraryImages enforces maxCount where the system ignores it", async () => {
  const assets = [ASSET, ASSET, ASSET];
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

  expect(await picker.pickLibraryImages({ maxCount: 2 })).toHaveLength(2);
});

test("pickFiles returns cache copies without the reported size and type", async () => {
  const file = { uri: "file:///cache/DocumentPicker/b2.PDF", name: "SCAN.PDF" };
  const assets = [{ ...file, size: null, mimeType: null }];
  DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets });

  expect(await picker.pickFiles({ allowsMultiple: true })).toEqual([file]);
  expect(DocumentPicker.getDocumentAsync).toHaveBeenCalledWith({
    multiple: true,
    copyToCacheDirectory: true,
  });
});

test("a canceled picker returns no files", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT);
  DocumentPicker.getDocumentAsync.mockResolvedValue(CANCELED_RESULT);

  expect(await picker.pickLibraryImages()).toEqual([]);
  expect(await picker.pickFiles({ allowsMultiple: false })).toEqual([]);
});

test("getPendingImages returns the pending photo", async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });

  expect(await picker.getPendingImages()).toEqual([EXPECTED_IMAGE]);
});

test.each([null, CANCELED_RESULT, { code: "ERR_FAILED", message: "Failed" }])(
  "getPendingImages returns nothing for the result %j",
  async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await picker.getPendingImages()).toEqual([]);
  },
);
