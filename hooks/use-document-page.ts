import { useDeferredValue, useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { Database } from "@/database/database";
import { listDocumentSearchRecords, type SearchRecord } from "@/database/search-records";
import type { DocumentCategory } from "@/domain/documents";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { usePageLimit } from "@/hooks/use-page-limit";
import {
  DOCUMENT_PAGE_SIZE,
  loadDocumentPage,
  type DocumentPage,
} from "@/services/documents/document-page";
import { buildSearchIndex, searchRecords } from "@/services/search/search-index";

function listRecordsWhileSearching(
  database: Database,
  buildingId: string,
  isSearching: boolean,
): SearchRecord[] {
  return isSearching ? listDocumentSearchRecords(database, buildingId) : [];
}

/** Returns the loaded documents of buildingId that match query and category. */
export function useDocumentPage(
  buildingId: string,
  query: string,
  category?: DocumentCategory,
): DocumentPage & { loadNextPage: () => void } {
  const { t } = useTranslation();
  const { limit, loadMore } = usePageLimit(DOCUMENT_PAGE_SIZE);
  const deferredQuery = useDeferredValue(query.trim());
  const isSearching = deferredQuery !== "";
  const records = useDatabaseQuery(listRecordsWhileSearching, buildingId, isSearching);
  const index = useMemo(() => buildSearchIndex(records, t), [records, t]);
  const ids = isSearching
    ? searchRecords(index, deferredQuery).map((record) => record.id)
    : undefined;
  const page = useDatabaseQuery(loadDocumentPage, { buildingId, category, ids }, limit);
  return { ...page, loadNextPage: () => loadMore(page.documents.length) };
}
