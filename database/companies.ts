import { eq, or, sql, type SQL } from "drizzle-orm";
import type { Database } from "@/database/database";
import { matchOptionalValues } from "@/database/query-parts";
import { categoryFetches, companies, type Company } from "@/database/schema/companies";
import { getCurrentInstant, type Instant } from "@/domain/dates";
import type { TradeCategory } from "@/domain/trades/companies";

export interface CachedDirectory {
  companies: Company[];
  /** null if nothing is known about the category. */
  fetchedAt: Instant | null;
}

function matchCategory(category: TradeCategory): SQL {
  return sql`${category} in (select value from json_each(${companies.trades}))`;
}

/** Replaces the cached companies of category, and keeps their order. */
export function replaceCompanies(
  database: Database,
  category: TradeCategory,
  fetchedCompanies: Omit<Company, "fetchedAt">[],
): void {
  const fetchedAt = getCurrentInstant();
  const fetchedIds = fetchedCompanies.map(({ id }) => id);
  database.transaction((transaction) => {
    transaction
      .delete(companies)
      .where(or(matchCategory(category), matchOptionalValues(companies.id, fetchedIds)))
      .run();
    for (const company of fetchedCompanies) {
      transaction
        .insert(companies)
        .values({ ...company, fetchedAt })
        .run();
    }
    transaction
      .insert(categoryFetches)
      .values({ category, fetchedAt })
      .onConflictDoUpdate({ target: categoryFetches.category, set: { fetchedAt } })
      .run();
  });
}

export function findCompany(database: Database, companyId: string): Company | undefined {
  return database.select().from(companies).where(eq(companies.id, companyId)).get();
}

export function offersTrade(
  database: Database,
  companyId: string,
  category: TradeCategory,
): boolean {
  return findCompany(database, companyId)?.trades.includes(category) ?? false;
}

export function deleteCompanyRow(database: Database, companyId: string): void {
  database.delete(companies).where(eq(companies.id, companyId)).run();
}

/** A category that was never fetched still lists the companies known from their other trades. */
export function loadCachedDirectory(database: Database, category: TradeCategory): CachedDirectory {
  const rows = database
    .select()
    .from(companies)
    .where(matchCategory(category))
    .orderBy(sql`rowid`)
    .all();
  const lastFetch = database
    .select()
    .from(categoryFetches)
    .where(eq(categoryFetches.category, category))
    .get();
  return { companies: rows, fetchedAt: lastFetch?.fetchedAt ?? rows[0]?.fetchedAt ?? null };
}
