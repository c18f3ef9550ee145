import { Camera } from "expo-camera";
import { Linking } from "react-native";
import { createNativeCameraPermission } from "@/services/device/native/camera-permission";

jest.mock("expo-camera", () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

const permission = createNativeCameraPermission();

beforeEach(() => jest.clearAllMocks());

test("isGranted does not prompt", async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status: "undetermined", granted: false });

  expect(await permission.isGranted()).toBe(false);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test.each([true, false])("requestAccess returns granted=%p", async (granted) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await permission.requestAccess()).toBe(granted);
});

test("openSettings opens the system settings", async () => {
  await permission.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
