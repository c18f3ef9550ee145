import {
  createAxis,
  getAxisBounds,
  getAxisPoint,
  projectOntoAxis,
  type WallAxis,
} from "@/domain/floor-plan/wall-axis";
import { type FaceMatch, matchFaces, type WallFace } from "@/domain/floor-plan/wall-faces";
import { mergeOpenings, transferOpening } from "@/domain/floor-plan/wall-openings";
import { MAX_SHARED_THICKNESS_M, MIN_SHARED_THICKNESS_M } from "@/domain/floor-plan/wall-thickness";
import { computeOverlap, type Interval, subtractIntervals } from "@/domain/geometry/intervals";
import { findNeighbors } from "@/domain/geometry/neighbors";
import type { Opening } from "@/domain/geometry/types";

/** A shorter part of a face takes the thickness of the part beside it. */
const MIN_SPAN_LENGTH_M = 0.45;
/** A room that touches less of a wall's length does not count as bounded by it. */
const MIN_CONTACT_LENGTH_M = 0.1;
const THICKNESS_TOLERANCE_M = 0.05;

/** A wall with square ends. Its body lies to the right of axis. */
export interface MergedWall {
  id: string;
  axis: WallAxis;
  thicknessM: number;
  isThicknessAssumed: boolean;
  heightM: number;
  roomIds: string[];
  openings: Opening[];
}

/** A part of a face with one distance to the face behind it, or with none (gap null). */
interface Span extends Interval {
  gap: number | null;
}

function listSpans(interval: Interval, matches: FaceMatch[]): Span[] {
  const spans: Span[] = [];
  let from = interval.from;
  for (const match of matches) {
    const to = Math.min(match.to, interval.to);
    if (match.gap === null || to <= Math.max(from, match.from)) continue;
    if (match.from > from) spans.push({ from, to: match.from, gap: null });
    spans.push({ from: Math.max(from, match.from), to, gap: match.gap });
    from = to;
  }
  if (from < interval.to) spans.push({ from, to: interval.to, gap: null });
  return spans;
}

function canCombineSpans(first: Span, second: Span, openings: Opening[]): boolean {
  const isShort = Math.min(first.to - first.from, second.to - second.from) < MIN_SPAN_LENGTH_M;
  const hasEqualGap =
    first.gap === null || second.gap === null
      ? first.gap === second.gap
      : Math.abs(first.gap - second.gap) < THICKNESS_TOLERANCE_M;
  const isInsideOpening = openings.some(
    ({ offsetM, widthM }) => offsetM < first.to && first.to < offsetM + widthM,
  );
  return isShort || hasEqualGap || isInsideOpening;
}

/** The longer span decides, unless only the other one has a room behind it over some length. */
function chooseGap(first: Span, second: Span): number | null {
  const [shorter, longer] = [first, second].sort((a, b) => a.to - a.from - (b.to - b.from));
  return shorter.to - shorter.from < MIN_SPAN_LENGTH_M ? longer.gap : (longer.gap ?? shorter.gap);
}

function combineSpans(spans: Span[], openings: Opening[]): Span[] {
  const combined: Span[] = [];
  for (const span of spans) {
    const previous = combined[combined.length - 1];
    if (previous && canCombineSpans(previous, span, openings)) {
      const gap = chooseGap(previous, span);
      combined[combined.length - 1] = { from: previous.from, to: span.to, gap };
    } else {
      combined.push(span);
    }
  }
  return combined;
}

function createWall(face: WallFace, span: Span, index: number, matches: FaceMatch[]): MergedWall {
  const gap = span.gap ?? face.assumedThicknessM;
  const thicknessM = Math.max(gap, MIN_SHARED_THICKNESS_M);
  // A wall that is thicker than its gap reaches equally far into both rooms.
  const depth = (gap - thicknessM) / 2;
  const roomIds = [face.roomId];
  let heightM = face.heightM;
  for (const match of matches) {
    if (computeOverlap(match, span) < MIN_CONTACT_LENGTH_M) continue;
    if (!roomIds.includes(match.face.roomId)) roomIds.push(match.face.roomId);
    heightM = Math.max(heightM, match.face.heightM);
  }
  return {
    id: index === 0 ? face.id : `${face.id}/${index}`,
    axis: createAxis(
      getAxisPoint(face.axis, span.from, depth),
      getAxisPoint(face.axis, span.to, depth),
    ),
    thicknessM,
    isThicknessAssumed: thicknessM !== span.gap,
    heightM,
    roomIds,
    openings: [],
  };
}

