import isEqual from "fast-deep-equal";
import { createDocument } from "@/database/documents";
import { updateDraftRow, type Handover } from "@/database/handovers";
import { createId } from "@/database/ids";
import { createTimelineEvent } from "@/database/timeline-events";
import { getCurrentInstant, type Instant } from "@/domain/dates";
import { buildProtocolDocument } from "@/domain/handover/protocol-document";
import { findPendingParty } from "@/domain/handover/signatures";
import { getProtocolTitle, summarizeFindings } from "@/domain/handover/texts";
import { joinLabels } from "@/domain/labels";
import { discardFile } from "@/services/device/file-store";
import { UserFacingError } from "@/services/errors";
import { requireDraft } from "@/services/handover/drafts";
import { embedPhotos } from "@/services/pdf/embed-photos";
import { printPdf } from "@/services/pdf/print-pdf";
import type { Services } from "@/services/services";
import { getLocalization } from "@/services/settings/localization";
import { buildFilePath, getFileUri, storeFiles } from "@/services/storage/stored-files";
import {
  createProgressTracker,
  type ProgressTracker,
  type TaskControl,
} from "@/services/tasks/progress-tracker";

const STEP_COUNT = 2;

async function printProtocol(
  services: Services,
  draft: Handover,
  finishedAt: Instant,
  progress?: ProgressTracker,
): Promise<string> {
  const { t, formatters } = getLocalization(services);
  await progress?.startStep(t("handover.finishing.photos"));
  const photoUris = draft.photos.map(({ path }) => getFileUri(services, path));
  const dataUris = await embedPhotos(services, photoUris, progress?.advanceStep);
  const photos = draft.photos.map((photo, index) => ({ ...photo, dataUri: dataUris[index] }));

  await progress?.startStep(t("handover.finishing.pdf"));
  return printPdf(services, buildProtocolDocument(t, formatters, { ...draft, photos, finishedAt }));
}

function lockHandover(
  services: Services,
  draft: Handover,
  finishedAt: Instant,
  pdfUri: string,
): void {
  const { t } = getLocalization(services);
  const { buildingId, content } = draft;
  const documentId = createId();
  const pdfPath = buildFilePath(buildingId, "documents", `${documentId}.pdf`);

  storeFiles(services, [{ path: pdfPath, sourceUri: pdfUri }], (transaction) => {
    if (!isEqual(requireDraft(transaction, draft.id), draft)) {
      throw new UserFacingError("handover.errors.changedWhileFinishing");
    }
    createDocument(transaction, {
      id: documentId,
      buildingId,
      category: "contract",
      title: getProtocolTitle(t, draft),
      date: content.date,
      filePath: pdfPath,
      mimeType: "application/pdf",
      sizeBytes: services.fileStore.getSize(pdfUri),
    });
    const event = createTimelineEvent(transaction, {
      buildingId,
      category: "handover",
      title: joinLabels(t(`handover.kinds.${draft.kind}`), content.unitLabel.trim()),
      date: content.date,
      description: summarizeFindings(t, content),
      linkedDocIds: [documentId],
    });
    updateDraftRow(transaction, draft.id, { finishedAt, pdfPath, eventId: event.id });
  });
}

/** Prints the protocol. Then one transaction locks the handover and adds its document and its event. */
export async function finishHandover(
  services: Services,
  handoverId: string,
  {
    control,
    finishedAt = getCurrentInstant(),
  }: { control?: TaskControl; finishedAt?: Instant } = {},
): Promise<void> {
  const draft = requireDraft(services.database, handoverId);
  if (findPendingParty(draft.signatures))
    throw new UserFacingError("handover.errors.signatureMissing");

  const progress = control && createProgressTracker(STEP_COUNT, control);
  const pdfUri = await printProtocol(services, draft, finishedAt, progress);
  try {
    await progress?.advanceStep(1);
    lockHandover(services, draft, finishedAt, pdfUri);
  } finally {
    discardFile(services.fileStore, pdfUri);
  }
}
