import { EditError } from "@/domain/editor/edit-error";
import { MIN_OPENING_SIZE_M } from "@/domain/editor/limits";
import type { SegmentEnd } from "@/domain/editor/sides";
import { getHeightInterval, getOpeningInterval } from "@/domain/floor-plan/wall-openings";
import { clamp, computeOverlap, subtractIntervals } from "@/domain/geometry/intervals";
import { computeLength, getPointAlong } from "@/domain/geometry/segments";
import type {
  DoorSwing,
  Opening,
  OpeningKind,
  RoomGeometry,
  RoomWall,
  Segment,
} from "@/domain/geometry/types";

interface WallSpan {
  wall: RoomWall;
  offsetM: number;
  widthM: number;
}

export const DOOR_SWINGS: readonly DoorSwing[] = [
  { hinge: "end", side: "left" },
  { hinge: "start", side: "left" },
  { hinge: "end", side: "right" },
  { hinge: "start", side: "right" },
];

const DEFAULT_SIZES: Record<OpeningKind, Pick<Opening, "widthM" | "heightM" | "sillM">> = {
  door: { widthM: 0.9, heightM: 2, sillM: 0 },
  window: { widthM: 1.2, heightM: 1.2, sillM: 0.9 },
  opening: { widthM: 1.2, heightM: 2.1, sillM: 0 },
};
const MIN_FREE_SPAN_M = 0.3;
/** Lengths are displayed rounded, so a typed value may exceed the exact limit by this much. */
const FIT_TOLERANCE_M = 0.015;

export function getWall(walls: readonly RoomWall[], wallId: string): RoomWall {
  const wall = walls.find(({ id }) => id === wallId);
  if (!wall) throw new Error(`walls has no entry with id=${wallId}`);
  return wall;
}

function getSpanSegment(wall: RoomWall, { offsetM, widthM }: Omit<WallSpan, "wall">): Segment {
  return { start: getPointAlong(wall, offsetM), end: getPointAlong(wall, offsetM + widthM) };
}

/** Returns the segment from jamb to jamb, in the wall's direction. */
export function getOpeningSegment({ walls }: RoomGeometry, opening: Opening): Segment {
  return getSpanSegment(getWall(walls, opening.wallId), opening);
}

/** Returns the part of the wall between wallEnd and the nearer jamb. */
export function getCornerSegment(
  geometry: RoomGeometry,
  opening: Opening,
  wallEnd: SegmentEnd,
): Segment {
  const wall = getWall(geometry.walls, opening.wallId);
  const jambs = getOpeningSegment(geometry, opening);
  return wallEnd === "start"
    ? { start: wall.start, end: jambs.start }
    : { start: jambs.end, end: wall.end };
}

/** False for openings above each other, such as a door and its transom window. */
function doOpeningsOverlap(a: Opening, b: Opening): boolean {
  return (
    a.wallId === b.wallId &&
    computeOverlap(getOpeningInterval(a), getOpeningInterval(b)) > FIT_TOLERANCE_M &&
    computeOverlap(getHeightInterval(a), getHeightInterval(b)) > FIT_TOLERANCE_M
  );
}

export function countOverlaps(openings: readonly Opening[]): number {
  return openings.flatMap((opening, index) =>
    openings.slice(index + 1).filter((other) => doOpeningsOverlap(opening, other)),
  ).length;
}

function listFreeSpans({ openings }: RoomGeometry, wall: RoomWall): WallSpan[] {
  const occupied = openings.filter(({ wallId }) => wallId === wall.id).map(getOpeningInterval);
  const free = subtractIntervals({ from: 0, to: computeLength(wall) }, occupied);
  return free.map(({ from, to }) => ({ wall, offsetM: from, widthM: to - from }));
}

/** Returns the parts of wall between its openings. */
export function listSolidSegments(geometry: RoomGeometry, wall: RoomWall): Segment[] {
  return listFreeSpans(geometry, wall).map((span) => getSpanSegment(wall, span));
}

