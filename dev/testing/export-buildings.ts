import { buildRectangleOutline } from "@/dev/fakes/roomplan-json";
import type { ExportBuilding, WriterOptions } from "@/domain/export/export-model";
import { PARTITION_THICKNESS_M } from "@/domain/floor-plan/wall-thickness";
import { createFormatters } from "@/domain/formatters";
import { IDENTITY_PLACEMENT } from "@/domain/geometry/placements";
import { listEdges } from "@/domain/geometry/polygons";
import type { Opening } from "@/domain/geometry/types";
import type { RoomRecord } from "@/domain/rooms";
import { roundArea } from "@/domain/units";

const ROOM_HEIGHT_M = 2.6;

export const WRITER_OPTIONS: WriterOptions = {
  formatters: createFormatters({ language: "en", unitSystem: "metric" }),
  texts: {
    floorArea: "Floor area",
    estimateRemark: "The area is an estimate.",
    assumedThicknessRemark: "The thickness is assumed.",
  },
  exportedAt: new Date("2027-01-01T12:00:00Z"),
  onProgress: async () => {},
};

/** A rectangle with a door in the middle of each side wall, a window, a sofa and a table. */
export function buildFurnishedRoom(id: string, widthM = 4, depthM = 3): RoomRecord {
  const outline = buildRectangleOutline(widthM, depthM);
  const door = {
    kind: "door",
    offsetM: depthM / 2 - 0.45,
    widthM: 0.9,
    sillM: 0,
    heightM: 2,
    swing: null,
  } as const;
  const openings: Opening[] = [
    { ...door, id: "east-door", wallId: "wall-1" },
    { ...door, id: "west-door", wallId: "wall-3" },
    {
      id: "window",
      wallId: "wall-2",
      kind: "window",
      offsetM: 1,
      widthM: 1.2,
      sillM: 0.9,
      heightM: 1.3,
      swing: null,
    },
  ];
  const item = { rotation: 0, depthM: 0.8, heightM: 0.75, elevationM: 0 };
  return {
    id,
    name: "Living room",
    roomType: "living",
    placement: IDENTITY_PLACEMENT,
    areaM2: roundArea(widthM * depthM),
    isEstimate: false,
    heightM: ROOM_HEIGHT_M,
    outline,
    walls: listEdges(outline).map((edge, index) => ({
      ...edge,
      id: `wall-${index}`,
      heightM: ROOM_HEIGHT_M,
    })),
    openings,
    furniture: [
      {
        ...item,
        id: "sofa",
        category: "sofa",
        center: { x: widthM / 2, y: depthM - 0.45 },
        widthM: 2,
      },
      { ...item, id: "table", category: "table", center: { x: widthM / 2, y: 0.5 }, widthM: 1.2 },
    ],
  };
}

/** Returns adjoining rooms whose sizes differ from column to column and from row to row. */
export function buildRoomGrid(
  idPrefix: string,
  columnCount: number,
  rowCount: number,
): RoomRecord[] {
  const rooms: RoomRecord[] = [];
  let y = 0;
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const depthM = 3.6 + 0.5 * Math.sin(2 * rowIndex + 1);
    let x = 0;
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
      const widthM = 4.2 + Math.sin(2 * columnIndex + 2);
      const room = buildFurnishedRoom(`${idPrefix}-${rooms.length}`, widthM, depthM);
      rooms.push({ ...room, name: `Room ${rooms.length + 1}`, placement: { x, y, rotation: 0 } });
      x += widthM + PARTITION_THICKNESS_M;
    }
    y += depthM + PARTITION_THICKNESS_M;
  }
  return rooms;
}

/** Returns a building with one floor for each list of rooms, starting at level 0. */
export function buildExportBuilding(...roomsByFloor: RoomRecord[][]): ExportBuilding {
  const floors = roomsByFloor.map((rooms, level) => ({
    id: `floor-${level}`,
    level,
    label: `Level ${level}`,
    placement: IDENTITY_PLACEMENT,
    rooms,
  }));
  return { id: "building", name: "Lake House", addressLabel: null, floors, baseElevationM: 0 };
}
