import { findFloor } from "@/database/floors";
import { createId } from "@/database/ids";
import {
  createInquiry,
  deleteInquiryRow,
  findInquiry,
  findMatchingDraft,
  updateDraft,
  type InquiryWithPhotos,
} from "@/database/inquiries";
import { enqueueDraft } from "@/database/inquiry-queue";
import type { Inquiry, NewInquiry } from "@/database/schema/inquiries";
import { getToday } from "@/domain/dates";
import {
  normalizeInquiryInput,
  pickInquiryInput,
  type InquiryInput,
  type InquiryStep,
} from "@/domain/trades/inquiry-form";
import { toSendableText } from "@/domain/trades/sendable-text";
import { UserFacingError } from "@/services/errors";
import type { Services } from "@/services/services";
import { deleteWithFiles } from "@/services/storage/stored-files";
import { copyInquiryPhotos } from "@/services/trades/inquiry-photos";
import { getInquiryQueue } from "@/services/trades/inquiry-queue";

interface DraftSnapshot {
  id: string;
  input: InquiryInput;
  /** The step at which the form reopens. */
  step: InquiryStep;
  /** Stored files that the first save copies into the inquiry. */
  initialPhotoPaths: string[];
}

function createDraft(
  services: Services,
  draft: NewInquiry & { id: string },
  photoPaths: string[],
): void {
  copyInquiryPhotos(services, draft, photoPaths, (transaction) =>
    createInquiry(transaction, draft),
  );
}

export function saveDraft(
  services: Services,
  { id, input, step, initialPhotoPaths }: DraftSnapshot,
): void {
  const { database } = services;
  const floor = input.floorId ? findFloor(database, input.floorId) : undefined;
  const fields = {
    ...normalizeInquiryInput(input),
    floorLabel: floor ? toSendableText(floor.label) : null,
    draftStep: step,
  };
  if (findInquiry(database, id)) updateDraft(database, id, fields);
  else createDraft(services, { id, ...fields }, initialPhotoPaths);
}

/** Stores the draft as queued, then starts to send it. A repeated call queues nothing more. */
export function sendDraft(services: Services, inquiryId: string): void {
  enqueueDraft(services.database, inquiryId);
  void getInquiryQueue(services).flush();
}

/**
 * Copies a declined inquiry into a draft without a company, and returns the draft's id. A repeated
 * call returns the same id while that draft is unsent.
 */
export function copyDeclinedInquiry(services: Services, inquiry: InquiryWithPhotos): string {
  const id = createId();
  const draft = {
    ...pickInquiryInput(inquiry),
    id,
    floorLabel: inquiry.floorLabel,
    preferredDates: inquiry.preferredDates.filter((date) => date >= getToday()),
    companyId: null,
    companyName: null,
    declinedCompanyIds: inquiry.declinedCompanyIds.concat(inquiry.companyId ?? []),
    draftStep: "contact" as const,
  };
  const existingDraft = findMatchingDraft(services.database, draft);
  if (existingDraft) return existingDraft.id;

  const photoPaths = inquiry.photos
    .filter(({ uploadState }) => uploadState !== "failed")
    .map(({ path }) => path);
  createDraft(services, draft, photoPaths);
  return id;
}

/** Removes the inquiry and its photos from the phone. The server is not told. */
export function deleteInquiry(services: Services, inquiryId: string): void {
  deleteWithFiles(services, (transaction) => deleteInquiryRow(transaction, inquiryId));
}

/**
 * Deletes a queued inquiry, unless an attempt has started since the user saw shownInquiry. It is
 * synchronous, so no request can start between the check and the deletion.
 */
export function cancelInquiry(services: Services, shownInquiry: Inquiry): void {
  const inquiry = findInquiry(services.database, shownInquiry.id);
  const isUnchanged =
    inquiry?.status === "queued" &&
    inquiry.hasUnconfirmedAttempt === shownInquiry.hasUnconfirmedAttempt;
  const isInFlight = getInquiryQueue(services).activeInquiryId.getState() === shownInquiry.id;
  if (!isUnchanged || isInFlight) throw new UserFacingError("inquiries.cancel.tooLate");
  deleteInquiry(services, shownInquiry.id);
}