/** Adds an opening of the usual size in the middle of the widest free span of walls. */
export function addOpening(
  geometry: RoomGeometry,
  walls: readonly RoomWall[],
  { id, kind }: Pick<Opening, "id" | "kind">,
): RoomGeometry {
  const [span] = walls
    .flatMap((wall) => listFreeSpans(geometry, wall))
    .sort((a, b) => b.widthM - a.widthM);
  if (!span || span.widthM < MIN_FREE_SPAN_M) {
    throw new EditError("noFreeWallSpace", `walls has no free span of ${MIN_FREE_SPAN_M} m`);
  }
  const defaultSize = DEFAULT_SIZES[kind];
  const widthM = Math.min(defaultSize.widthM, span.widthM);
  const heightM = Math.min(defaultSize.heightM, span.wall.heightM);
  const opening: Opening = {
    id,
    kind,
    wallId: span.wall.id,
    offsetM: span.offsetM + (span.widthM - widthM) / 2,
    widthM,
    heightM,
    sillM: Math.min(defaultSize.sillM, span.wall.heightM - heightM),
    swing: kind === "door" ? DOOR_SWINGS[0] : null,
  };
  return { ...geometry, openings: [...geometry.openings, opening] };
}

export function removeOpening(geometry: RoomGeometry, opening: Opening): RoomGeometry {
  return { ...geometry, openings: geometry.openings.filter(({ id }) => id !== opening.id) };
}

/** Rejects only new overlaps, because a scan may already contain some. */
function updateOpening(
  geometry: RoomGeometry,
  opening: Opening,
  changes: Partial<Opening>,
): RoomGeometry {
  const openings = geometry.openings.map((other) =>
    other.id === opening.id ? { ...opening, ...changes } : other,
  );
  if (countOverlaps(openings) > countOverlaps(geometry.openings)) {
    throw new EditError("openingsOverlap", `Opening id=${opening.id} would overlap another`);
  }
  return { ...geometry, openings };
}

function validateOpeningSize(sizeM: number): void {
  if (sizeM < MIN_OPENING_SIZE_M) {
    throw new EditError("openingTooSmall", `sizeM=${sizeM} is below ${MIN_OPENING_SIZE_M}`);
  }
}

/** Moves opening along its wall until its nearer jamb is distanceM from wallEnd. */
export function moveOpening(
  geometry: RoomGeometry,
  opening: Opening,
  distanceM: number,
  wallEnd: SegmentEnd,
): RoomGeometry {
  const lengthM = computeLength(getWall(geometry.walls, opening.wallId));
  if (distanceM + opening.widthM > lengthM + FIT_TOLERANCE_M) {
    throw new EditError(
      "openingOutsideWall",
      `distanceM=${distanceM} and widthM=${opening.widthM} exceed lengthM=${lengthM}`,
    );
  }
  const widthM = Math.min(opening.widthM, lengthM);
  const offsetM = wallEnd === "start" ? distanceM : lengthM - widthM - distanceM;
  return updateOpening(geometry, opening, { widthM, offsetM: clamp(offsetM, 0, lengthM - widthM) });
}

/** Keeps the distance from fixedEnd, as far as the wall's length allows. */
export function setOpeningWidth(
  geometry: RoomGeometry,
  opening: Opening,
  widthM: number,
  fixedEnd: SegmentEnd,
): RoomGeometry {
  validateOpeningSize(widthM);
  const maxDistanceM = Math.max(computeLength(getWall(geometry.walls, opening.wallId)) - widthM, 0);
  const distanceM = computeLength(getCornerSegment(geometry, opening, fixedEnd));
  return moveOpening(geometry, { ...opening, widthM }, Math.min(distanceM, maxDistanceM), fixedEnd);
}

export function setOpeningElevation(
  geometry: RoomGeometry,
  opening: Opening,
  { sillM = opening.sillM, heightM = opening.heightM }: Partial<Opening>,
): RoomGeometry {
  validateOpeningSize(heightM);
  const maxHeightM = getWall(geometry.walls, opening.wallId).heightM - sillM;
  if (heightM > maxHeightM + FIT_TOLERANCE_M) {
    throw new EditError("openingAboveWall", `heightM=${heightM} exceeds ${maxHeightM}`);
  }
  return updateOpening(geometry, opening, { sillM, heightM: Math.min(heightM, maxHeightM) });
}

export function setDoorSwing(
  geometry: RoomGeometry,
  door: Opening,
  swing: DoorSwing,
): RoomGeometry {
  return updateOpening(geometry, door, { swing });
}

/** Returns the index of swing in DOOR_SWINGS, or -1 if it is null. */
export function getSwingIndex(swing: DoorSwing | null): number {
  return DOOR_SWINGS.findIndex(({ hinge, side }) => hinge === swing?.hinge && side === swing.side);
}
