import { IDENTITY_PLACEMENT } from "@/domain/geometry/placements";
import type { OpeningKind, Placement, Point } from "@/domain/geometry/types";

export interface OpeningSpecification {
  kind: OpeningKind;
  /** The index of the outline edge that starts at outline[wallIndex]. */
  wallIndex: number;
  /** Distance from the edge's start to the nearer jamb. */
  offsetM: number;
  widthM: number;
}

export interface ObjectSpecification {
  category: string;
  center: Point;
  /** At 0, the default, the object's front faces +y. */
  rotation?: number;
  widthM: number;
  depthM: number;
  heightM: number;
}

/** A room in plan coordinates: meters, y up, with a counter-clockwise outline. */
export interface RoomSpecification {
  outline: Point[];
  /** Makes the identifiers of this room differ from those of other rooms. Defaults to 0. */
  roomIndex?: number;
  heightM?: number;
  /** RoomPlan's section label, such as "livingRoom". */
  label?: string;
  /** The outline edges that have a wall. Defaults to all. */
  wallIndexes?: number[];
  openings?: OpeningSpecification[];
  objects?: ObjectSpecification[];
  /** false omits the floor polygon, as iOS 16 does. */
  hasFloor?: boolean;
  /** Maps the specification's coordinates to the AR session's. */
  placement?: Placement;
}

interface ElementJson {
  identifier: string;
  parentIdentifier: string | null;
  category: Record<string, object>;
  confidence: Record<string, object>;
  dimensions: number[];
  transform: number[];
  story: number;
}

interface SurfaceJson extends ElementJson {
  polygonCorners: number[][];
  completedEdges: object[];
  curve: null;
}

interface ElementListsJson {
  walls: SurfaceJson[];
  doors: SurfaceJson[];
  windows: SurfaceJson[];
  openings: SurfaceJson[];
  floors: SurfaceJson[];
  objects: (ElementJson & { attributes: object })[];
  sections: { label: string; center: number[]; story: number }[];
}

export interface CapturedRoomJson extends ElementListsJson {
  version: number;
  story: number;
}

export interface CapturedStructureJson extends ElementListsJson {
  version: number;
  rooms: CapturedRoomJson[];
}

const FLOOR_ELEVATION_M = -1.4;
const OPENING_EXTENTS: Record<OpeningKind, { sillM: number; heightM: number }> = {
  door: { sillM: 0, heightM: 2 },
  opening: { sillM: 0, heightM: 2.1 },
  window: { sillM: 0.9, heightM: 1.3 },
};

export function buildRectangleOutline(widthM: number, depthM: number): Point[] {
  return [
    { x: 0, y: 0 },
    { x: widthM, y: 0 },
    { x: widthM, y: depthM },
    { x: 0, y: depthM },
  ];
}

function toWorldPosition(point: Point, elevationM: number, placement: Placement): number[] {
  const cosine = Math.cos(placement.rotation);
  const sine = Math.sin(placement.rotation);
  return [
    placement.x + point.x * cosine - point.y * sine,
    FLOOR_ELEVATION_M + elevationM,
    -(placement.y + point.x * sine + point.y * cosine),
  ];
}

/** Column-major. Local Y points up, and local X points along angle in the plan. */
function buildUprightTransform(position: number[], angle: number): number[] {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return [cosine, 0, -sine, 0, 0, 1, 0, 0, sine, 0, cosine, 0, ...position, 1];
}

/** Column-major. Local Z points up, so local X and Y are the plan's axes. */
function buildFloorTransform(position: number[], angle: number): number[] {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return [cosine, 0, -sine, 0, -sine, 0, -cosine, 0, 0, 1, 0, 0, ...position, 1];
}

function toSurface(element: ElementJson, polygonCorners: number[][] = []): SurfaceJson {
  return { ...element, polygonCorners, completedEdges: [], curve: null };
}

