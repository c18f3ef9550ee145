import { and, count, desc, eq, getTableColumns, isNotNull, sql, type SQL } from "drizzle-orm";
import type { Database } from "@/database/database";
import { matchOptionalValue, matchOptionalValues, NO_LIMIT } from "@/database/query-parts";
import { documents, type NewDocument, type StoredDocument } from "@/database/schema/documents";
import { floors } from "@/database/schema/floors";
import { matchDatedSearch, type DatedSearch } from "@/database/search-conditions";
import type { DocumentCategory, DocumentInput } from "@/domain/documents";
import type { Money } from "@/domain/money";
import { normalizeSearchText } from "@/domain/search-text";

export interface DocumentSummary extends StoredDocument {
  floorLabel: string | null;
}

export interface DocumentFilter {
  buildingId?: string;
  floorId?: string;
  category?: DocumentCategory;
  ids?: string[];
  search?: DatedSearch;
}

function matchFilter({
  buildingId,
  floorId,
  category,
  ids,
  search,
}: DocumentFilter): SQL | undefined {
  return and(
    matchOptionalValue(documents.buildingId, buildingId),
    matchOptionalValue(documents.floorId, floorId),
    matchOptionalValue(documents.category, category),
    matchOptionalValues(documents.id, ids),
    search && matchDatedSearch(documents, search),
  );
}

export function createDocument(database: Database, document: NewDocument): StoredDocument {
  const searchText = normalizeSearchText(document.title);
  return database
    .insert(documents)
    .values({ ...document, searchText })
    .returning()
    .get();
}

export function updateDocument(database: Database, documentId: string, input: DocumentInput): void {
  const searchText = normalizeSearchText(input.title);
  database
    .update(documents)
    .set({ ...input, searchText })
    .where(eq(documents.id, documentId))
    .run();
}

export function deleteDocumentRow(database: Database, documentId: string): void {
  database.delete(documents).where(eq(documents.id, documentId)).run();
}

/** Returns the matching documents, newest first. */
export function listDocuments(
  database: Database,
  filter: DocumentFilter,
  limit = NO_LIMIT,
): DocumentSummary[] {
  return database
    .select({ ...getTableColumns(documents), floorLabel: floors.label })
    .from(documents)
    .leftJoin(floors, eq(floors.id, documents.floorId))
    .where(matchFilter(filter))
    .orderBy(desc(documents.date), desc(documents.createdAt), desc(sql`${documents}.rowid`))
    .limit(limit)
    .all();
}

export function findDocument(database: Database, documentId: string): DocumentSummary | undefined {
  return listDocuments(database, { ids: [documentId] })[0];
}

/** Returns one total per currency, the most used currency first. */
export function sumDocumentAmounts(database: Database, filter: DocumentFilter): Money[] {
  return database
    .select({
      currency: sql<string>`${documents.currency}`,
      amountMinor: sql<number>`sum(${documents.amountMinor})`,
    })
    .from(documents)
    .where(and(matchFilter(filter), isNotNull(documents.amountMinor)))
    .groupBy(documents.currency)
    .orderBy(desc(count()), documents.currency)
    .all();
}
