import "@expo/metro-runtime";
import { registerApp } from "@/components/shell/register-app";
import { createDeviceServices } from "@/services/device/native";

registerApp(createDeviceServices());
