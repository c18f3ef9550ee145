/** Small values outside the data directory. Each write is atomic. */
export interface SettingsStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/**
 * Stores value, or puts the previous one back and rejects. On iOS a rejected value otherwise stays
 * in memory, and the next write of any key stores it.
 */
export async function replaceItem(
  settingsStore: SettingsStore,
  key: string,
  value: string,
): Promise<void> {
  const previousValue = await readItem(settingsStore, key);
  try {
    await settingsStore.setItem(key, value);
  } catch (error) {
    await settingsStore.setItem(key, previousValue).catch(() => undefined);
    throw error;
  }
}

/** Resolves to "" if the value is missing or unreadable. */
export async function readItem(settingsStore: SettingsStore, key: string): Promise<string> {
  return (await settingsStore.getItem(key).catch(() => null)) ?? "";
}
