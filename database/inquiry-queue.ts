import { and, eq, inArray, isNotNull, or } from "drizzle-orm";
import type { Database } from "@/database/database";
import { updateDraft, updateInquiry } from "@/database/inquiries";
import { inquiries, inquiryPhotos } from "@/database/schema/inquiries";
import { getCurrentInstant } from "@/domain/dates";

export function enqueueDraft(database: Database, inquiryId: string): void {
  updateDraft(database, inquiryId, {
    status: "queued",
    statusHistory: [{ status: "queued", at: getCurrentInstant() }],
  });
}

export function markInquirySent(database: Database, inquiryId: string, remoteId: string): void {
  const now = getCurrentInstant();
  updateInquiry(database, inquiryId, {
    remoteId,
    status: "sent",
    statusHistory: [{ status: "sent", at: now }],
    hasUnconfirmedAttempt: false,
    updatedAt: now,
  });
}

/**
 * Returns the ids of the queued inquiries, then those of the sent ones with pending photos, each
 * oldest first. A stalled upload thus cannot delay an inquiry that the server does not have yet.
 */
export function listUndeliveredInquiryIds(database: Database): string[] {
  const idsWithPendingPhotos = database
    .select({ id: inquiryPhotos.inquiryId })
    .from(inquiryPhotos)
    .where(eq(inquiryPhotos.uploadState, "pending"));
  return database
    .select({ id: inquiries.id })
    .from(inquiries)
    .where(
      or(
        eq(inquiries.status, "queued"),
        and(isNotNull(inquiries.remoteId), inArray(inquiries.id, idsWithPendingPhotos)),
      ),
    )
    .orderBy(isNotNull(inquiries.remoteId), inquiries.createdAt)
    .all()
    .map(({ id }) => id);
}

/**
 * Turns the queued inquiries of a restored database into drafts, so that a restore sends nothing.
 * Each may have been sent after the backup was made, so it counts as unconfirmed and keeps its id.
 */
export function resetQueuedInquiries(database: Database): void {
  database
    .update(inquiries)
    .set({ status: "draft", statusHistory: [], draftStep: "review", hasUnconfirmedAttempt: true })
    .where(eq(inquiries.status, "queued"))
    .run();
}
