import { sql } from "drizzle-orm";
import { check, index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { defineIdColumn, defineInstantColumn } from "@/database/columns";
import { buildings } from "@/database/schema/buildings";
import { floors } from "@/database/schema/floors";
import { photos } from "@/database/schema/photos";
import { timelineEvents } from "@/database/schema/timeline-events";
import type { CalendarDate } from "@/domain/dates";
import { TRADE_CATEGORIES } from "@/domain/trades/companies";
import {
  INQUIRY_STATUSES,
  URGENCIES,
  type RejectionReason,
  type StatusChange,
} from "@/domain/trades/inquiries";
import { INQUIRY_STEPS } from "@/domain/trades/inquiry-form";

export const inquiries = sqliteTable(
  "inquiries",
  {
    /** With the device id, the server's idempotency key. */
    id: defineIdColumn(),
    remoteId: text("remote_id"),
    tradeCategory: text("trade_category", { enum: TRADE_CATEGORIES }).notNull(),
    /** No foreign key: a company can leave the cache while its inquiries remain. */
    companyId: text("company_id"),
    companyName: text("company_name"),
    companyPhone: text("company_phone"),
    buildingId: text("building_id")
      .notNull()
      .references(() => buildings.id, { onDelete: "cascade" }),
    floorId: text("floor_id").references(() => floors.id, { onDelete: "set null" }),
    /** A copy, so that a queued inquiry is sent as the user reviewed it. */
    floorLabel: text("floor_label"),
    siteAddress: text("site_address").notNull(),
    postalCode: text("postal_code").notNull(),
    description: text("description").notNull(),
    urgency: text("urgency", { enum: URGENCIES }).notNull(),
    preferredDates: text("preferred_dates", { mode: "json" }).$type<CalendarDate[]>().notNull(),
    contactName: text("contact_name").notNull(),
    contactPhone: text("contact_phone").notNull(),
    status: text("status", { enum: INQUIRY_STATUSES }).notNull().default("draft"),
    statusHistory: text("status_history", { mode: "json" })
      .$type<StatusChange[]>()
      .notNull()
      .default([]),
    draftStep: text("draft_step", { enum: INQUIRY_STEPS }).notNull().default("site"),
    /** The companies that declined the inquiries from which this one was copied. */
    declinedCompanyIds: text("declined_company_ids", { mode: "json" })
      .$type<string[]>()
      .notNull()
      .default([]),
    rejectionReasons: text("rejection_reasons", { mode: "json" })
      .$type<RejectionReason[]>()
      .notNull()
      .default([]),
    /** True from the start of a send attempt until the server's answer shows its outcome. */
    hasUnconfirmedAttempt: integer("has_unconfirmed_attempt", { mode: "boolean" })
      .notNull()
      .default(false),
    isMissingOnServer: integer("is_missing_on_server", { mode: "boolean" })
      .notNull()
      .default(false),
    /** YYYY-MM-DDTHH:mm in the site's local time. */
    appointment: text("appointment"),
    companyMessage: text("company_message"),
    eventId: text("event_id").references(() => timelineEvents.id, { onDelete: "set null" }),
    createdAt: defineInstantColumn("created_at"),
    updatedAt: defineInstantColumn("updated_at"),
  },
  (table) => [
    index("inquiries_updated").on(table.updatedAt),
    index("inquiries_status").on(table.status),
    index("inquiries_building").on(table.buildingId),
    index("inquiries_floor").on(table.floorId),
    index("inquiries_event").on(table.eventId),
    check(
      "inquiries_remote_id_once_sent",
      sql`(remote_id is null) = (status in ('draft', 'queued'))`,
    ),
  ],
);

/** An inquiry's own copies of its photos. The id is the photo key on the server. */
export const inquiryPhotos = sqliteTable(
  "inquiry_photos",
  {
    id: defineIdColumn(),
    inquiryId: text("inquiry_id")
      .notNull()
      .references(() => inquiries.id, { onDelete: "cascade" }),
    sourcePhotoId: text("source_photo_id").references(() => photos.id, { onDelete: "set null" }),
    path: text("path").notNull(),
    uploadState: text("upload_state", { enum: ["pending", "uploaded", "failed"] })
      .notNull()
      .default("pending"),
  },
  (table) => [
    index("inquiry_photos_inquiry").on(table.inquiryId),
    index("inquiry_photos_source").on(table.sourcePhotoId),
    index("inquiry_photos_upload_state").on(table.uploadState),
  ],
);

export type Inquiry = typeof inquiries.$inferSelect;
export type NewInquiry = typeof inquiries.$inferInsert;
export type InquiryPhoto = typeof inquiryPhotos.$inferSelect;
export type NewInquiryPhoto = typeof inquiryPhotos.$inferInsert;
