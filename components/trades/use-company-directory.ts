import { useCallback } from "react";
import { useServerRefresh, type ServerRefresh } from "@/components/trades/use-server-refresh";
import { loadCachedDirectory, type CachedDirectory } from "@/database/companies";
import type { TradeCategory } from "@/domain/trades/companies";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useServices } from "@/hooks/use-services";
import { refreshDirectory } from "@/services/trades/refresh-directory";

/** Returns the cached companies of category at once, and updates them from the server. */
export function useCompanyDirectory(category: TradeCategory): CachedDirectory & ServerRefresh {
  const services = useServices();
  const directory = useDatabaseQuery(loadCachedDirectory, category);
  const refresh = useServerRefresh(
    useCallback(() => refreshDirectory(services, category), [services, category]),
  );
  return { ...directory, ...refresh };
}
