import { NavigationContext } from "@react-navigation/native";
import isEqual from "fast-deep-equal";
import { use, useEffect, useState } from "react";
import type { Database } from "@/database/database";
import { useServices } from "@/hooks/use-services";

/** Returns a counter that rises after each write. A screen in the background waits for its focus. */
function useDatabaseRevision(): number {
  const { connection } = useServices();
  const navigation = use(NavigationContext);
  const [revision, setRevision] = useState(0);

  useEffect(() => {
    let isStale = false;
    function refreshIfStale(): void {
      if (!isStale || navigation?.isFocused() === false) return;
      isStale = false;
      setRevision((previousRevision) => previousRevision + 1);
    }
    const unsubscribeFromFocus = navigation?.addListener("focus", refreshIfStale);
    const unsubscribeFromWrites = connection.subscribe(() => {
      isStale = true;
      refreshIfStale();
    });
    return () => {
      unsubscribeFromFocus?.();
      unsubscribeFromWrites();
    };
  }, [connection, navigation]);

  return revision;
}

/**
 * Returns query(database, ...queryArguments), and runs it again after a write or when an argument
 * changes in value. An unchanged result keeps its identity. query must be a module-level function.
 */
export function useDatabaseQuery<QueryArguments extends unknown[], Result>(
  query: (database: Database, ...queryArguments: QueryArguments) => Result,
  ...queryArguments: QueryArguments
): Result {
  const { database } = useServices();
  const inputs = [useDatabaseRevision(), queryArguments];
  const [cache, setCache] = useState(() => ({
    inputs,
    result: query(database, ...queryArguments),
  }));
  if (isEqual(inputs, cache.inputs)) return cache.result;

  const latestResult = query(database, ...queryArguments);
  const result = isEqual(latestResult, cache.result) ? cache.result : latestResult;
  setCache({ inputs, result });
  return result;
}
