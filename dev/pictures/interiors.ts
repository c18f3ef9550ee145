import { mixColors, type Canvas, type Rectangle, type Vertex } from "@/dev/pictures/canvas";

// Rooms are in one-point perspective and in meters: x to the right, y up, z from the back wall.
type Range = [start: number, end: number];

const HALF_WIDTH_M = 2.1;
const HEIGHT_M = 2.6;
const DEPTH_M = 3.5;
const EYE_HEIGHT_M = 1.4;
const CAMERA_DISTANCE_M = 5;
const WHITE = 0xffffff;
const SHADOW = 0x2b2118;
const OAK = 0xb98a57;
const STEEL = 0x8d949b;

function projectPoint(x: number, y: number, z: number): Vertex {
  const scale = 760 / (CAMERA_DISTANCE_M - z);
  return [400 + x * scale, 225 - (y - EYE_HEIGHT_M) * scale];
}

function projectFront([left, right]: Range, [bottom, top]: Range, z: number): Rectangle {
  const [startX, startY] = projectPoint(left, top, z);
  const [endX, endY] = projectPoint(right, bottom, z);
  return [startX, startY, endX - startX, endY - startY];
}

function projectTop([left, right]: Range, y: number, [back, front]: Range): Vertex[] {
  return [
    projectPoint(left, y, back),
    projectPoint(right, y, back),
    projectPoint(right, y, front),
    projectPoint(left, y, front),
  ];
}

function projectSide(x: number, [bottom, top]: Range, [back, front]: Range): Vertex[] {
  return [
    projectPoint(x, bottom, back),
    projectPoint(x, top, back),
    projectPoint(x, top, front),
    projectPoint(x, bottom, front),
  ];
}

function drawBox(canvas: Canvas, x: Range, y: Range, z: Range, color: number): void {
  if (x[0] > 0) canvas.fillPolygon(projectSide(x[0], y, z), mixColors(color, SHADOW, 0.22));
  if (x[1] < 0) canvas.fillPolygon(projectSide(x[1], y, z), mixColors(color, SHADOW, 0.22));
  if (y[1] < EYE_HEIGHT_M) canvas.fillPolygon(projectTop(x, y[1], z), mixColors(color, WHITE, 0.2));
  canvas.fillRectangle(projectFront(x, y, z[1]), [color, mixColors(color, SHADOW, 0.14)]);
}

function drawCushion(canvas: Canvas, x: Range, y: Range, z: number, color: number): void {
  canvas.fillRectangle(projectFront(x, y, z), [color, mixColors(color, SHADOW, 0.18)], 12);
}

function drawFloorShadow(canvas: Canvas, x: number, z: number, radius: number): void {
  canvas.addGlow([...projectPoint(x, 0, z), radius, radius / 5], SHADOW, 0.5);
}

function drawShell(canvas: Canvas, wallColor: number, floorColor: number): void {
  const sideColor = mixColors(wallColor, SHADOW, 0.1);
  canvas.fillRectangle([0, 0, 800, 60], [0xf6f4f0, 0xe6e2db]);
  for (const x of [-HALF_WIDTH_M, HALF_WIDTH_M]) {
    canvas.fillPolygon(projectSide(x, [0, HEIGHT_M], [-0.02, DEPTH_M]), sideColor);
  }
  const width: Range = [-HALF_WIDTH_M, HALF_WIDTH_M];
  canvas.fillPolygon(projectTop(width, 0, [0, DEPTH_M]), floorColor);
  for (let index = 0; index < 21; index++) {
    const left = -HALF_WIDTH_M + index * 0.2;
    const opacity = 0.04 + ((index * 7) % 5) * 0.03;
    canvas.fillPolygon(projectTop([left, left + 0.193], 0, [0, DEPTH_M]), WHITE, opacity);
  }
  canvas.fillRectangle(projectFront(width, [0, HEIGHT_M], 0), [wallColor, sideColor]);
  canvas.fillRectangle(projectFront(width, [0, 0.08], 0), 0xf7f5f1);
  canvas.addGlow([400, 220, 380, 260], WHITE, 0.25);
}

function drawWindow(canvas: Canvas, [left, right]: Range, [bottom, top]: Range): void {
  const middle = (left + right) / 2;
  canvas.addGlow([...projectPoint(middle, (bottom + top) / 2, 0), 240, 220], WHITE, 0.5);
  canvas.fillRectangle(projectFront([left, right], [bottom, top], 0), WHITE);
  const panes: Range[] = [
    [left + 0.06, middle - 0.03],
    [middle + 0.03, right - 0.06],
  ];
  for (const pane of panes) {
    canvas.fillRectangle(projectFront(pane, [bottom + 0.06, top - 0.06], 0), [0x9cc7ec, 0xf4f9fb]);
    canvas.fillRectangle(
      projectFront(pane, [bottom + 0.06, bottom + 0.4], 0),
      [0xdcebe2, 0x84ad78],
    );
  }
  drawBox(canvas, [left - 0.05, right + 0.05], [bottom - 0.04, bottom], [0, 0.12], 0xeeeae3);
  canvas.fillPolygon(projectTop([left, right], 0, [0.7, 1.9]), 0xfff6dd, 0.22);
}

