import { createId } from "@/database/ids";
import { createInquiry, findInquiry, type InquiryWithPhotos } from "@/database/inquiries";
import { createInquiryPhoto } from "@/database/inquiry-photos";
import { enqueueDraft } from "@/database/inquiry-queue";
import type { NewInquiry } from "@/database/schema/inquiries";
import { createTestBuilding } from "@/dev/testing/test-records";
import type { Services } from "@/services/services";
import { buildFilePath, storeFiles } from "@/services/storage/stored-files";
import { getInquiryQueue } from "@/services/trades/inquiry-queue";

type InquiryValues = Partial<NewInquiry> & { photoCount?: number };

export function getTestInquiry({ database }: Services, inquiryId: string): InquiryWithPhotos {
  const inquiry = findInquiry(database, inquiryId);
  if (!inquiry) throw new Error(`inquiryId=${inquiryId} does not exist.`);
  return inquiry;
}

/** Returns the id of a valid draft. Its photo files contain "photo 0", "photo 1" and so on. */
export function createTestDraft(
  services: Services,
  { photoCount = 0, ...values }: InquiryValues = {},
): string {
  const { id: inquiryId, buildingId } = createInquiry(services.database, {
    tradeCategory: "plumbing",
    description: "A pipe has burst in the cellar.",
    urgency: "urgent",
    preferredDates: [],
    siteAddress: "Seeweg 4",
    postalCode: "82319",
    contactName: "Marlene Vogt",
    contactPhone: "089 99998 200",
    draftStep: "review",
    ...values,
    buildingId: values.buildingId ?? createTestBuilding(services.database).id,
  });
  for (let index = 0; index < photoCount; index++) {
    const path = buildFilePath(buildingId, "inquiries", `${createId()}.jpg`);
    storeFiles(services, [{ path, content: `photo ${index}` }], (transaction) =>
      createInquiryPhoto(transaction, { inquiryId, path }),
    );
  }
  return inquiryId;
}

export function createQueuedInquiry(services: Services, values?: InquiryValues): string {
  const inquiryId = createTestDraft(services, values);
  enqueueDraft(services.database, inquiryId);
  return inquiryId;
}

export async function createSentInquiry(
  services: Services,
  values?: InquiryValues,
): Promise<string> {
  const inquiryId = createQueuedInquiry(services, values);
  await getInquiryQueue(services).flush();
  return inquiryId;
}
