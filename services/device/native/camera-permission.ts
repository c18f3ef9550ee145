import { Camera } from "expo-camera";
import { Linking } from "react-native";
import type { CameraPermission } from "@/services/device/camera-permission";

export function createNativeCameraPermission(): CameraPermission {
  return {
    isGranted: async () => (await Camera.getCameraPermissionsAsync()).granted,
    requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    openSettings: () => Linking.openSettings(),
  };
}
