import { useEffect, useState } from "react";
import { AppState, type AppStateStatus } from "react-native";
import type { Floor } from "@/database/schema/floors";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { createScanStore, type ScanStore } from "@/services/scan/scan-store";

/** Runs the scanner while the component is mounted. */
export function useScanStore(floor: Floor): ScanStore {
  const services = useServices();
  const { showError } = useToast();
  const [store] = useState(() => createScanStore(services, floor));

  useEffect(() => {
    const { openScanner, closeScanner, recheckPermission, saveDraft } = store.getState();

    async function handleAppState(appState: AppStateStatus): Promise<void> {
      if (appState === "active") await recheckPermission();
      // An inactive app can be terminated from the app switcher, and a background app at any time.
      else saveDraft();
    }

    const subscription = AppState.addEventListener("change", (appState) => {
      handleAppState(appState).catch(showError);
    });
    openScanner().catch(showError);
    return () => {
      subscription.remove();
      closeScanner().catch(showError);
    };
  }, [store, showError]);

  return store;
}
