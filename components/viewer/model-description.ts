import type { TFunction } from "i18next";
import type { FloorGeometry, FloorRoom } from "@/domain/floor-plan/types";
import type { Formatters } from "@/domain/formatters";
import type { OpeningKind } from "@/domain/geometry/types";
import { joinLabels } from "@/domain/labels";

function listRoomFigures(room: FloorRoom, t: TFunction, formatters: Formatters): string[] {
  return [
    formatters.formatArea(room.areaM2, room.isEstimate),
    t("viewer.ceilingHeight", { height: formatters.formatLength(room.heightM) }),
  ];
}

function countOpenings({ walls }: FloorGeometry, kind: OpeningKind): number {
  return walls.flatMap((wall) => wall.openings).filter((opening) => opening.kind === kind).length;
}

/** Returns the caption below the model. */
export function summarizeModel(
  { rooms }: FloorGeometry,
  t: TFunction,
  formatters: Formatters,
): string {
  if (rooms.length === 1) return joinLabels(...listRoomFigures(rooms[0], t, formatters));
  return joinLabels(
    formatters.formatTotalArea(rooms),
    t("buildings.roomCount", { count: rooms.length }),
  );
}

/** Returns the text alternative for screen readers. */
export function describeModel(floor: FloorGeometry, t: TFunction, formatters: Formatters): string {
  return t("viewer.description", {
    doors: t("viewer.doorCount", { count: countOpenings(floor, "door") }),
    windows: t("viewer.windowCount", { count: countOpenings(floor, "window") }),
    rooms: floor.rooms
      .map((room) => [room.name, ...listRoomFigures(room, t, formatters)].join(", "))
      .join(". "),
  });
}