function drawPlant(canvas: Canvas, x: number, y: number, z: number, size: number): void {
  const [baseX, baseY] = projectPoint(x, y, z);
  for (let index = 0; index < 26; index++) {
    const leafX = baseX + Math.sin(index * 2.4) * size * 0.55;
    const leafY = baseY - size * (1.2 + ((index * 5) % 13) / 9);
    const color = mixColors(0x2f5d3a, 0x7fae6a, (index % 5) / 5);
    canvas.fillEllipse([leafX, leafY, size * 0.2, size * 0.32], color);
  }
  canvas.fillRectangle(
    [baseX - size * 0.42, baseY - size, size * 0.84, size],
    [0xc9805a, 0xa5603f],
    5,
  );
}

function drawPendantLamp(canvas: Canvas, x: number, z: number): void {
  const [lampX, lampY] = projectPoint(x, 1.95, z);
  canvas.addGlow([lampX, lampY + 20, 90, 70], 0xffedc2, 0.7);
  canvas.fillRectangle([lampX - 1, 0, 2, lampY], 0x2c2f33);
  canvas.fillEllipse([lampX, lampY, 10, 9], 0xfffbe8);
  canvas.fillRectangle([lampX - 30, lampY - 28, 60, 28], [0x3a3f45, 0x22262a], 7);
}

export function drawLivingRoom(canvas: Canvas): void {
  const sofaColor = 0x54708c;
  drawShell(canvas, 0xebe3d6, OAK);
  drawWindow(canvas, [0.55, 1.85], [0.85, 2.3]);
  canvas.fillRectangle(projectFront([-1.35, -0.35], [1.3, 2.05], 0), 0x33302c);
  canvas.fillRectangle(projectFront([-1.32, -0.38], [1.33, 2.02], 0), 0xfaf6ee);
  canvas.fillEllipse([...projectPoint(-0.7, 1.75, 0), 22, 22], 0xdf9b58);
  canvas.fillRectangle(projectFront([-1.22, -0.48], [1.43, 1.66], 0), [0x88a5ad, 0x4f7482]);
  canvas.fillPolygon(projectTop([-1.6, 0.6], 0, [1, 2]), [0xd8d2c6, 0xebe6dc]);
  drawFloorShadow(canvas, -0.85, 0.9, 270);
  drawBox(canvas, [-1.9, 0.2], [0.08, 0.85], [0, 0.25], sofaColor);
  drawBox(canvas, [-1.9, -1.7], [0.08, 0.62], [0.25, 0.92], sofaColor);
  drawBox(canvas, [-1.7, 0], [0.08, 0.44], [0.25, 0.92], sofaColor);
  drawCushion(canvas, [-1.68, -0.86], [0.44, 0.93], 0.35, 0x6683a0);
  drawCushion(canvas, [-0.84, -0.02], [0.44, 0.93], 0.35, 0x6683a0);
  drawCushion(canvas, [-1.6, -1.2], [0.44, 0.8], 0.5, 0xe2b25f);
  drawBox(canvas, [0, 0.2], [0.08, 0.62], [0.25, 0.92], sofaColor);
  drawFloorShadow(canvas, -0.5, 1.6, 170);
  for (const x of [-0.95, -0.1]) drawBox(canvas, [x, x + 0.04], [0, 0.32], [1.66, 1.7], 0x2c2f33);
  drawBox(canvas, [-1.02, 0.02], [0.32, 0.37], [1.25, 1.75], 0x8a5f3a);
  drawFloorShadow(canvas, 1.6, 0.6, 60);
  drawPlant(canvas, 1.6, 0, 0.6, 62);
}

