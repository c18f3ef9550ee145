import { buildRectangleOutline, type RoomSpecification } from "@/dev/fakes/roomplan-json";

/** The adjoining rooms of one flat, in the order in which the fake scanner returns them. */
export const SAMPLE_ROOMS: RoomSpecification[] = [
  {
    label: "livingRoom",
    outline: buildRectangleOutline(4, 3),
    openings: [
      { kind: "door", wallIndex: 0, offsetM: 2.9, widthM: 0.9 },
      { kind: "opening", wallIndex: 1, offsetM: 0.9, widthM: 1.2 },
      { kind: "window", wallIndex: 2, offsetM: 1.1, widthM: 1.8 },
    ],
    objects: [
      { category: "sofa", center: { x: 1.3, y: 0.5 }, widthM: 2, depthM: 0.9, heightM: 0.8 },
    ],
  },
  {
    label: "kitchen",
    outline: buildRectangleOutline(2.8, 3),
    placement: { x: 4.12, y: 0, rotation: 0 },
    openings: [
      { kind: "window", wallIndex: 2, offsetM: 0.9, widthM: 1.2 },
      { kind: "opening", wallIndex: 3, offsetM: 0.9, widthM: 1.2 },
    ],
    objects: [
      { category: "storage", center: { x: 2.5, y: 1.5 }, widthM: 0.6, depthM: 2.8, heightM: 0.9 },
    ],
  },
  {
    label: "bedroom",
    outline: buildRectangleOutline(4, 3.4),
    placement: { x: 0, y: -3.52, rotation: 0 },
    openings: [
      { kind: "door", wallIndex: 1, offsetM: 1.8, widthM: 0.8 },
      { kind: "door", wallIndex: 2, offsetM: 0.2, widthM: 0.9 },
      { kind: "window", wallIndex: 3, offsetM: 1, widthM: 1.4 },
    ],
    objects: [
      { category: "bed", center: { x: 1.6, y: 1.05 }, widthM: 1.6, depthM: 2, heightM: 0.8 },
    ],
  },
  {
    label: "bathroom",
    outline: buildRectangleOutline(2.8, 2),
    placement: { x: 4.12, y: -2.12, rotation: 0 },
    openings: [
      { kind: "window", wallIndex: 0, offsetM: 0.8, widthM: 0.8 },
      { kind: "door", wallIndex: 3, offsetM: 0.8, widthM: 0.8 },
    ],
    objects: [
      { category: "bathtub", center: { x: 2.4, y: 1 }, widthM: 0.75, depthM: 1.8, heightM: 0.55 },
    ],
  },
];
