import type { SettingsStore } from "@/services/device/settings-store";

export interface FakeSettingsStore extends SettingsStore {
  values: Map<string, string>;
}

export function createFakeSettingsStore(): FakeSettingsStore {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}
