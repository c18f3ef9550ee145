import type { CalendarDate, Instant } from "@/domain/dates";
import type { TradeCategory } from "@/domain/trades/companies";

/** The statuses that only the server sets. */
export const SERVER_STATUSES = ["sent", "accepted", "scheduled", "done", "declined"] as const;
export const INQUIRY_STATUSES = ["draft", "queued", ...SERVER_STATUSES] as const;
export type InquiryStatus = (typeof INQUIRY_STATUSES)[number];

/** The statuses in which the company can still answer. */
export const OPEN_STATUSES = ["scheduled", "accepted", "sent"] as const;
export const UNFINISHED_STATUSES = [...OPEN_STATUSES, "queued", "draft"] as const;

export function isOpenStatus(status: InquiryStatus): boolean {
  return OPEN_STATUSES.some((openStatus) => openStatus === status);
}

export const URGENCIES = ["low", "normal", "urgent"] as const;
export type Urgency = (typeof URGENCIES)[number];

export const MAX_PHOTO_COUNT = 5;

export interface StatusChange {
  status: InquiryStatus;
  at: Instant;
}

/** Why the server refused an inquiry. field is null if it named none. */
export interface RejectionReason {
  field: string | null;
  code: string;
  message: string;
}

/** Everything that the recipient reads, apart from the photos. */
export interface InquiryContent {
  tradeCategory: TradeCategory;
  description: string;
  urgency: Urgency;
  preferredDates: CalendarDate[];
  siteAddress: string;
  postalCode: string;
  floorLabel: string | null;
  contactName: string;
  contactPhone: string;
}

export interface StatusStep {
  status: InquiryStatus;
  /** null for a step that is still ahead. */
  at: Instant | null;
}

const SUCCESS_SEQUENCE: InquiryStatus[] = ["sent", "accepted", "scheduled", "done"];

/** Returns statusHistory, followed by the steps that can still come after status. */
export function listStatusSteps(
  status: InquiryStatus,
  statusHistory: StatusChange[],
): StatusStep[] {
  if (status === "declined") return statusHistory;
  const remainingStatuses = SUCCESS_SEQUENCE.slice(SUCCESS_SEQUENCE.indexOf(status) + 1);
  return [
    ...statusHistory,
    ...remainingStatuses.map((nextStatus) => ({ status: nextStatus, at: null })),
  ];
}
