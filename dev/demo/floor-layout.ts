import {
  type ObjectSpecification,
  type OpeningSpecification,
  buildCapturedRoom,
} from "@/dev/fakes/roomplan-json";
import { parseCapture } from "@/domain/capture/parse-capture";
import type { ParsedRoom } from "@/domain/capture/types";
import { getOpeningSegment } from "@/domain/editor/openings";
import { PARTITION_THICKNESS_M } from "@/domain/floor-plan/wall-thickness";
import { listEdges } from "@/domain/geometry/polygons";
import { computeDistanceToSegment, projectPoint } from "@/domain/geometry/segments";
import type { DoorSwing, OpeningKind, Point, Segment } from "@/domain/geometry/types";
import type { CaptureMethod, RoomType } from "@/domain/rooms";

export interface RoomLayout {
  id?: string;
  name: string;
  roomType: RoomType;
  captureMethod: CaptureMethod;
  outline: Point[];
  objects?: ObjectSpecification[];
}

/** x and y are the opening's center. It appears in every room that has a wall there. */
interface OpeningLayout extends Point {
  kind: OpeningKind;
  widthM: number;
  /** Applies in drawn and corrected rooms, since a scan records no swing. */
  swing?: DoorSwing;
}

/** A floor in floor coordinates. */
export interface FloorLayout {
  heightM: number;
  rooms: RoomLayout[];
  openings: OpeningLayout[];
}

function isOnSegment(opening: OpeningLayout, segment: Segment): boolean {
  return computeDistanceToSegment(opening, segment) < PARTITION_THICKNESS_M;
}

function listRoomOpenings(floor: FloorLayout, room: RoomLayout): OpeningSpecification[] {
  return listEdges(room.outline).flatMap((edge, wallIndex) =>
    floor.openings
      .filter((opening) => isOnSegment(opening, edge))
      .map((opening) => ({
        kind: opening.kind,
        wallIndex,
        offsetM: projectPoint(edge, opening).offset - opening.widthM / 2,
        widthM: opening.widthM,
      })),
  );
}

/** Returns the capture that a scan of room would give, with the swings that a user would add. */
export function captureRoomLayout(floor: FloorLayout, room: RoomLayout): ParsedRoom {
  const capturedRoom = buildCapturedRoom({
    roomIndex: floor.rooms.indexOf(room),
    outline: room.outline,
    heightM: floor.heightM,
    objects: room.objects,
    openings: listRoomOpenings(floor, room),
  });
  const [parsedRoom] = parseCapture(JSON.stringify(capturedRoom)).rooms;
  if (room.captureMethod === "scanned") return parsedRoom;

  const { geometry } = parsedRoom;
  const openings = geometry.openings.map((opening) => {
    const segment = getOpeningSegment(geometry, opening);
    const layout = floor.openings.find((candidate) => isOnSegment(candidate, segment));
    return { ...opening, swing: layout?.swing ?? null };
  });
  return { ...parsedRoom, geometry: { ...geometry, openings } };
}
