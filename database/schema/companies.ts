import { sqliteTable, text } from "drizzle-orm/sqlite-core";
import { TRADE_CATEGORIES, type TradeCategory } from "@/domain/trades/companies";

/** The cache of the server's trade directory. */
export const companies = sqliteTable("companies", {
  id: text("id").primaryKey(),
  name: text("name").notNull(),
  trades: text("trades", { mode: "json" }).$type<TradeCategory[]>().notNull(),
  serviceArea: text("service_area").notNull(),
  phone: text("phone"),
  fetchedAt: text("fetched_at").notNull(),
});

/** Distinguishes a category without companies from one that was never fetched. */
export const categoryFetches = sqliteTable("category_fetches", {
  category: text("category", { enum: TRADE_CATEGORIES }).primaryKey(),
  fetchedAt: text("fetched_at").notNull(),
});

export type Company = typeof companies.$inferSelect;
