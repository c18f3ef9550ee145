import { shareAsync } from "expo-sharing";
import type { ShareSheet } from "@/services/device/share-sheet";

export function createNativeShareSheet(): ShareSheet {
  return { shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }) };
}
