import type { FurnitureMesh } from "@/domain/mesh/types";

type Interval = [minimum: number, maximum: number];

/** A box in fractions of the furniture's bounding box: x from the left, y from the front, z up. */
export interface FurniturePart {
  material: FurnitureMesh["material"];
  x: Interval;
  y: Interval;
  z: Interval;
}

const FULL: Interval = [0, 1];
const STEP_COUNT = 8;

function createLegs(size: number, height: number): FurniturePart[] {
  const intervals: Interval[] = [
    [0.04, 0.04 + size],
    [0.96 - size, 0.96],
  ];
  return intervals.flatMap((x) =>
    intervals.map((y): FurniturePart => ({ material: "wood", x, y, z: [0, height] })),
  );
}

function createBasin(rimWidth: number, rimDepth: number, z: Interval): FurniturePart[] {
  const [baseHeight] = z;
  const y: Interval = [rimDepth, 1 - rimDepth];
  return [
    { material: "furniture", x: FULL, y: FULL, z: [0, baseHeight] },
    { material: "furniture", x: FULL, y: [0, rimDepth], z },
    { material: "furniture", x: FULL, y: [1 - rimDepth, 1], z },
    { material: "furniture", x: [0, rimWidth], y, z },
    { material: "furniture", x: [1 - rimWidth, 1], y, z },
    { material: "metal", x: [rimWidth, 1 - rimWidth], y, z: [baseHeight, baseHeight + 0.05] },
  ];
}

function createStep(stepIndex: number): FurniturePart {
  const end = (stepIndex + 1) / STEP_COUNT;
  return { material: "wood", x: FULL, y: [stepIndex / STEP_COUNT, end], z: [0, end] };
}

const APPLIANCE_PARTS: FurniturePart[] = [
  { material: "metal", x: FULL, y: [0.03, 1], z: FULL },
  { material: "screen", x: [0.15, 0.85], y: [0, 0.03], z: [0.25, 0.72] },
];

const PARTS_BY_CATEGORY = new Map(
  Object.entries<FurniturePart[]>({
    bathtub: createBasin(0.05, 0.1, [0.4, 1]),
    bed: [
      { material: "wood", x: FULL, y: [0.96, 1], z: FULL },
      { material: "wood", x: FULL, y: [0, 0.96], z: [0, 0.3] },
      { material: "fabric", x: FULL, y: [0, 0.66], z: [0.3, 0.64] },
      { material: "furniture", x: [0.01, 0.99], y: [0.66, 0.96], z: [0.3, 0.6] },
      { material: "furniture", x: [0.08, 0.47], y: [0.77, 0.94], z: [0.6, 0.72] },
      { material: "furniture", x: [0.53, 0.92], y: [0.77, 0.94], z: [0.6, 0.72] },
    ],
    chair: [
      ...createLegs(0.09, 0.44),
      { material: "fabric", x: FULL, y: FULL, z: [0.44, 0.53] },
      { material: "fabric", x: FULL, y: [0.88, 1], z: [0.53, 1] },
    ],
    dishwasher: [{ material: "metal", x: FULL, y: FULL, z: FULL }],
    fireplace: [
      { material: "furniture", x: [0, 0.2], y: FULL, z: [0, 0.72] },
      { material: "furniture", x: [0.8, 1], y: FULL, z: [0, 0.72] },
      { material: "furniture", x: FULL, y: FULL, z: [0.72, 1] },
      { material: "screen", x: [0.2, 0.8], y: [0.5, 1], z: [0, 0.72] },
    ],
    oven: APPLIANCE_PARTS,
    refrigerator: [
      { material: "metal", x: FULL, y: [0.08, 1], z: FULL },
      { material: "furniture", x: FULL, y: [0, 0.08], z: [0.02, 0.36] },
      { material: "furniture", x: FULL, y: [0, 0.08], z: [0.38, 1] },
    ],
    // RoomPlan's sinks and stoves end flush with their cabinet, so their tops are raised above it.
    sink: createBasin(0.1, 0.14, [1, 1.2]),
    sofa: [
      { material: "fabric", x: [0.1, 0.9], y: [0, 0.76], z: [0, 0.5] },
      { material: "fabric", x: FULL, y: [0.76, 1], z: FULL },
      { material: "fabric", x: [0, 0.1], y: [0, 0.76], z: [0, 0.72] },
      { material: "fabric", x: [0.9, 1], y: [0, 0.76], z: [0, 0.72] },
    ],
    stairs: Array.from({ length: STEP_COUNT }, (_, stepIndex) => createStep(stepIndex)),
    stove: [
      { material: "metal", x: FULL, y: FULL, z: FULL },
      { material: "screen", x: [0.04, 0.96], y: [0.04, 0.96], z: [1, 1.02] },
    ],
    table: [...createLegs(0.06, 0.93), { material: "wood", x: FULL, y: FULL, z: [0.93, 1] }],
    television: [{ material: "screen", x: FULL, y: FULL, z: FULL }],
    toilet: [
      { material: "furniture", x: [0.22, 0.78], y: [0.14, 0.72], z: [0, 0.34] },
      { material: "furniture", x: [0.08, 0.92], y: [0, 0.72], z: [0.34, 0.54] },
      { material: "furniture", x: FULL, y: [0.72, 1], z: FULL },
    ],
    washerDryer: APPLIANCE_PARTS,
  }),
);

const DEFAULT_PARTS: FurniturePart[] = [{ material: "furniture", x: FULL, y: FULL, z: FULL }];

/** Returns the parts for a RoomPlan category. Storage and unknown categories are plain boxes. */
export function getFurnitureParts(category: string): FurniturePart[] {
  return PARTS_BY_CATEGORY.get(category) ?? DEFAULT_PARTS;
}