/** Lengthens wall until it covers interval of face. */
function extendWall(wall: MergedWall, face: WallFace, interval: Interval): void {
  const { axis } = wall;
  const { from, to } = projectOntoAxis(axis, {
    start: getAxisPoint(face.axis, interval.from, 0),
    end: getAxisPoint(face.axis, interval.to, 0),
  });
  wall.axis = createAxis(
    getAxisPoint(axis, Math.min(from, 0), 0),
    getAxisPoint(axis, Math.max(to, axis.length), 0),
  );
}

/** Covers the rest of face: a short part by extending existingWalls, a long one by new walls. */
function coverFace(
  face: WallFace,
  matches: FaceMatch[],
  existingWalls: MergedWall[],
): MergedWall[] {
  const covered = existingWalls.map((wall) => projectOntoAxis(face.axis, wall.axis));
  const spans: Span[] = [];
  for (const remainder of subtractIntervals({ from: 0, to: face.axis.length }, covered)) {
    const adjoiningWall = existingWalls.find(
      (_, index) => computeOverlap(covered[index], remainder) >= 0,
    );
    if (adjoiningWall && remainder.to - remainder.from < MIN_SPAN_LENGTH_M) {
      extendWall(adjoiningWall, face, remainder);
    } else {
      spans.push(...combineSpans(listSpans(remainder, matches), face.openings));
    }
  }
  return spans.map((span, index) => createWall(face, span, index, matches));
}

/** Adds opening to the entry of walls that holds most of its width. */
function assignOpening(opening: Opening, face: WallFace, walls: MergedWall[]): void {
  let best: { wall: MergedWall; opening: Opening } | null = null;
  for (const wall of walls) {
    const transferred = transferOpening(opening, face.axis, wall);
    if (transferred.widthM > (best?.opening.widthM ?? 0)) best = { wall, opening: transferred };
  }
  best?.wall.openings.push(best.opening);
}

function isAlongFace(wall: MergedWall, { axis }: WallFace): boolean {
  return computeOverlap(projectOntoAxis(axis, wall.axis), { from: 0, to: axis.length }) > 0;
}

/** Rounded, so that rotating a floor does not change the order of faces of equal length. */
function getLengthInMillimeters(face: WallFace): number {
  return Math.round(face.axis.length * 1000);
}

/**
 * Turns the rooms' faces into walls. Where several faces describe one wall, the longest creates it
 * and the others add their openings to it.
 */
export function mergeWalls(faces: readonly WallFace[]): MergedWall[] {
  const sortedFaces = [...faces].sort(
    (a, b) => getLengthInMillimeters(b) - getLengthInMillimeters(a),
  );
  const neighbors = findNeighbors(sortedFaces, ({ axis }) =>
    getAxisBounds(axis, MAX_SHARED_THICKNESS_M / 2),
  );
  const walls: MergedWall[] = [];
  const wallsByFace = new Map<WallFace, MergedWall[]>();

  sortedFaces.forEach((face, index) => {
    const matches = matchFaces(face, neighbors[index]);
    const matchedWalls = new Set(matches.flatMap((match) => wallsByFace.get(match.face) ?? []));
    const existingWalls = [...matchedWalls].filter((wall) => isAlongFace(wall, face));
    const newWalls = coverFace(face, matches, existingWalls);
    walls.push(...newWalls);
    wallsByFace.set(face, newWalls.concat(existingWalls));
  });

  // Offsets are final only now, since coverFace can move the start of a wall.
  wallsByFace.forEach((faceWalls, face) => {
    for (const opening of face.openings) assignOpening(opening, face, faceWalls);
  });
  for (const wall of walls) wall.openings = mergeOpenings(wall.openings);
  return walls;
}
