export default {
  scan: "Scan room",
  draw: "Draw",
  drawRoom: "Draw a room",
  arrange: "Arrange",
  export: "Export",
  view3d: "View 3D",
  rename: "Rename floor",
  name: "Name",
  delete: "Delete floor",
  empty: {
    title: "No rooms yet",
    message: "Scan or draw a room, and the floor plan appears here.",
    messageWithoutLidar: "Draw a room, and the floor plan appears here.",
  },
  noLidar: {
    title: "Room scanning needs a LiDAR device",
    message: "You can draw rooms from your own measurements or import a scan.",
  },
  plan: {
    label: "Floor plan of {{name}}",
    zoomIn: "Zoom in",
    viewer: "3D",
    fit: "Show the whole plan",
  },
};
