// Lengths are meters and angles are radians, counter-clockwise. Plans are seen from above, y up.

export interface Point {
  x: number;
  y: number;
}

export interface Segment {
  start: Point;
  end: Point;
}

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** A rotation about the local origin, followed by a translation. */
export interface Placement {
  x: number;
  y: number;
  rotation: number;
}

/** Maps room coordinates to floor coordinates. */
export type RoomPlacement = Placement;

/** The inner face of a wall. The room lies to the left of start → end. */
export interface RoomWall extends Segment {
  id: string;
  heightM: number;
}

export type OpeningKind = "door" | "window" | "opening";

export interface DoorSwing {
  /** The jamb that holds the hinge, along the wall's direction. */
  hinge: "start" | "end";
  /** The side of the wall's direction into which the leaf opens. */
  side: "left" | "right";
}

export interface Opening {
  id: string;
  wallId: string;
  kind: OpeningKind;
  /** Distance from the wall's start to the nearer jamb. */
  offsetM: number;
  widthM: number;
  sillM: number;
  heightM: number;
  /** null for windows, plain openings and doors whose swing is unknown. */
  swing: DoorSwing | null;
}

export interface Furniture {
  id: string;
  /** RoomPlan's object category, such as "sofa". */
  category: string;
  center: Point;
  /** At 0, the front faces +y. */
  rotation: number;
  widthM: number;
  depthM: number;
  heightM: number;
  /** Height of the underside above the floor. */
  elevationM: number;
}

/** One room in its own coordinates. This is the stored form. */
export interface RoomGeometry {
  /** The inner wall faces, counter-clockwise, without a repeated closing point. */
  outline: Point[];
  walls: RoomWall[];
  openings: Opening[];
  furniture: Furniture[];
  heightM: number;
}
