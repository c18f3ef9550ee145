import { getCornerSegment, getOpeningSegment, listSolidSegments } from "@/domain/editor/openings";
import { type WallStep, traceWalls } from "@/domain/editor/outline";
import { type Selection, findSelectedOpening, getSelectedSide } from "@/domain/editor/selection";
import type { SegmentEnd } from "@/domain/editor/sides";
import type { WallInput } from "@/domain/editor/wall-input";
import { EXTERIOR_WALL_THICKNESS_M } from "@/domain/floor-plan/wall-thickness";
import { getParallelSegment } from "@/domain/geometry/segment-transforms";
import type { RoomGeometry, Segment } from "@/domain/geometry/types";

/** The mark on the part of the plan that the fields below it change. */
export type Highlight =
  | { kind: "wall"; segment: Segment; solidSegments: Segment[]; movingEnd: SegmentEnd }
  | { kind: "opening"; segment: Segment; measuredSegment: Segment }
  | { kind: "nextWall"; segment: Segment };

const FIRST_PREVIEW_STEP: WallStep = { turnDegrees: 0, lengthM: 5 };
const PREVIEW_LENGTH_M = 1;

function getCenterLine(face: Segment): Segment {
  return getParallelSegment(face, -EXTERIOR_WALL_THICKNESS_M / 2);
}

export function getSelectionHighlight(geometry: RoomGeometry, selection: Selection): Highlight {
  const opening = findSelectedOpening(geometry, selection);
  if (!opening) {
    const side = getSelectedSide(geometry, selection);
    return {
      kind: "wall",
      segment: getCenterLine(side),
      solidSegments: side.walls
        .flatMap((wall) => listSolidSegments(geometry, wall))
        .map(getCenterLine),
      movingEnd: selection.movingEnd,
    };
  }
  return {
    kind: "opening",
    segment: getCenterLine(getOpeningSegment(geometry, opening)),
    measuredSegment: getCenterLine(getCornerSegment(geometry, opening, selection.measuredEnd)),
  };
}

/** Marks the wall that input describes. Until it has a length, marks only its direction. */
export function getTraceHighlight(steps: readonly WallStep[], input: WallInput): Highlight {
  const turnDegrees = input.turnDirection === "left" ? 90 : -90;
  const previewStep =
    steps.length === 0 ? FIRST_PREVIEW_STEP : { turnDegrees, lengthM: PREVIEW_LENGTH_M };
  const segment = traceWalls([...steps, previewStep])[input.stepIndex];
  return input.stepIndex < steps.length
    ? { kind: "wall", segment, solidSegments: [segment], movingEnd: "end" }
    : { kind: "nextWall", segment };
}
