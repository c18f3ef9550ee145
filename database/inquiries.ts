import { and, count, desc, eq, getTableColumns, inArray, ne, sql, type SQL } from "drizzle-orm";
import type { Database } from "@/database/database";
import { listInquiryPhotos } from "@/database/inquiry-photos";
import { matchOptionalValue } from "@/database/query-parts";
import { countRows } from "@/database/record-counts";
import { buildings } from "@/database/schema/buildings";
import {
  inquiries,
  inquiryPhotos,
  type Inquiry,
  type InquiryPhoto,
  type NewInquiry,
} from "@/database/schema/inquiries";
import { getCurrentInstant } from "@/domain/dates";
import { OPEN_STATUSES, UNFINISHED_STATUSES, type InquiryStatus } from "@/domain/trades/inquiries";

export interface InquirySummary extends Inquiry {
  buildingName: string;
  pendingPhotoCount: number;
}

export interface InquiryWithPhotos extends InquirySummary {
  photos: InquiryPhoto[];
}

export const INQUIRY_PAGE_SIZE = 20;

const NEWEST_FIRST = desc(sql`${inquiries}.rowid`);

export function createInquiry(database: Database, inquiry: NewInquiry): Inquiry {
  return database.insert(inquiries).values(inquiry).returning().get();
}

export function updateInquiry(
  database: Database,
  inquiryId: string,
  changes: Partial<NewInquiry>,
): void {
  database.update(inquiries).set(changes).where(eq(inquiries.id, inquiryId)).run();
}

/** Changes nothing once the inquiry has left the draft status. */
export function updateDraft(
  database: Database,
  inquiryId: string,
  changes: Partial<NewInquiry>,
): void {
  database
    .update(inquiries)
    .set({ ...changes, rejectionReasons: [], updatedAt: getCurrentInstant() })
    .where(and(eq(inquiries.id, inquiryId), eq(inquiries.status, "draft")))
    .run();
}

export function deleteInquiryRow(database: Database, inquiryId: string): void {
  database.delete(inquiries).where(eq(inquiries.id, inquiryId)).run();
}

function selectSummaries(
  database: Database,
  condition: SQL | undefined,
  limit: number,
): InquirySummary[] {
  return database
    .select({
      ...getTableColumns(inquiries),
      buildingName: buildings.name,
      pendingPhotoCount: sql<number>`(select count(*) filter (where upload_state = 'pending')
        from ${inquiryPhotos} where inquiry_id = ${inquiries.id})`,
    })
    .from(inquiries)
    .innerJoin(buildings, eq(buildings.id, inquiries.buildingId))
    .where(condition)
    .orderBy(desc(inquiries.updatedAt), NEWEST_FIRST)
    .limit(limit)
    .all();
}

/** Returns the most recently changed inquiry first. */
export function listInquiries(database: Database, limit: number): InquirySummary[] {
  return selectSummaries(database, undefined, limit);
}

export function findInquiry(database: Database, inquiryId: string): InquiryWithPhotos | undefined {
  const [inquiry] = selectSummaries(database, eq(inquiries.id, inquiryId), 1);
  return inquiry && { ...inquiry, photos: listInquiryPhotos(database, inquiryId) };
}

/** Returns the newest inquiry with contact details, of buildingId or of any building. */
export function findPreviousInquiry(database: Database, buildingId?: string): Inquiry | undefined {
  return database
    .select()
    .from(inquiries)
    .where(
      and(ne(inquiries.contactPhone, ""), matchOptionalValue(inquiries.buildingId, buildingId)),
    )
    .orderBy(NEWEST_FIRST)
    .limit(1)
    .get();
}

/** Returns a draft that has the same values as job. */
export function findMatchingDraft(
  database: Database,
  job: Pick<Inquiry, "buildingId" | "tradeCategory" | "description" | "declinedCompanyIds">,
): Inquiry | undefined {
  return database
    .select()
    .from(inquiries)
    .where(
      and(
        eq(inquiries.status, "draft"),
        eq(inquiries.buildingId, job.buildingId),
        eq(inquiries.tradeCategory, job.tradeCategory),
        eq(inquiries.description, job.description),
        eq(inquiries.declinedCompanyIds, job.declinedCompanyIds),
      ),
    )
    .get();
}

/** Returns the ids of the inquiries whose status the server can still change. */
export function listOpenInquiryIds(database: Database): string[] {
  return database
    .select({ id: inquiries.id })
    .from(inquiries)
    .where(and(inArray(inquiries.status, OPEN_STATUSES), eq(inquiries.isMissingOnServer, false)))
    .all()
    .map(({ id }) => id);
}

export function countInquiries(database: Database, buildingId?: string): number {
  return countRows(database, inquiries, matchOptionalValue(inquiries.buildingId, buildingId));
}

export function countUnfinishedInquiries(
  database: Database,
): Partial<Record<InquiryStatus, number>> {
  const rows = database
    .select({ status: inquiries.status, inquiryCount: count() })
    .from(inquiries)
    .where(
      and(inArray(inquiries.status, UNFINISHED_STATUSES), eq(inquiries.isMissingOnServer, false)),
    )
    .groupBy(inquiries.status)
    .all();
  return Object.fromEntries(rows.map(({ status, inquiryCount }) => [status, inquiryCount]));
}