export function drawKitchen(canvas: Canvas): void {
  drawShell(canvas, 0xf0ece4, 0xa89c8c);
  drawWindow(canvas, [-0.5, 0.7], [1.15, 2.3]);
  drawFloorShadow(canvas, 0, 0.62, 460);
  drawBox(canvas, [-2.1, 1.4], [0, 0.86], [0, 0.56], 0x39443d);
  for (let index = 0; index < 5; index++) {
    const left = -2.1 + index * 0.7;
    drawBox(canvas, [left + 0.01, left + 0.69], [0.1, 0.85], [0.58, 0.6], 0x7d9684);
    drawBox(canvas, [left + 0.2, left + 0.5], [0.75, 0.77], [0.6, 0.62], 0xd8bd82);
  }
  drawBox(canvas, [-2.1, 1.4], [0.86, 0.91], [0, 0.63], OAK);
  for (const left of [-2.1, -1.44]) {
    drawBox(canvas, [left, left + 0.65], [1.5, 2.3], [0, 0.35], 0xfbfaf7);
  }
  canvas.fillPolygon(projectTop([-1.6, -0.9], 0.912, [0.1, 0.55]), 0x22262a);
  drawBox(canvas, [-1.42, -1.14], [0.92, 1.08], [0.2, 0.42], 0xb9483a);
  canvas.fillPolygon(projectTop([-0.2, 0.45], 0.912, [0.14, 0.54]), STEEL);
  drawBox(canvas, [0.11, 0.14], [0.91, 1.26], [0.1, 0.13], STEEL);
  drawBox(canvas, [-0.04, 0.14], [1.23, 1.26], [0.1, 0.13], STEEL);
  drawPlant(canvas, 1, 0.91, 0.3, 24);
  drawBox(canvas, [1.41, 2.1], [0.02, 2], [0, 0.65], 0xc5cace);
  canvas.fillRectangle(projectFront([1.41, 2.1], [0.74, 0.755], 0.65), 0x5d646a);
  drawBox(canvas, [1.48, 1.5], [0.95, 1.55], [0.65, 0.68], 0x5d646a);
  drawPendantLamp(canvas, 0.75, 1.6);
}

export function drawBedroom(canvas: Canvas): void {
  drawShell(canvas, 0xcfd8d6, 0xc49f72);
  drawWindow(canvas, [-1.95, -0.95], [0.9, 2.3]);
  drawFloorShadow(canvas, 0.45, 1.85, 300);
  for (const left of [-0.88, 1.38]) {
    drawBox(canvas, [left, left + 0.42], [0, 0.5], [0, 0.4], 0x8a5f3a);
    canvas.addGlow([...projectPoint(left + 0.21, 0.85, 0.2), 80, 90], 0xffe7b0, 0.8);
    drawBox(canvas, [left + 0.195, left + 0.225], [0.5, 0.75], [0.18, 0.2], 0x2c2f33);
    drawBox(canvas, [left + 0.08, left + 0.34], [0.72, 0.95], [0.18, 0.2], 0xfff6dd);
  }
  drawCushion(canvas, [-0.42, 1.32], [0.2, 1.2], 0.06, 0xa8998a);
  drawBox(canvas, [-0.38, 1.28], [0.04, 0.26], [0.06, 1.85], 0x8a5f3a);
  drawBox(canvas, [-0.4, 1.3], [0.22, 0.52], [0.06, 1.87], 0xf2efe9);
  drawCushion(canvas, [-0.3, 0.42], [0.52, 0.84], 0.3, WHITE);
  drawCushion(canvas, [0.48, 1.2], [0.52, 0.84], 0.3, WHITE);
  drawBox(canvas, [-0.41, 1.31], [0.3, 0.53], [1.2, 1.89], 0xb86f52);
  drawPendantLamp(canvas, 0.45, 1.2);
}

export function drawBathroom(canvas: Canvas): void {
  drawShell(canvas, 0xeef0ee, 0x8f9496);
  for (let index = 0; index < 14 * 9; index++) {
    const left = -HALF_WIDTH_M + (index % 14) * 0.3;
    const bottom = Math.floor(index / 14) * 0.15;
    const color = mixColors(0x86b1b8, 0xb4d2d4, ((index * 11) % 9) / 9);
    canvas.fillRectangle(projectFront([left, left + 0.29], [bottom, bottom + 0.14], 0), color);
  }
  drawWindow(canvas, [-1.6, -0.5], [1.5, 2.3]);
  drawFloorShadow(canvas, -1.1, 0.85, 250);
  drawBox(canvas, [-2.1, -0.1], [0, 0.58], [0, 0.85], WHITE);
  canvas.fillPolygon(projectTop([-1.98, -0.22], 0.58, [0.12, 0.74]), [0xc9d3d6, 0xe9eef0]);
  drawBox(canvas, [-1.25, -0.95], [0.76, 0.81], [0, 0.12], STEEL);
  canvas.fillEllipse([...projectPoint(1.1, 1.72, 0), 68, 68], 0x2c2f33);
  canvas.fillEllipse([...projectPoint(1.1, 1.72, 0), 64, 64], [0xf2f8fa, 0xb9ccd3]);
  drawFloorShadow(canvas, 1.1, 0.35, 150);
  drawBox(canvas, [0.5, 1.7], [0.28, 0.76], [0, 0.5], OAK);
  canvas.fillRectangle(projectFront([0.5, 1.7], [0.51, 0.52], 0.5), 0x6b4a2c);
  drawBox(canvas, [1.08, 1.12], [0.76, 1.1], [0.02, 0.08], 0x2c2f33);
  drawBox(canvas, [0.8, 1.4], [0.76, 0.9], [0.1, 0.46], WHITE);
  canvas.fillPolygon(projectTop([-1.3, -0.3], 0, [1.1, 1.7]), 0xe8e1d3);
  drawPlant(canvas, 0.2, 0, 0.4, 40);
}
