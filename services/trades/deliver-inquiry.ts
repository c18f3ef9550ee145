import { deleteCompanyRow } from "@/database/companies";
import { findInquiry, updateInquiry, type InquiryWithPhotos } from "@/database/inquiries";
import { setUploadState } from "@/database/inquiry-photos";
import { markInquirySent } from "@/database/inquiry-queue";
import type { Inquiry } from "@/database/schema/inquiries";
import { getCurrentInstant } from "@/domain/dates";
import type { RejectionReason } from "@/domain/trades/inquiries";
import { findFirstStep } from "@/domain/trades/inquiry-form";
import type { Services } from "@/services/services";
import { getFileUri } from "@/services/storage/stored-files";
import type { RetryableFailure } from "@/services/trades/api-result";
import type { ErrorResponse, InquiryRequest } from "@/services/trades/api-types";
import { postInquiry, postPhoto } from "@/services/trades/endpoints";
import { refreshInquiry } from "@/services/trades/refresh-inquiries";

export type DeliveryResult = { outcome: "complete" | "returnedToDraft" } | RetryableFailure;

function buildInquiryRequest(inquiry: InquiryWithPhotos): InquiryRequest {
  return {
    id: inquiry.id,
    tradeCategory: inquiry.tradeCategory,
    companyId: inquiry.companyId,
    description: inquiry.description,
    urgency: inquiry.urgency,
    preferredDates: inquiry.preferredDates,
    siteAddress: inquiry.siteAddress,
    postalCode: inquiry.postalCode,
    floorLabel: inquiry.floorLabel,
    contactName: inquiry.contactName,
    contactPhone: inquiry.contactPhone,
    photoCount: inquiry.photos.length,
  };
}

function returnToDraft(
  { database }: Services,
  inquiry: Inquiry,
  { code, message, fieldErrors }: ErrorResponse,
): void {
  const rejectionReasons: RejectionReason[] =
    fieldErrors.length > 0 ? fieldErrors : [{ field: null, code, message }];
  updateInquiry(database, inquiry.id, {
    status: "draft",
    statusHistory: [],
    rejectionReasons,
    draftStep: findFirstStep(rejectionReasons.map(({ field }) => field)) ?? "review",
    // A validation error shows that the earlier attempts were not stored either.
    hasUnconfirmedAttempt: inquiry.hasUnconfirmedAttempt && code !== "validation_failed",
    updatedAt: getCurrentInstant(),
  });
  // Otherwise the form would accept the cached company again while offline.
  if (inquiry.companyId && fieldErrors.some((error) => error.code === "company_unavailable")) {
    deleteCompanyRow(database, inquiry.companyId);
  }
}

async function submitInquiry(
  services: Services,
  deviceId: string,
  inquiry: InquiryWithPhotos,
): Promise<DeliveryResult> {
  const { database, httpClient } = services;
  // Recorded first, because the app can end before the response arrives.
  updateInquiry(database, inquiry.id, { hasUnconfirmedAttempt: true });
  const result = await postInquiry(httpClient, deviceId, buildInquiryRequest(inquiry));
  switch (result.outcome) {
    case "success":
      markInquirySent(database, inquiry.id, result.body.remoteId);
      // Reads which company the server picked, or that it found none.
      await refreshInquiry(services, inquiry.id);
      return { outcome: "complete" };
    case "rejected":
      returnToDraft(services, inquiry, result.error);
      return { outcome: "returnedToDraft" };
    case "rateLimited":
      // This attempt stored nothing, so only the earlier ones can be unconfirmed.
      updateInquiry(database, inquiry.id, { hasUnconfirmedAttempt: inquiry.hasUnconfirmedAttempt });
      return result;
    case "unreachable":
      return result;
  }
}

/** Rereads the inquiry before each upload, because its building can be deleted in between. */
async function uploadPendingPhotos(
  services: Services,
  deviceId: string,
  inquiryId: string,
): Promise<DeliveryResult> {
  const { database, fileStore, httpClient } = services;
  const inquiry = findInquiry(database, inquiryId);
  const photo = inquiry?.photos.find(({ uploadState }) => uploadState === "pending");
  if (!inquiry?.remoteId || !photo) return { outcome: "complete" };

  const uri = getFileUri(services, photo.path);
  if (fileStore.exists(uri)) {
    const result = await postPhoto(httpClient, deviceId, inquiry.remoteId, {
      photoKey: photo.id,
      uri,
    });
    if (result.outcome === "unreachable" || result.outcome === "rateLimited") return result;
    setUploadState(database, photo.id, result.outcome === "success" ? "uploaded" : "failed");
  } else {
    setUploadState(database, photo.id, "failed");
  }
  return uploadPendingPhotos(services, deviceId, inquiryId);
}

/** Sends the parts of an inquiry that the server has not confirmed. Each request is idempotent. */
export async function deliverInquiry(
  services: Services,
  deviceId: string,
  inquiryId: string,
): Promise<DeliveryResult> {
  const inquiry = findInquiry(services.database, inquiryId);
  if (inquiry?.status === "queued") {
    const result = await submitInquiry(services, deviceId, inquiry);
    if (result.outcome !== "complete") return result;
  }
  return uploadPendingPhotos(services, deviceId, inquiryId);
}
