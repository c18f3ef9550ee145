import { createId } from "@/database/ids";
import { updateInquiry, type InquiryWithPhotos } from "@/database/inquiries";
import { createPhoto, listPhotos } from "@/database/photos";
import type { Inquiry } from "@/database/schema/inquiries";
import { createTimelineEvent } from "@/database/timeline-events";
import { toCalendarDate, type CalendarDate } from "@/domain/dates";
import { joinLabels } from "@/domain/labels";
import type { Services } from "@/services/services";
import { getLocalization } from "@/services/settings/localization";
import { buildFilePath, getFileUri, storeFiles } from "@/services/storage/stored-files";

/** Returns the day of the appointment, unless the job was reported as done before it. */
function getCompletionDate({ appointment, statusHistory }: Inquiry): CalendarDate {
  const reportedDate = toCalendarDate(new Date(statusHistory[statusHistory.length - 1].at));
  const appointmentDate = appointment?.split("T")[0];
  return appointmentDate && appointmentDate < reportedDate ? appointmentDate : reportedDate;
}

/**
 * Records a finished inquiry as a repair, and returns the event's id. Photos that only the
 * inquiry has are copied to the building, so that the event can link to them.
 */
export function addInquiryToTimeline(services: Services, inquiry: InquiryWithPhotos): string {
  const { t } = getLocalization(services);
  const { buildingId, floorId } = inquiry;
  const sourcePhotoIds = inquiry.photos.flatMap(({ sourcePhotoId }) => sourcePhotoId ?? []);
  const existingPhotoIds = listPhotos(services.database, { buildingId, ids: sourcePhotoIds }).map(
    ({ id }) => id,
  );
  const copies = inquiry.photos
    .filter(({ sourcePhotoId }) => !sourcePhotoId || !existingPhotoIds.includes(sourcePhotoId))
    .map((photo) => {
      const id = createId();
      return {
        id,
        path: buildFilePath(buildingId, "photos", `${id}.jpg`),
        sourceUri: getFileUri(services, photo.path),
      };
    });

  return storeFiles(services, copies, (transaction) => {
    for (const { id, path } of copies) {
      createPhoto(transaction, { id, path, buildingId, floorId, takenAt: inquiry.createdAt });
    }
    const event = createTimelineEvent(transaction, {
      buildingId,
      title: joinLabels(t(`trades.categories.${inquiry.tradeCategory}`), inquiry.companyName),
      date: getCompletionDate(inquiry),
      category: "repair",
      description: inquiry.description,
      linkedPhotoIds: [...existingPhotoIds, ...copies.map(({ id }) => id)],
    });
    updateInquiry(transaction, inquiry.id, { eventId: event.id });
    return event.id;
  });
}
