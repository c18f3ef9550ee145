import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import type { DocumentCategory } from "@/domain/documents";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { usePageLimit } from "@/hooks/use-page-limit";
import {
  DOCUMENT_PAGE_SIZE,
  loadDocumentPage,
  type DocumentPage,
} from "@/services/documents/document-page";

/** Returns the loaded documents of buildingId that match query and category. */
export function useDocumentPage(
  buildingId: string,
  query: string,
  category?: DocumentCategory,
): DocumentPage & { loadNextPage: () => void } {
  const { t } = useTranslation();
  const { limit, loadMore } = usePageLimit(DOCUMENT_PAGE_SIZE);
  const search = {
    query: useDeferredValue(query),
    categoryNames: t("documents.categories", { returnObjects: true }),
  };
  const page = useDatabaseQuery(loadDocumentPage, { buildingId, category, search }, limit);
  return { ...page, loadNextPage: () => loadMore(page.documents.length) };
}
