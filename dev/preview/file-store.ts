import { createStore, del, entries, set } from "idb-keyval";
import type { Simulation } from "@/dev/fakes/environment";
import { createFakeFileStore, type FakeFileStore } from "@/dev/fakes/file-store";

/** The in-memory file store, mirrored to IndexedDB so that it survives a reload. */
export async function createPreviewFileStore(
  simulation: Simulation,
): Promise<FakeFileStore & { waitForPersistence(): Promise<void> }> {
  const objectStore = createStore("raumfolio", "files");
  const files = new Map(await entries<string, Uint8Array>(objectStore));
  const objectUrls = new WeakMap<Uint8Array, string>();
  let latestWrite = Promise.resolve();
  const fileStore = createFakeFileStore(simulation, files, (path, bytes) => {
    latestWrite = bytes ? set(path, bytes, objectStore) : del(path, objectStore);
  });
  return {
    ...fileStore,
    waitForPersistence: () => latestWrite,
    getDisplayUri(uri) {
      const bytes = fileStore.exists(uri) ? fileStore.readBytesSync(uri) : new Uint8Array();
      const objectUrl =
        objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
      objectUrls.set(bytes, objectUrl);
      return objectUrl;
    },
  };
}
