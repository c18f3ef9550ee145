import type { Formatters } from "@/domain/formatters";
import type { Bounds, Furniture, Opening, Point, Segment } from "@/domain/geometry/types";
import type { RoomType } from "@/domain/rooms";

// Everything here is in floor coordinates: meters, y up. The ids of walls, openings and furniture
// are "<room id>/<element id>", so they are unique and stay the same between calls.

export interface FloorRoom {
  id: string;
  /** 1-based index in the floor's room list. Shown where the name does not fit. */
  number: number;
  name: string;
  roomType: RoomType;
  areaM2: number;
  isEstimate: boolean;
  heightM: number;
  /** Counter-clockwise. */
  outline: Point[];
  /** The parts of the outline that have no wall. */
  openEdges: Segment[];
  /** Convex floor between the outline and a wall or open neighbor. Not part of areaM2. */
  floorStrips: Point[][];
  furniture: Furniture[];
}

/** start → end is the face toward roomIds[0], which lies to its left. The body lies to its right. */
export interface FloorWall extends Segment {
  id: string;
  thicknessM: number;
  /** False if thicknessM is the distance between the faces of two rooms. */
  isThicknessAssumed: boolean;
  heightM: number;
  /**
   * The uncut body, convex and counter-clockwise: [left start, right start, right end, left end].
   * The corners lie on the two faces, and are moved along them to join the adjoining walls.
   */
  footprint: [Point, Point, Point, Point];
  /** The room on the left, then any rooms on the right. */
  roomIds: string[];
  /** Sorted by offsetM, within the wall's length and height. They can be stacked, but do not intersect. */
  openings: Opening[];
}

export interface FloorGeometry {
  rooms: FloorRoom[];
  walls: FloorWall[];
  /** Covers outlines, walls and furniture. */
  bounds: Bounds;
}

/** "threshold" is floor outside a room's outline, as in a door. "wall" polygons are convex quadrilaterals. */
export type PlanPolygon =
  | { layer: "room" | "threshold"; points: Point[]; roomId: string; roomType: RoomType }
  | { layer: "furniture" | "wall" | "window" | "door"; points: Point[] };

export interface PlanLine extends Segment {
  /** "openEdge" lines are dashed. */
  layer: "openEdge" | "window" | "door" | "dimension";
}

/** Runs counter-clockwise from startAngle to endAngle, which is greater. */
export interface PlanArc {
  layer: "door";
  center: Point;
  radius: number;
  startAngle: number;
  endAngle: number;
}

/** One line of unescaped text. */
export interface PlanText {
  layer: "roomName" | "roomArea" | "dimension";
  text: string;
  /** The center of the text, horizontally and vertically. */
  position: Point;
  /** The point that stays fixed if a renderer keeps the text's size while zooming. */
  anchor: Point;
  fontSizeM: number;
  rotation: number;
}

export interface PlanDrawing {
  polygons: PlanPolygon[];
  lines: PlanLine[];
  arcs: PlanArc[];
  texts: PlanText[];
  /** Covers the floor and its dimensions. */
  bounds: Bounds;
}

export interface PlanAnnotationOptions {
  formatters: Pick<Formatters, "formatArea" | "formatLength">;
  /** Points per meter at which the plan is shown. Sets the size of text and dimensions. */
  scale: number;
  /** A label that does not fit its room becomes the room's number (default), or shrinks. */
  labelOverflow?: "number" | "shrink";
  /** Default: true. */
  hasDimensions?: boolean;
}
