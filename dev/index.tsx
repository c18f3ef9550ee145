import "@expo/metro-runtime";
import { Platform } from "react-native";

/* eslint-disable @typescript-eslint/no-require-imports -- Each module fails to load on the other platform. */
if (Platform.OS === "web") {
  void (
    require("./preview/start-preview") as typeof import("./preview/start-preview")
  ).startPreview();
} else {
  (require("./start-on-phone") as typeof import("./start-on-phone")).startOnPhone();
}
