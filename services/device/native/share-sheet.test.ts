import { shareAsync } from "expo-sharing";
import { createNativeShareSheet } from "@/services/device/native/share-sheet";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));

test("the file is shared by URI with the type that Android needs", async () => {
  await createNativeShareSheet().shareFile({
    uri: "file:///cache/Lake%20House.dxf",
    mimeType: "image/vnd.dxf",
  });

  expect(shareAsync).toHaveBeenCalledWith("file:///cache/Lake%20House.dxf", {
    mimeType: "image/vnd.dxf",
  });
});
