import { useState } from "react";

interface PageLimit {
  limit: number;
  /** Raises limit, unless loadedCount shows that the list is complete. */
  loadMore(loadedCount: number): void;
}

/**
 * Holds the row limit of a paged live query. The query rereads all loaded rows, so the limit
 * doubles: scrolling to row n then reads O(n) rows in total.
 */
export function usePageLimit(pageSize: number): PageLimit {
  const [limit, setLimit] = useState(pageSize);
  return {
    limit,
    loadMore(loadedCount) {
      if (loadedCount >= limit) setLimit(limit * 2);
    },
  };
}
