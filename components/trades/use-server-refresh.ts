import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { subscribeToForeground } from "@/hooks/foreground";
import { useAction } from "@/hooks/use-action";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import type { RefreshOutcome } from "@/services/trades/connectivity";

type RefreshFunction = () => Promise<RefreshOutcome>;

export interface ServerRefresh {
  /** Why the last finished call of refreshData failed, or null. */
  failure: Exclude<RefreshOutcome, "success"> | null;
  /** For pull to refresh. isRefreshing covers only these calls. */
  onRefresh(): Promise<void>;
  isRefreshing: boolean;
}

/**
 * Calls the memoized refreshData when the screen gains focus and, while it has the focus, on
 * reconnect and on return to the foreground.
 */
export function useServerRefresh(refreshData: RefreshFunction): ServerRefresh {
  const { networkMonitor } = useServices();
  const { showError } = useToast();
  // Keyed by function, so that a late response for an earlier category does not count for this one.
  const [outcomes, setOutcomes] = useState(new Map<RefreshFunction, RefreshOutcome>());

  const runRefresh = useCallback(async () => {
    const outcome = await refreshData().catch((error: unknown): RefreshOutcome => {
      showError(error);
      return "unreachable";
    });
    setOutcomes((previousOutcomes) => new Map(previousOutcomes).set(refreshData, outcome));
  }, [refreshData, showError]);

  useFocusEffect(
    useCallback(() => {
      void runRefresh();
      const unsubscribeFromNetwork = networkMonitor.subscribeToReconnect(runRefresh);
      const unsubscribeFromForeground = subscribeToForeground(runRefresh);
      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromForeground();
      };
    }, [networkMonitor, runRefresh]),
  );

  const [onRefresh, isRefreshing] = useAction(runRefresh);
  const lastOutcome = outcomes.get(refreshData) ?? "success";
  return { failure: lastOutcome === "success" ? null : lastOutcome, onRefresh, isRefreshing };
}
