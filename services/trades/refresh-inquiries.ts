import isEqual from "fast-deep-equal";
import type { Database } from "@/database/database";
import { findInquiry, listOpenInquiryIds, updateInquiry } from "@/database/inquiries";
import { getCurrentInstant } from "@/domain/dates";
import { isOpenStatus } from "@/domain/trades/inquiries";
import type { Services } from "@/services/services";
import type { InquiryStatusResponse } from "@/services/trades/api-types";
import { isOnline, type RefreshOutcome } from "@/services/trades/connectivity";
import { fetchInquiryStatus } from "@/services/trades/endpoints";

const BATCH_SIZE = 4;

export function applyServerStatus(
  database: Database,
  inquiryId: string,
  { status, statusHistory, company, appointment, companyMessage }: InquiryStatusResponse,
): void {
  const inquiry = findInquiry(database, inquiryId);
  // A response with a shorter history was overtaken by a later one.
  if (!inquiry || statusHistory.length < inquiry.statusHistory.length) return;

  const changes = {
    status,
    statusHistory,
    appointment,
    companyMessage,
    companyId: company?.id ?? null,
    companyName: company?.name ?? null,
    companyPhone: company?.phone ?? null,
    isMissingOnServer: false,
  };
  if (isEqual(inquiry, { ...inquiry, ...changes })) return;
  updateInquiry(database, inquiryId, { ...changes, updatedAt: getCurrentInstant() });
}

/** Fetches the status of one inquiry, if the server can still change it. */
export async function refreshInquiry(
  services: Services,
  inquiryId: string,
): Promise<RefreshOutcome> {
  const { database, httpClient, settings } = services;
  const inquiry = findInquiry(database, inquiryId);
  if (!inquiry?.remoteId || !isOpenStatus(inquiry.status)) return "success";
  if (!(await isOnline(services))) return "offline";

  const result = await fetchInquiryStatus(
    httpClient,
    settings.getState().deviceId,
    inquiry.remoteId,
  );
  if (result.outcome === "success") {
    applyServerStatus(database, inquiryId, result.body);
    return "success";
  }
  if (result.outcome === "rejected" && result.error.code === "not_found") {
    updateInquiry(database, inquiryId, { isMissingOnServer: true });
    return "success";
  }
  return "unreachable";
}

/** Refreshes the open inquiries in batches, and stops after a batch in which every request failed. */
export async function refreshOpenInquiries(services: Services): Promise<RefreshOutcome> {
  const inquiryIds = listOpenInquiryIds(services.database);
  let overallOutcome: RefreshOutcome = "success";
  for (let offset = 0; offset < inquiryIds.length; offset += BATCH_SIZE) {
    const batchIds = inquiryIds.slice(offset, offset + BATCH_SIZE);
    const outcomes = await Promise.all(batchIds.map((id) => refreshInquiry(services, id)));
    overallOutcome = outcomes.find((outcome) => outcome !== "success") ?? overallOutcome;
    if (!outcomes.includes("success")) break;
  }
  return overallOutcome;
}
