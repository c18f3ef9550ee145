import { getToday } from "@/domain/dates";
import type {
  HandoverContent,
  HandoverRoom,
  HandoverPhoto,
  KeySet,
  Meter,
  MeterKind,
} from "@/domain/handover/types";

export type ContentUpdate = (content: HandoverContent) => HandoverContent;

export type ListName = "rooms" | "meters" | "keys";
type ListItem<Name extends ListName> = HandoverContent[Name][number];

export function createEmptyContent(building: {
  name: string;
  addressLabel: string | null;
}): HandoverContent {
  return {
    buildingName: building.name,
    address: building.addressLabel ?? "",
    unitLabel: "",
    date: getToday(),
    moveInDate: null,
    landlordName: "",
    tenantName: "",
    rooms: [],
    meters: [],
    keys: [],
    agreements: "",
  };
}

/** Carries over parties, rooms, meters and keys. Findings, readings and counts become the baseline. */
export function createMoveOutContent(moveIn: HandoverContent): HandoverContent {
  return {
    ...moveIn,
    date: getToday(),
    moveInDate: moveIn.date,
    rooms: moveIn.rooms.map(({ isInspected, defects, ...room }) => ({
      ...room,
      isInspected: false,
      defects: [],
      moveIn: { isInspected, defects },
    })),
    meters: moveIn.meters.map((meter) => ({
      ...meter,
      readingText: "",
      reading: null,
      moveIn: { reading: meter.reading },
    })),
    keys: moveIn.keys.map((keySet) => ({
      ...keySet,
      count: null,
      moveIn: { count: keySet.count },
    })),
    agreements: "",
  };
}

export function createHandoverRoom(
  id: string,
  name = "",
  planRoomId: string | null = null,
): HandoverRoom {
  return { id, name, planRoomId, isInspected: false, defects: [], moveIn: null };
}

export function createMeter(id: string, kind: MeterKind): Meter {
  return {
    id,
    kind,
    serialNumber: "",
    readingText: "",
    reading: null,
    moveIn: null,
  };
}

export function createKeySet(id: string, name = ""): KeySet {
  return { id, name, count: 1, moveIn: null };
}

export function setFields(changes: Partial<HandoverContent>): ContentUpdate {
  return (content) => ({ ...content, ...changes });
}

export function addItems<Name extends ListName>(
  listName: Name,
  items: ListItem<Name>[],
): ContentUpdate {
  return (content) => ({ ...content, [listName]: [...content[listName], ...items] });
}

export function updateItem<Name extends ListName>(
  listName: Name,
  itemId: string,
  changes: Partial<ListItem<Name>>,
): ContentUpdate {
  return (content) => ({
    ...content,
    [listName]: content[listName].map((item) =>
      item.id === itemId ? { ...item, ...changes } : item,
    ),
  });
}

export function removeItem(listName: ListName, itemId: string): ContentUpdate {
  return (content) => ({
    ...content,
    [listName]: content[listName].filter((item) => item.id !== itemId),
  });
}

function mapRooms(mapRoom: (room: HandoverRoom) => HandoverRoom): ContentUpdate {
  return (content) => ({ ...content, rooms: content.rooms.map(mapRoom) });
}

export function addDefect(roomId: string, defectId: string, description = ""): ContentUpdate {
  return mapRooms((room) =>
    room.id === roomId
      ? { ...room, isInspected: true, defects: [...room.defects, { id: defectId, description }] }
      : room,
  );
}

export function setDefectDescription(defectId: string, description: string): ContentUpdate {
  return mapRooms((room) => ({
    ...room,
    defects: room.defects.map((defect) =>
      defect.id === defectId ? { ...defect, description } : defect,
    ),
  }));
}

/** A room that loses its last defect is not inspected again: only the user declares "no defects". */
export function removeDefect(defectId: string): ContentUpdate {
  return mapRooms((room) => {
    const defects = room.defects.filter((defect) => defect.id !== defectId);
    return defects.length === room.defects.length
      ? room
      : { ...room, defects, isInspected: defects.length > 0 };
  });
}

/** Returns the ids of the items that can have photos: defects by room, then meters. */
export function listPhotoSubjectIds({ rooms, meters }: HandoverContent): string[] {
  return [...rooms.flatMap((room) => room.defects), ...meters].map(({ id }) => id);
}

export function filterPhotos<Photo extends HandoverPhoto>(
  photos: Photo[],
  subjectId: string,
): Photo[] {
  return photos.filter((photo) => photo.subjectId === subjectId);
}
