import isEqual from "fast-deep-equal";
import type { Database } from "@/database/database";
import {
  createHandoverRow,
  deleteHandoverPhotoRows,
  deleteHandoverRow,
  findHandover,
  listHandovers,
  updateDraftRow,
  type Handover,
} from "@/database/handovers";
import type { Building } from "@/database/schema/buildings";
import type { HandoverRow } from "@/database/schema/handovers";
import { getCurrentInstant } from "@/domain/dates";
import {
  createEmptyContent,
  createMoveOutContent,
  listPhotoSubjectIds,
  type ContentUpdate,
} from "@/domain/handover/content";
import { hasSignatureLength } from "@/domain/handover/signatures";
import type { HandoverKind, Party, SignatureInput } from "@/domain/handover/types";
import { findInvalidStep } from "@/domain/handover/validation";
import { UserFacingError } from "@/services/errors";
import type { Services } from "@/services/services";
import { getLocalization } from "@/services/settings/localization";
import { deleteWithFiles } from "@/services/storage/stored-files";

/** Throws UserFacingError if handoverId is deleted or locked. Call it before every write, with no await between. */
export function requireDraft(database: Database, handoverId: string): Handover {
  const handover = findHandover(database, handoverId);
  if (!handover) throw new UserFacingError("common.missingRecord.message");
  if (handover.finishedAt) throw new UserFacingError("handover.errors.locked");
  return handover;
}

/** Creates an empty draft that has the landlord of the building's latest finished handover. */
export function startHandover(
  { database }: Services,
  building: Building,
  kind: HandoverKind,
): HandoverRow {
  const latestHandover = listHandovers(database, building.id).find(({ finishedAt }) => finishedAt);
  const content = {
    ...createEmptyContent(building),
    landlordName: latestHandover?.content.landlordName ?? "",
  };
  return createHandoverRow(database, { buildingId: building.id, kind, content });
}

export function startMoveOut({ database }: Services, moveInId: string): HandoverRow {
  const moveIn = findHandover(database, moveInId);
  if (moveIn?.kind !== "moveIn" || !moveIn.finishedAt) {
    throw new UserFacingError("handover.errors.moveInNotFinished");
  }
  const content = createMoveOutContent(moveIn.content);
  return createHandoverRow(database, {
    buildingId: moveIn.buildingId,
    kind: "moveOut",
    moveInId,
    content,
  });
}

/** Saves the updated content. A change clears the signatures and deletes the photos of removed items. */
export function updateHandover(
  services: Services,
  handoverId: string,
  update: ContentUpdate,
): void {
  const draft = requireDraft(services.database, handoverId);
  const content = update(draft.content);
  if (isEqual(content, draft.content)) return;

  const changes = { content, signatures: {} };
  const subjectIds = new Set(listPhotoSubjectIds(content));
  const orphanedPhotoIds = draft.photos
    .filter(({ subjectId }) => !subjectIds.has(subjectId))
    .map(({ id }) => id);
  // deleteWithFiles reads every stored path, which is too slow for each keystroke.
  if (orphanedPhotoIds.length === 0) {
    updateDraftRow(services.database, handoverId, changes);
    return;
  }
  deleteWithFiles(services, (transaction) => {
    updateDraftRow(transaction, handoverId, changes);
    deleteHandoverPhotoRows(transaction, handoverId, orphanedPhotoIds);
  });
}

/** Records the signature of party, or that party declined to sign. */
export function recordSignature(
  services: Services,
  handoverId: string,
  party: Party,
  input: SignatureInput,
): void {
  const { content, signatures } = requireDraft(services.database, handoverId);
  if (findInvalidStep(getLocalization(services).t, content)) {
    throw new UserFacingError("handover.errors.incomplete");
  }
  if (input.status === "signed" && !hasSignatureLength(input.strokes)) {
    throw new UserFacingError("handover.errors.signatureTooShort");
  }
  updateDraftRow(services.database, handoverId, {
    signatures: { ...signatures, [party]: { ...input, recordedAt: getCurrentInstant() } },
  });
}

export function deleteDraft(services: Services, handoverId: string): void {
  requireDraft(services.database, handoverId);
  deleteWithFiles(services, (transaction) => deleteHandoverRow(transaction, handoverId));
}
