import type { FloorRoom, FloorWall, PlanDrawing } from "@/domain/floor-plan/types";
import { listPlanOpenings } from "@/domain/floor-plan/wall-openings";
import { sliceWall } from "@/domain/floor-plan/wall-slices";
import { computeAngle, getPointAlong } from "@/domain/geometry/segments";
import type { DoorSwing, Opening, Point, Segment } from "@/domain/geometry/types";

const LEAF_THICKNESS_M = 0.04;

/** Returns the line from jamb to jamb, at depth behind the wall's left face. */
function getOpeningLine(wall: FloorWall, opening: Opening, depth: number): Segment {
  return {
    start: getPointAlong(wall, opening.offsetM, -depth),
    end: getPointAlong(wall, opening.offsetM + opening.widthM, -depth),
  };
}

export function getDoorLeaf(
  wall: FloorWall,
  { offsetM, widthM }: Opening,
  { hinge, side }: DoorSwing,
): { hinge: Point; closedTip: Point; openTip: Point } {
  const hingeOffset = hinge === "start" ? offsetM : offsetM + widthM;
  const tipOffset = hinge === "start" ? offsetM + widthM : offsetM;
  const faceDistance = side === "left" ? 0 : -wall.thicknessM;
  return {
    hinge: getPointAlong(wall, hingeOffset, faceDistance),
    closedTip: getPointAlong(wall, tipOffset, faceDistance),
    openTip: getPointAlong(wall, hingeOffset, faceDistance + (side === "left" ? widthM : -widthM)),
  };
}

function addOpenDoor(drawing: PlanDrawing, wall: FloorWall, door: Opening, swing: DoorSwing): void {
  const { hinge, closedTip, openTip } = getDoorLeaf(wall, door, swing);
  const opensCounterClockwise = (swing.hinge === "start") === (swing.side === "left");
  const startAngle = computeAngle({
    start: hinge,
    end: opensCounterClockwise ? closedTip : openTip,
  });
  const endAngle = startAngle + Math.PI / 2;
  drawing.lines.push({ layer: "door", start: hinge, end: openTip });
  drawing.arcs.push({ layer: "door", center: hinge, radius: door.widthM, startAngle, endAngle });
}

function addClosedDoor(drawing: PlanDrawing, wall: FloorWall, door: Opening): void {
  const left = getOpeningLine(wall, door, (wall.thicknessM - LEAF_THICKNESS_M) / 2);
  const right = getOpeningLine(wall, door, (wall.thicknessM + LEAF_THICKNESS_M) / 2);
  drawing.polygons.push({ layer: "door", points: [left.start, right.start, right.end, left.end] });
}

/** Adds wall's solid parts, windows and doors to drawing. room gives thresholds their color. */
export function addWall(drawing: PlanDrawing, wall: FloorWall, room: FloorRoom): void {
  for (const { footprint: points, openings } of sliceWall(wall, listPlanOpenings(wall.openings))) {
    const [opening] = openings;
    if (!opening) {
      drawing.polygons.push({ layer: "wall", points });
    } else if (opening.kind === "window") {
      drawing.polygons.push({ layer: "window", points });
      drawing.lines.push({
        layer: "window",
        ...getOpeningLine(wall, opening, wall.thicknessM / 2),
      });
    } else {
      drawing.polygons.push({
        layer: "threshold",
        points,
        roomId: room.id,
        roomType: room.roomType,
      });
      if (opening.swing) addOpenDoor(drawing, wall, opening, opening.swing);
      else if (opening.kind === "door") addClosedDoor(drawing, wall, opening);
    }
  }
}
