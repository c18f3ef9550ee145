import type { Database } from "@/database/database";
import {
  listDocuments,
  sumDocumentAmounts,
  type DocumentFilter,
  type DocumentSummary,
} from "@/database/documents";
import type { DocumentCategory } from "@/domain/documents";
import type { Money } from "@/domain/money";

export const DOCUMENT_PAGE_SIZE = 50;

export interface DocumentPage {
  documents: DocumentSummary[];
  /** Sums of all matching documents in totalsCategory, also those beyond the page. */
  totals: Money[];
  totalsCategory: DocumentCategory;
}

export function loadDocumentPage(
  database: Database,
  filter: DocumentFilter,
  limit: number,
): DocumentPage {
  // A sum across categories would add a contract's price to the invoices that pay it.
  const totalsCategory = filter.category ?? "invoice";
  return {
    documents: listDocuments(database, filter, limit),
    totals: sumDocumentAmounts(database, { ...filter, category: totalsCategory }),
    totalsCategory,
  };
}
