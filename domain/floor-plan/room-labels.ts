import { findLabelBox, type LabelSpace } from "@/domain/floor-plan/label-space";
import { TEXT_STYLES } from "@/domain/floor-plan/plan-style";
import { estimateTextWidth } from "@/domain/floor-plan/text-width";
import type {
  FloorGeometry,
  FloorRoom,
  FloorWall,
  PlanAnnotationOptions,
  PlanText,
} from "@/domain/floor-plan/types";
import { getDoorLeaf } from "@/domain/floor-plan/wall-symbols";
import { computeBounds, getBoundsCenter } from "@/domain/geometry/bounds";
import { computeLabelPoint } from "@/domain/geometry/label-point";
import { findNeighbors } from "@/domain/geometry/neighbors";
import { computeFurnitureFootprint } from "@/domain/geometry/placements";
import { listEdges } from "@/domain/geometry/polygons";
import type { Bounds, Segment } from "@/domain/geometry/types";

// Sizes are points.
const NAME_FONT_SIZE = 12;
const AREA_FONT_SIZE = 10.5;
const LABEL_PADDING = 2;
const LINE_HEIGHT = 1.25;

/** Below this many points per meter, all labels have the smaller size. */
const COMPACT_SCALE = 24;
const COMPACT_SIZE_FACTOR = 0.8;
const SHRINKING_SIZE_FACTORS = [1, 0.8, 0.6, 0.4, 0.25, 0.15, 0.08];

interface LabelLine {
  layer: PlanText["layer"];
  text: string;
  fontSize: number;
}

interface Label {
  lines: LabelLine[];
  metersPerPoint: number;
  box: Bounds;
}

function createNameLine(text: string): LabelLine {
  return { layer: "roomName", text, fontSize: NAME_FONT_SIZE };
}

/** Splits name into two lines at the space nearest to its middle. */
function wrapName(name: string): string[] {
  const middle = name.length / 2;
  const [spaceIndex] = [name.lastIndexOf(" ", middle), name.indexOf(" ", middle)]
    .filter((index) => index > 0)
    .sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle));
  return spaceIndex ? [name.slice(0, spaceIndex), name.slice(spaceIndex + 1)] : [name];
}

function computeTextHeight(lines: LabelLine[]): number {
  return lines.reduce((sum, line) => sum + line.fontSize * LINE_HEIGHT, 0);
}

function fitLabel(
  lines: LabelLine[],
  space: LabelSpace,
  scale: number,
  sizeFactors: number[],
): Label | null {
  const textWidth = Math.max(
    ...lines.map((line) =>
      estimateTextWidth(line.text, line.fontSize, TEXT_STYLES[line.layer].isBold),
    ),
  );
  const width = textWidth + 2 * LABEL_PADDING;
  const height = computeTextHeight(lines);
  for (const sizeFactor of sizeFactors) {
    const metersPerPoint = sizeFactor / scale;
    const box = findLabelBox(space, width * metersPerPoint, height * metersPerPoint);
    if (box) return { lines, metersPerPoint, box };
  }
  return null;
}

function chooseLabel(
  room: FloorRoom,
  space: LabelSpace,
  { formatters, scale, labelOverflow }: PlanAnnotationOptions,
): Label | null {
  const areaText = formatters.formatArea(room.areaM2, room.isEstimate);
  const areaLine: LabelLine = { layer: "roomArea", text: areaText, fontSize: AREA_FONT_SIZE };
  const lines = [createNameLine(room.name), areaLine];

  if (labelOverflow === "shrink") {
    return (
      fitLabel(lines, space, scale, SHRINKING_SIZE_FACTORS) ?? {
        lines,
        metersPerPoint: Math.min(...SHRINKING_SIZE_FACTORS) / scale,
        box: computeBounds([computeLabelPoint(room.outline)]),
      }
    );
  }
  const sizeFactors = scale < COMPACT_SCALE ? [COMPACT_SIZE_FACTOR] : [1, COMPACT_SIZE_FACTOR];
  const wrappedLines = [...wrapName(room.name).map(createNameLine), areaLine];
  return (
    fitLabel(lines, space, scale, sizeFactors) ??
    fitLabel(wrappedLines, space, scale, sizeFactors) ??
    fitLabel([createNameLine(String(room.number))], space, scale, sizeFactors)
  );
}

function listLabelTexts({ lines, metersPerPoint, box }: Label): PlanText[] {
  const anchor = getBoundsCenter(box);
  let top = anchor.y + (computeTextHeight(lines) * metersPerPoint) / 2;
  return lines.map(({ layer, text, fontSize }) => {
    const fontSizeM = fontSize * metersPerPoint;
    const position = { x: anchor.x, y: top - (fontSizeM * LINE_HEIGHT) / 2 };
    top -= fontSizeM * LINE_HEIGHT;
    return { layer, text, position, anchor, fontSizeM, rotation: 0 };
  });
}

function listBarriers(room: FloorRoom, walls: FloorWall[]): Segment[] {
  const barriers = listEdges(room.outline);
  for (const wall of walls)
    barriers.push(wall, { start: wall.footprint[1], end: wall.footprint[2] });
  return barriers;
}

function listObstacles(room: FloorRoom, walls: FloorWall[]): Bounds[] {
  const obstacles = room.furniture.map((item) => computeBounds(computeFurnitureFootprint(item)));
  for (const wall of walls) {
    for (const opening of wall.openings) {
      if (!opening.swing) continue;
      const { hinge, closedTip, openTip } = getDoorLeaf(wall, opening, opening.swing);
      obstacles.push(computeBounds([hinge, closedTip, openTip]));
    }
  }
  return obstacles;
}

/** Labels each room inside its outline, clear of walls and other labels. */
export function buildRoomLabels(floor: FloorGeometry, options: PlanAnnotationOptions): PlanText[] {
  const wallsByRoomId = new Map(floor.rooms.map((room): [string, FloorWall[]] => [room.id, []]));
  for (const wall of floor.walls) {
    for (const roomId of wall.roomIds) wallsByRoomId.get(roomId)?.push(wall);
  }
  const neighbors = findNeighbors(floor.rooms, (room) => computeBounds(room.outline));
  const boxesByRoom = new Map<FloorRoom, Bounds>();

  return floor.rooms.flatMap((room, index) => {
    const walls = [room, ...neighbors[index]].flatMap(({ id }) => wallsByRoomId.get(id) ?? []);
    const space: LabelSpace = {
      outline: room.outline,
      bounds: computeBounds(room.outline),
      barriers: listBarriers(room, walls),
      otherLabels: neighbors[index].flatMap((neighbor) => boxesByRoom.get(neighbor) ?? []),
      obstacles: listObstacles(room, walls),
    };
    const label = chooseLabel(room, space, options);
    if (!label) return [];
    boxesByRoom.set(room, label.box);
    return listLabelTexts(label);
  });
}
