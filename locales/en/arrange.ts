export default {
  selection: "What to move",
  wholeFloor: "Whole floor",
  plan: "Floor plan, {{name}} selected",
  rotateLeft: "Turn 90° to the left",
  rotateRight: "Turn 90° to the right",
  alignAutomatically: "Align with the floor below",
  moves: { left: "Move left", right: "Move right", up: "Move up", down: "Move down" },
  roomHint: "Drag a room. It snaps to walls and doors.",
  floorHint: "Drag the floor over the outline of “{{name}}”.",
  overlap: "{{first}} overlaps {{second}}.",
  overlapCount: "Rooms overlap in {{overlapCount}} places.",
  empty: {
    title: "Nothing to arrange yet",
    message: "Add the rooms of this floor first, then move them into place.",
  },
};
