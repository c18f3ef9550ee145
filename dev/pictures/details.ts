import { mixColors, type Canvas, type Rectangle, type Vertex } from "@/dev/pictures/canvas";

const DIGIT_SEGMENTS: Record<string, Rectangle> = {
  a: [4, 0, 22, 6],
  b: [24, 4, 6, 24],
  c: [24, 31, 6, 24],
  d: [4, 53, 22, 6],
  e: [0, 31, 6, 24],
  f: [0, 4, 6, 24],
  g: [4, 26.5, 22, 6],
};

/** The lit segments of the reading 048213. */
const METER_DIGITS = ["abcdef", "bcfg", "abcdefg", "abdeg", "bc", "abcdg"];

/** A deterministic value between 0 and 1. */
function computeNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

function buildGable(centerX: number, apexY: number, halfWidth: number, baseY: number): Vertex[] {
  return [
    [centerX - halfWidth, baseY],
    [centerX, apexY],
    [centerX + halfWidth, baseY],
  ];
}

function drawFoliage(canvas: Canvas, centerX: number, centerY: number, radius: number): void {
  for (let index = 0; index < 60; index++) {
    const distance = radius * Math.sqrt(computeNoise(index + centerX));
    const x = centerX + Math.cos(index * 2.4) * distance;
    const y = centerY + Math.sin(index * 2.4) * distance;
    const color = mixColors(0x2f5a34, 0x79a65a, computeNoise(index + 0.5));
    canvas.fillEllipse([x, y, radius * 0.3, radius * 0.26], [color, mixColors(color, 0, 0.2)]);
  }
}

function drawShutteredWindow(canvas: Canvas, x: number, y: number): void {
  canvas.fillRectangle([x - 22, y, 100, 70], [0x4c6b5c, 0x3b5648]);
  canvas.fillRectangle([x, y, 56, 70], 0xffffff);
  for (const left of [x + 4, x + 30])
    canvas.fillRectangle([left, y + 4, 22, 62], [0x9dbdd6, 0x3d5468]);
  canvas.fillRectangle([x - 4, y + 70, 64, 5], 0xb9b2a6);
}

export function drawFacade(canvas: Canvas): void {
  canvas.fillRectangle([0, 0, 800, 460], [0x6ea9de, 0xe3f0f7]);
  canvas.addGlow([150, 90, 170, 45], 0xffffff, 0.9);
  canvas.addGlow([660, 130, 200, 50], 0xffffff, 0.8);
  canvas.fillRectangle([0, 440, 800, 160], [0x8fb569, 0x557f41]);
  for (const x of [70, 735]) {
    canvas.fillRectangle([x - 9, 330, 18, 145], 0x54402e);
    drawFoliage(canvas, x, 290, 90);
  }
  canvas.addGlow([400, 490, 330, 34], 0x14240f, 0.7);
  canvas.fillRectangle([490, 95, 36, 90], [0x9c5843, 0x7b4232]);
  canvas.fillPolygon(buildGable(400, 62, 256, 268), [0x8f4a38, 0x5f2f25]);
  canvas.fillPolygon(buildGable(400, 96, 215, 269), [0xdcd3c3, 0xf6f0e4]);
  canvas.fillRectangle([185, 268, 430, 220], [0xf6f0e4, 0xe8dfcd]);
  canvas.fillRectangle([185, 466, 430, 22], 0x9a948a);
  for (const x of [312, 432]) drawShutteredWindow(canvas, x, 215);
  for (const x of [238, 506]) drawShutteredWindow(canvas, x, 355);
  canvas.fillRectangle([364, 350, 72, 138], 0xffffff);
  canvas.fillRectangle([370, 356, 60, 132], [0x7a5233, 0x5c3c24]);
  canvas.fillRectangle([392, 368, 16, 64], [0x9dbdd6, 0x3d5468]);
  const path: Vertex[] = [
    [362, 488],
    [438, 488],
    [490, 600],
    [310, 600],
  ];
  canvas.fillPolygon(path, [0xc4bdb0, 0xdad4c8]);
  for (const x of [205, 262, 318, 484, 540, 596]) drawFoliage(canvas, x, 482, 24);
}

export function drawDampPatch(canvas: Canvas): void {
  canvas.fillRectangle([0, 0, 800, 600], [0xf1ede5, 0xd9d3c7]);
  canvas.fillRectangle([150, 0, 500, 90], 0xffffff);
  for (const x of [172, 410]) canvas.fillRectangle([x, 0, 218, 66], [0xdfeee6, 0x93b888]);
  canvas.addGlow([400, 118, 340, 26], 0x4a4032, 0.5);
  canvas.fillRectangle([120, 90, 560, 24], [0xf8f6f1, 0xcfc9bd], 3);
  for (let index = 0; index < 46; index++) {
    const x = 290 + computeNoise(index + 1) * 240;
    const y = 185 + computeNoise(index + 0.3) * 230;
    canvas.addGlow([x, y, 50 + computeNoise(index + 0.7) * 60, 70], 0x96794a, 0.2);
  }
  for (let index = 0; index < 420; index++) {
    const distance = computeNoise(index + 2) ** 1.5;
    const x = 405 + Math.cos(index) * distance * 150;
    const y = 310 + Math.sin(index) * distance * 120;
    const radius = 2 + computeNoise(index + 0.9) * 6;
    canvas.addGlow([x, y, radius, radius], 0x33382a, 0.6);
  }
  canvas.fillRectangle([0, 492, 800, 42], [0xfbfaf7, 0xdedad2]);
  canvas.fillRectangle([0, 534, 800, 66], [0x8d653c, 0xbb8f5d]);
}

