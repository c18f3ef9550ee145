import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";
import { createNativePdfRenderer } from "@/services/device/native/pdf-renderer";

jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(async () => ({ uri: "file:///cache/Print/a.pdf", numberOfPages: 1 })),
}));
jest.mock("expo-asset", () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: "file:///inter.ttf" }) }) },
}));
jest.mock("expo-file-system", () => ({
  File: jest.fn((uri) => ({ base64: async () => `content of ${uri}` })),
}));

const A4 = { width: 595, height: 842 };

afterEach(() => jest.restoreAllMocks());

test("printToFile prints at the page size, independent of the system's font scale", async () => {
  await createNativePdfRenderer().printToFile("<p>Report</p>", A4);

  expect(printToFileAsync).toHaveBeenCalledWith({ html: "<p>Report</p>", ...A4, textZoom: 100 });
});

test("printToFile returns the URI of the printed file", async () => {
  expect(await createNativePdfRenderer().printToFile("", A4)).toBe("file:///cache/Print/a.pdf");
});

test("printToFile refuses HTML that Android's WebView would drop", async () => {
  jest.replaceProperty(Platform, "OS", "android");

  await expect(
    createNativePdfRenderer().printToFile("x".repeat(16_000_000), A4),
  ).rejects.toMatchObject({ messageKey: "export.errors.pdfTooLarge" });
});

test("readFonts reads the local copy of each font asset", async () => {
  expect(await createNativePdfRenderer().readFonts()).toEqual(
    [400, 500, 700, 900].map((weight) => ({ weight, base64: "content of file:///inter.ttf" })),
  );
});
