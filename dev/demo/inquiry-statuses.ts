import moment from "moment";
import { SAMPLE_COMPANIES } from "@/dev/fakes/sample-companies";
import type { InquiryStatusResponse } from "@/services/trades/api-types";

/** A sent demo inquiry uses its id as its remoteId too. */
export const DEMO_INQUIRY_IDS = {
  scheduled: "00000000-0000-4000-8000-00000000d001",
  done: "00000000-0000-4000-8000-00000000d002",
  declined: "00000000-0000-4000-8000-00000000d003",
  draft: "00000000-0000-4000-8000-00000000d004",
};

function getLocalTime(dayOffset: number, time: string): string {
  return `${moment().add(dayOffset, "days").format("YYYY-MM-DD")}T${time}`;
}

function getInstant(dayOffset: number, time: string): string {
  return moment(getLocalTime(dayOffset, time)).toISOString();
}

/** The server's view of each sent demo inquiry, by remoteId. */
export const DEMO_INQUIRY_STATUSES: Record<string, InquiryStatusResponse | undefined> = {
  [DEMO_INQUIRY_IDS.scheduled]: {
    status: "scheduled",
    statusHistory: [
      { status: "sent", at: getInstant(-2, "14:02") },
      { status: "accepted", at: getInstant(-2, "16:40") },
      { status: "scheduled", at: getInstant(-1, "07:55") },
    ],
    company: SAMPLE_COMPANIES.nordlicht,
    appointment: getLocalTime(10, "08:30"),
    companyMessage: "Please keep the fuse box clear. We need about an hour.",
    declineReason: null,
  },
  [DEMO_INQUIRY_IDS.done]: {
    status: "done",
    statusHistory: [
      { status: "sent", at: getInstant(-24, "19:12") },
      { status: "accepted", at: getInstant(-23, "07:20") },
      { status: "scheduled", at: getInstant(-23, "07:24") },
      { status: "done", at: getInstant(-22, "11:45") },
    ],
    company: SAMPLE_COMPANIES.funke,
    appointment: getLocalTime(-22, "09:00"),
    companyMessage: "We replaced the expansion vessel. The invoice follows by post.",
    declineReason: null,
  },
  [DEMO_INQUIRY_IDS.declined]: {
    status: "declined",
    statusHistory: [
      { status: "sent", at: getInstant(-9, "10:31") },
      { status: "declined", at: getInstant(-8, "08:05") },
    ],
    company: SAMPLE_COMPANIES.seidl,
    appointment: null,
    companyMessage: "Sorry, we are fully booked for the next three months.",
    declineReason: "declined_by_company",
  },
};
