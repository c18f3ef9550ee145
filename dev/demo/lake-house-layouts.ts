import type { FloorLayout } from "@/dev/demo/floor-layout";
import { DEMO_IDS } from "@/dev/demo/ids";
import { buildObject, buildRectangleAt } from "@/dev/demo/layout-parts";

const NORTH_WEST_OUTLINE = buildRectangleAt(0, 3.92, 5.4, 4.6);
const NORTH_EAST_OUTLINE = buildRectangleAt(5.52, 5.32, 3.6, 3.2);
const SOUTH_WEST_OUTLINE = buildRectangleAt(0, 0, 4, 3.8);
const SOUTH_OUTLINE = buildRectangleAt(4.12, 0, 3, 2.4);
const HALL_OUTLINE = [
  { x: 4.12, y: 2.52 },
  { x: 9.12, y: 2.52 },
  { x: 9.12, y: 5.2 },
  { x: 5.52, y: 5.2 },
  { x: 5.52, y: 3.8 },
  { x: 4.12, y: 3.8 },
];
const STAIRS = buildObject("stairs", 7.88, 2.98, "west");
const NORTH_DOORS: FloorLayout["openings"] = [
  { kind: "door", x: 5.46, y: 4.56, widthM: 0.86, swing: { hinge: "end", side: "right" } },
  { kind: "door", x: 6.3, y: 5.26, widthM: 0.86, swing: { hinge: "end", side: "right" } },
];
const SOUTH_DOORS: FloorLayout["openings"] = [
  { kind: "door", x: 4.06, y: 3.16, widthM: 0.86, swing: { hinge: "start", side: "right" } },
  { kind: "door", x: 4.75, y: 2.46, widthM: 0.76, swing: { hinge: "start", side: "right" } },
];

export const BASEMENT_LAYOUT: FloorLayout = {
  heightM: 2.3,
  rooms: [
    { name: "Workshop", roomType: "other", captureMethod: "drawn", outline: NORTH_WEST_OUTLINE },
    {
      name: "Boiler room",
      roomType: "storage",
      captureMethod: "scanned",
      outline: NORTH_EAST_OUTLINE,
      objects: [
        buildObject("washer", 8.78, 8.1, "west"),
        buildObject("washer", 8.78, 7.45, "west"),
        buildObject("sink", 6.1, 8.26, "south"),
      ],
    },
    {
      name: "Cellar hall",
      roomType: "hallway",
      captureMethod: "corrected",
      outline: HALL_OUTLINE,
      objects: [STAIRS],
    },
  ],
  openings: [...NORTH_DOORS, { kind: "window", x: 2.7, y: 8.52, widthM: 1 }],
};

export const GROUND_LAYOUT: FloorLayout = {
  heightM: 2.6,
  rooms: [
    {
      id: DEMO_IDS.livingRoom,
      name: "Living room",
      roomType: "living",
      captureMethod: "scanned",
      outline: NORTH_WEST_OUTLINE,
      objects: [
        buildObject("sofa", 1.7, 4.43, "north"),
        buildObject("coffeeTable", 1.2, 5.4, "north"),
        buildObject("diningTable", 3.4, 7.7, "north"),
        buildObject("chair", 2.25, 7.7, "east"),
        buildObject("chair", 4.55, 7.7, "west"),
      ],
    },
    {
      id: DEMO_IDS.kitchen,
      name: "Kitchen",
      roomType: "kitchen",
      captureMethod: "scanned",
      outline: NORTH_EAST_OUTLINE,
      objects: [
        buildObject("counter", 8.79, 7.88, "west"),
        buildObject("stove", 8.79, 6.98, "west"),
        buildObject("refrigerator", 8.79, 5.7, "west"),
        buildObject("sink", 7.3, 8.26, "south"),
      ],
    },
    {
      id: DEMO_IDS.bedroom,
      name: "Bedroom",
      roomType: "bedroom",
      captureMethod: "scanned",
      outline: SOUTH_WEST_OUTLINE,
      objects: [buildObject("doubleBed", 1.9, 1.07, "north")],
    },
    {
      id: DEMO_IDS.bath,
      name: "Bath",
      roomType: "bathroom",
      captureMethod: "scanned",
      outline: SOUTH_OUTLINE,
      objects: [
        buildObject("bathtub", 6.71, 0.92, "west"),
        buildObject("toilet", 4.47, 0.42, "east"),
        buildObject("sink", 5.85, 2.14, "south"),
      ],
    },
    {
      id: DEMO_IDS.hall,
      name: "Hall",
      roomType: "hallway",
      captureMethod: "corrected",
      outline: HALL_OUTLINE,
      objects: [STAIRS],
    },
  ],
  openings: [
    { kind: "door", x: 9.12, y: 4.45, widthM: 1, swing: { hinge: "end", side: "left" } },
    ...NORTH_DOORS,
    ...SOUTH_DOORS,
    { kind: "window", x: 2.7, y: 8.52, widthM: 3.2 },
    { kind: "window", x: 0, y: 6.2, widthM: 1.8 },
    { kind: "window", x: 7.3, y: 8.52, widthM: 1.6 },
    { kind: "window", x: 0, y: 1.9, widthM: 1.8 },
    { kind: "window", x: 5.55, y: 0, widthM: 1 },
  ],
};

export const UPPER_LAYOUT: FloorLayout = {
  heightM: 2.45,
  rooms: [
    {
      name: "Main bedroom",
      roomType: "bedroom",
      captureMethod: "scanned",
      outline: NORTH_WEST_OUTLINE,
      objects: [
        buildObject("doubleBed", 4.33, 7.45, "west"),
        buildObject("wardrobe", 1.2, 4.26, "north"),
      ],
    },
    {
      id: DEMO_IDS.study,
      name: "Study",
      roomType: "office",
      captureMethod: "drawn",
      outline: NORTH_EAST_OUTLINE,
    },
    {
      name: "Guest room",
      roomType: "bedroom",
      captureMethod: "scanned",
      outline: SOUTH_WEST_OUTLINE,
      objects: [
        buildObject("singleBed", 1.04, 3.28, "east"),
        buildObject("desk", 2, 0.37, "north"),
        buildObject("chair", 2, 0.98, "south"),
      ],
    },
    {
      name: "Shower",
      roomType: "bathroom",
      captureMethod: "scanned",
      outline: SOUTH_OUTLINE,
      objects: [buildObject("toilet", 6.77, 0.5, "west"), buildObject("sink", 6.86, 1.7, "west")],
    },
    { name: "Landing", roomType: "hallway", captureMethod: "drawn", outline: HALL_OUTLINE },
  ],
  openings: [
    ...NORTH_DOORS,
    ...SOUTH_DOORS,
    { kind: "window", x: 1.7, y: 8.52, widthM: 1.8 },
    { kind: "window", x: 0, y: 6.2, widthM: 1.8 },
    { kind: "window", x: 7.3, y: 8.52, widthM: 1.6 },
    { kind: "window", x: 9.12, y: 4.3, widthM: 1 },
    { kind: "window", x: 2, y: 0, widthM: 1.6 },
    { kind: "window", x: 5.55, y: 0, widthM: 1 },
  ],
};
