import Constants from "expo-constants";
import { getLocales } from "expo-localization";
import { Platform } from "react-native";
import type { DeviceInfo } from "@/services/device/device-info";

export function createNativeDeviceInfo(): DeviceInfo {
  const locales = getLocales();
  const [{ regionCode, currencyCode, measurementSystem }] = locales;
  return {
    languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
    regionCode,
    currencyCode,
    usesImperialUnits: measurementSystem === "us",
    appVersion: Constants.expoConfig?.version ?? "unknown",
    systemName: Platform.OS,
    systemVersion: String(Platform.Version),
  };
}
