import type { Handover } from "@/database/handovers";
import { createId } from "@/database/ids";
import { createPhoto } from "@/database/photos";
import { findRoom } from "@/database/rooms";
import type { Room } from "@/database/schema/rooms";
import type { TimelineEvent } from "@/database/schema/timeline-events";
import { createTimelineEvent, findTimelineEvent } from "@/database/timeline-events";
import { filterPhotos } from "@/domain/handover/content";
import type { Defect, HandoverRoom } from "@/domain/handover/types";
import type { Services } from "@/services/services";
import { getLocalization } from "@/services/settings/localization";
import { buildFilePath, getFileUri, storeFiles } from "@/services/storage/stored-files";

/** Returns undefined if room was only named, or if its room of the floor plan has been deleted. */
export function findPlanRoom(
  { database }: Services,
  { planRoomId }: HandoverRoom,
): Room | undefined {
  return planRoomId ? findRoom(database, planRoomId) : undefined;
}

/**
 * Returns the damage event of defect, and creates it with copies of the photos if there is none.
 * The event takes the defect's id, which links the two without a write to a locked handover.
 */
export function findOrCreateDamageEvent(
  services: Services,
  handover: Handover,
  room: HandoverRoom,
  defect: Defect,
): TimelineEvent {
  const existingEvent = findTimelineEvent(services.database, defect.id);
  if (existingEvent) return existingEvent;

  const { buildingId } = handover;
  const title = getLocalization(services).t("handover.defects.eventTitle", {
    roomName: room.name.trim(),
  });
  const planRoom = findPlanRoom(services, room);
  const copies = filterPhotos(handover.photos, defect.id).map(({ path, takenAt }) => {
    const id = createId();
    return {
      id,
      takenAt,
      path: buildFilePath(buildingId, "photos", `${id}.jpg`),
      sourceUri: getFileUri(services, path),
    };
  });

  return storeFiles(services, copies, (transaction) => {
    for (const { id, path, takenAt } of copies) {
      createPhoto(transaction, {
        id,
        path,
        takenAt,
        buildingId,
        floorId: planRoom?.floorId,
        roomId: planRoom?.id,
        caption: title,
      });
    }
    return createTimelineEvent(transaction, {
      id: defect.id,
      buildingId,
      category: "damage",
      title,
      date: handover.content.date,
      description: defect.description.trim(),
      linkedPhotoIds: copies.map(({ id }) => id),
    });
  });
}
