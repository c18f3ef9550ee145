import type { FloorLayout } from "@/dev/demo/floor-layout";
import { DEMO_IDS } from "@/dev/demo/ids";
import { buildObject, buildRectangleAt } from "@/dev/demo/layout-parts";

export const CITY_FLAT_LAYOUT: FloorLayout = {
  heightM: 2.55,
  rooms: [
    {
      id: DEMO_IDS.cityFlatLivingRoom,
      name: "Living room",
      roomType: "living",
      captureMethod: "scanned",
      outline: buildRectangleAt(0, 2.9, 5.2, 4.1),
      objects: [
        buildObject("sofa", 0.5, 5.2, "east"),
        buildObject("desk", 4.83, 6.1, "west"),
        buildObject("chair", 4.2, 6.1, "east"),
      ],
    },
    {
      name: "Bedroom",
      roomType: "bedroom",
      captureMethod: "scanned",
      outline: buildRectangleAt(5.32, 2.9, 3.7, 4.1),
      objects: [
        buildObject("doubleBed", 7.95, 5.9, "west"),
        buildObject("wardrobe", 8.05, 3.24, "north"),
      ],
    },
    {
      id: DEMO_IDS.cityFlatKitchen,
      name: "Kitchen",
      roomType: "kitchen",
      captureMethod: "scanned",
      outline: buildRectangleAt(0, 0, 3, 2.78),
      objects: [
        buildObject("counter", 0.64, 0.33, "north"),
        buildObject("stove", 1.54, 0.33, "north"),
        buildObject("refrigerator", 2.65, 0.33, "north"),
      ],
    },
    {
      id: DEMO_IDS.cityFlatBath,
      name: "Bath",
      roomType: "bathroom",
      captureMethod: "scanned",
      outline: buildRectangleAt(6.72, 0, 2.3, 2.78),
      objects: [
        buildObject("bathtub", 7.65, 0.41, "north"),
        buildObject("toilet", 8.68, 2.42, "west"),
        buildObject("sink", 7.95, 2.52, "south"),
      ],
    },
    {
      name: "Hall",
      roomType: "hallway",
      captureMethod: "drawn",
      outline: buildRectangleAt(3.12, 0.9, 3.48, 1.88),
    },
  ],
  openings: [
    { kind: "door", x: 4.86, y: 0.9, widthM: 0.95, swing: { hinge: "start", side: "right" } },
    { kind: "door", x: 4.5, y: 2.84, widthM: 0.86, swing: { hinge: "start", side: "right" } },
    { kind: "door", x: 5.95, y: 2.84, widthM: 0.86, swing: { hinge: "end", side: "right" } },
    { kind: "door", x: 6.66, y: 2.2, widthM: 0.76, swing: { hinge: "end", side: "right" } },
    { kind: "opening", x: 3.06, y: 1.9, widthM: 1 },
    { kind: "window", x: 2.6, y: 7, widthM: 2.8 },
    { kind: "window", x: 7.1, y: 7, widthM: 1.8 },
    { kind: "window", x: 0, y: 1.6, widthM: 1.2 },
    { kind: "window", x: 9.02, y: 1.4, widthM: 0.7 },
  ],
};
