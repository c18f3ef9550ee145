import type { SharedFile, ShareSheet } from "@/services/device/share-sheet";

export interface FakeShareSheet extends ShareSheet {
  sharedFiles: SharedFile[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const sharedFiles: SharedFile[] = [];
  return { sharedFiles, shareFile: async (file) => void sharedFiles.push(file) };
}