export function drawMeter(canvas: Canvas): void {
  canvas.fillRectangle([0, 0, 800, 600], [0xb4b7b6, 0x8a8e8e]);
  canvas.addGlow([415, 330, 330, 400], 0x15181a, 0.9);
  for (const x of [320, 390, 460]) canvas.fillRectangle([x, 520, 20, 80], 0x2a2d30);
  canvas.fillRectangle([215, 45, 370, 490], [0xf7f7f4, 0xd5d6d2], 22);
  canvas.fillRectangle([240, 72, 320, 300], [0xe4e6e4, 0xf4f5f2], 12);
  canvas.fillRectangle([258, 122, 284, 100], 0x3a3f42, 8);
  canvas.fillRectangle([264, 128, 272, 88], [0xa9b99a, 0xc5d2b4], 4);
  METER_DIGITS.forEach((segmentNames, digitIndex) => {
    for (const segmentName of segmentNames) {
      const [x, y, width, height] = DIGIT_SEGMENTS[segmentName];
      canvas.fillRectangle([280 + digitIndex * 42 + x, 143 + y, width, height], 0x1f261c, 2);
    }
  });
  canvas.fillRectangle([258, 92, 110, 12], 0x2d5c9a, 2);
  canvas.fillEllipse([510, 270, 22, 22], [0x5b6166, 0x2a2d30]);
  canvas.fillEllipse([276, 254, 7, 7], 0xd8392b);
  for (let index = 0; index < 30; index++) {
    canvas.fillRectangle([262 + index * 6, 305, 1 + computeNoise(index) * 4, 42], 0x22262a);
  }
  canvas.fillRectangle([215, 400, 370, 3], 0xa9aca9);
  for (const x of [275, 525]) canvas.fillEllipse([x, 470, 12, 12], [0xb9bdc0, 0x70767b]);
}

export function drawBoiler(canvas: Canvas): void {
  canvas.fillRectangle([0, 0, 800, 600], [0xdedbd3, 0xb5b1a7]);
  canvas.addGlow([420, 260, 290, 340], 0x2b2118, 0.8);
  canvas.fillRectangle([368, 0, 64, 60], [0xc5cace, 0x9aa0a5]);
  [0xc0392b, 0xe0b030, 0x2d5c9a, 0x2d5c9a].forEach((valveColor, index) => {
    const x = 300 + index * 62;
    canvas.fillRectangle([x, 420, 14, 180], [0x8f5632, 0xc98650]);
    canvas.fillRectangle([x - 5, 492, 24, 34], [0xd9bd72, 0xa5873f], 4);
    canvas.fillRectangle([x - 2, 503, 44, 11], valveColor, 5);
  });
  canvas.fillRectangle([255, 52, 290, 384], [0xffffff, 0xe3e4e2], 16);
  canvas.fillRectangle([275, 340, 250, 76], [0x3a3f45, 0x22262a], 8);
  canvas.fillRectangle([355, 358, 90, 40], [0x9fd0ea, 0x6aa9cc], 4);
  for (const x of [315, 485]) canvas.fillEllipse([x, 378, 17, 17], [0xe3e6e8, 0x9aa0a5]);
}

/** A letter on a desk, in portrait format: 600 × 800. */
export function drawPaper(canvas: Canvas): void {
  canvas.fillRectangle([0, 0, 600, 800], [0x9a7248, 0x7b5734]);
  canvas.fillRectangle([36, 30, 528, 740], [0xffffff, 0xf0eee8]);
  canvas.fillRectangle([400, 72, 30, 30], 0x2d5c9a, 8);
  canvas.fillRectangle([438, 80, 80, 14], 0x2d5c9a, 2);
  canvas.fillRectangle([82, 236, 170, 15], 0x22262a, 2);
  for (let index = 0; index < 4; index++) {
    canvas.fillRectangle([82, 134 + index * 16, 90 + computeNoise(index) * 60, 6], 0x6f757b, 3);
    canvas.fillRectangle([82, 278 + index * 16, 340 + computeNoise(index) * 96, 6], 0x8d949b, 3);
  }
  for (let index = 0; index < 6; index++) {
    const y = 380 + index * 34;
    canvas.fillRectangle([82, y, 140 + computeNoise(index + 9) * 150, 6], 0x6f757b, 3);
    canvas.fillRectangle([468, y, 50, 6], 0x6f757b, 3);
    canvas.fillRectangle([82, y + 19, 436, 1], 0xcfd2d4);
  }
  canvas.fillRectangle([430, 594, 88, 12], 0x22262a, 2);
}
