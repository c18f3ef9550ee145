import {
  getAxisDepth,
  getAxisPoint,
  projectOntoAxis,
  type WallAxis,
} from "@/domain/floor-plan/wall-axis";
import { MAX_SHARED_THICKNESS_M } from "@/domain/floor-plan/wall-thickness";
import { convertToRadians } from "@/domain/geometry/angles";
import type { Interval } from "@/domain/geometry/intervals";
import { computeDotProduct } from "@/domain/geometry/points";
import type { Opening } from "@/domain/geometry/types";

const MIN_PARALLEL_COSINE = Math.cos(convertToRadians(6));
const MIN_MATCH_LENGTH_M = 0.05;
/** Rooms from one AR session line up to about this distance. */
const MAX_MISALIGNMENT_M = 0.15;

/** One room's side of a wall, in floor coordinates. */
export interface WallFace {
  id: string;
  roomId: string;
  axis: WallAxis;
  heightM: number;
  /** The thickness where no other face lies behind this one. */
  assumedThicknessM: number;
  openings: Opening[];
}

/** The interval of a face along which another face describes the same wall. */
export interface FaceMatch extends Interval {
  face: WallFace;
  /** The distance to face if it is the wall's other side; null if it repeats the same side. */
  gap: number | null;
}

export function matchFaces(face: WallFace, candidates: readonly WallFace[]): FaceMatch[] {
  const { axis } = face;
  const matches: FaceMatch[] = [];
  for (const candidate of candidates) {
    const cosine = computeDotProduct(axis.direction, candidate.axis.direction);
    if (Math.abs(cosine) < MIN_PARALLEL_COSINE) continue;

    const projection = projectOntoAxis(axis, candidate.axis);
    const from = Math.max(projection.from, 0);
    const to = Math.min(projection.to, axis.length);
    if (to - from < MIN_MATCH_LENGTH_M) continue;

    const depth = getAxisDepth(candidate.axis, getAxisPoint(axis, (from + to) / 2, 0));
    // Two faces of one room that look at each other form a niche, not a wall.
    const minGap = candidate.roomId === face.roomId ? 0 : -MAX_MISALIGNMENT_M;
    if (cosine > 0 && Math.abs(depth) <= MAX_MISALIGNMENT_M) {
      matches.push({ face: candidate, from, to, gap: null });
    } else if (cosine < 0 && depth >= minGap && depth <= MAX_SHARED_THICKNESS_M) {
      matches.push({ face: candidate, from, to, gap: depth });
    }
  }
  return matches.sort((a, b) => a.from - b.from);
}
