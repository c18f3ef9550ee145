import { Platform } from "react-native";
import ReactNativeBlobUtil from "react-native-blob-util";
import { createNativeDocumentPreviewer } from "@/services/device/native/document-previewer";

jest.mock("react-native-blob-util", () => ({
  ios: { openDocument: jest.fn() },
  android: { actionViewIntent: jest.fn() },
}));

afterEach(() => jest.restoreAllMocks());

function openPdf(platform) {
  jest.replaceProperty(Platform, "OS", platform);
  return createNativeDocumentPreviewer().openDocument(
    "file:///cache/K%C3%BCche%201.pdf",
    "application/pdf",
  );
}

test("iOS receives a decoded path without a scheme", async () => {
  await openPdf("ios");

  expect(ReactNativeBlobUtil.ios.openDocument).toHaveBeenCalledWith("/cache/Küche 1.pdf");
});

test("Android receives the decoded path and the MIME type", async () => {
  await openPdf("android");

  expect(ReactNativeBlobUtil.android.actionViewIntent).toHaveBeenCalledWith(
    "/cache/Küche 1.pdf",
    "application/pdf",
  );
});

test("an ENOAPP rejection resolves to noViewer", async () => {
  const error = Object.assign(new Error("No app installed for application/pdf"), {
    code: "ENOAPP",
  });
  ReactNativeBlobUtil.android.actionViewIntent.mockRejectedValueOnce(error);

  await expect(openPdf("android")).resolves.toBe("noViewer");
});