/** Builds the JSON that RoomPlan would write for the specified room. */
export function buildCapturedRoom({
  outline,
  roomIndex = 0,
  heightM = 2.5,
  label = "unidentified",
  wallIndexes = outline.map((_, index) => index),
  openings = [],
  objects = [],
  hasFloor = true,
  placement = IDENTITY_PLACEMENT,
}: RoomSpecification): CapturedRoomJson {
  let elementCount = 0;

  function buildElement(category: string, dimensions: number[], transform: number[]): ElementJson {
    elementCount += 1;
    const prefix = String(roomIndex).padStart(8, "0");
    return {
      identifier: `${prefix}-0000-4000-8000-${String(elementCount).padStart(12, "0")}`,
      parentIdentifier: null,
      category: { [category]: category === "door" ? { isOpen: false } : {} },
      confidence: { high: {} },
      dimensions,
      transform,
      story: 0,
    };
  }

  const edges = outline.map((start, index) => {
    const end = outline[(index + 1) % outline.length];
    const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
    return { start, lengthM: Math.hypot(deltaX, deltaY), angle: Math.atan2(deltaY, deltaX) };
  });

  function buildEdgeTransform(edgeIndex: number, distanceM: number, elevationM: number): number[] {
    const { start, angle } = edges[edgeIndex];
    const center = {
      x: start.x + distanceM * Math.cos(angle),
      y: start.y + distanceM * Math.sin(angle),
    };
    // A surface's local +Z points into the room, so its local X runs against the outline.
    return buildUprightTransform(
      toWorldPosition(center, elevationM, placement),
      angle + placement.rotation + Math.PI,
    );
  }

  const xValues = outline.map((point) => point.x);
  const yValues = outline.map((point) => point.y);
  const widthM = Math.max(...xValues) - Math.min(...xValues);
  const depthM = Math.max(...yValues) - Math.min(...yValues);
  const center = { x: Math.min(...xValues) + widthM / 2, y: Math.min(...yValues) + depthM / 2 };
  const floorPosition = toWorldPosition(center, 0, placement);
  const floorTransform = buildFloorTransform(floorPosition, placement.rotation);
  const clockwiseCorners = outline.map(({ x, y }) => [x - center.x, y - center.y, 0]).reverse();
  const floor = toSurface(
    buildElement("floor", [widthM, depthM, 0], floorTransform),
    clockwiseCorners,
  );

  const walls = wallIndexes.map((wallIndex) => {
    const { lengthM } = edges[wallIndex];
    const transform = buildEdgeTransform(wallIndex, lengthM / 2, heightM / 2);
    return toSurface(buildElement("wall", [lengthM, heightM, 0], transform));
  });

  function buildOpenings(kind: OpeningKind): SurfaceJson[] {
    const extent = OPENING_EXTENTS[kind];
    return openings
      .filter((opening) => opening.kind === kind)
      .map((opening) => {
        const transform = buildEdgeTransform(
          opening.wallIndex,
          opening.offsetM + opening.widthM / 2,
          extent.sillM + extent.heightM / 2,
        );
        return toSurface({
          ...buildElement(kind, [opening.widthM, extent.heightM, 0], transform),
          parentIdentifier: walls[wallIndexes.indexOf(opening.wallIndex)].identifier,
        });
      });
  }

  return {
    version: 2,
    story: 0,
    walls,
    doors: buildOpenings("door"),
    windows: buildOpenings("window"),
    openings: buildOpenings("opening"),
    floors: hasFloor ? [floor] : [],
    objects: objects.map((object) => {
      const position = toWorldPosition(object.center, object.heightM / 2, placement);
      const dimensions = [object.widthM, object.heightM, object.depthM];
      // An object's front is its local +Z, which points along -y in the plan at angle 0.
      const angle = placement.rotation + (object.rotation ?? 0) + Math.PI;
      const transform = buildUprightTransform(position, angle);
      return { ...buildElement(object.category, dimensions, transform), attributes: {} };
    }),
    sections: [{ label, center: toWorldPosition(center, heightM / 2, placement), story: 0 }],
  };
}

/** Builds a CapturedStructure. Unlike StructureBuilder, it does not merge shared elements. */
export function buildCapturedStructure(specifications: RoomSpecification[]): CapturedStructureJson {
  const rooms = specifications.map((specification, roomIndex) =>
    buildCapturedRoom({ roomIndex, ...specification }),
  );
  return {
    version: 2,
    rooms,
    walls: rooms.flatMap((room) => room.walls),
    doors: rooms.flatMap((room) => room.doors),
    windows: rooms.flatMap((room) => room.windows),
    openings: rooms.flatMap((room) => room.openings),
    floors: rooms.flatMap((room) => room.floors),
    objects: rooms.flatMap((room) => room.objects),
    sections: rooms.flatMap((room) => room.sections),
  };
}
