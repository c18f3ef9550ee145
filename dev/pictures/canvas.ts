/** RGBA, row by row. */
export interface Bitmap {
  width: number;
  height: number;
  data: Uint8Array;
}

export type Vertex = [x: number, y: number];
export type Rectangle = [x: number, y: number, width: number, height: number];
type Ellipse = [centerX: number, centerY: number, radiusX: number, radiusY: number];

/** A 0xRRGGBB color, or a vertical gradient between two. */
type Paint = number | [top: number, bottom: number];

export interface Canvas {
  bitmap: Bitmap;
  fillPolygon(vertices: Vertex[], paint: Paint, opacity?: number): void;
  fillRectangle(rectangle: Rectangle, paint: Paint, cornerRadius?: number): void;
  fillEllipse(ellipse: Ellipse, paint: Paint): void;
  /** An ellipse that fades out toward its edge: light, shadow or a stain. */
  addGlow(ellipse: Ellipse, color: number, opacity: number): void;
}

const SAMPLES_PER_ROW = 3;
// Jest's sandbox makes each lookup of a global slow, and these run once per pixel.
const { ceil, cos, floor, max, min, sin, PI } = Math;

export function mixColors(first: number, second: number, ratio: number): number {
  return [16, 8, 0].reduce((color, shift) => {
    const channel = ((first >> shift) & 255) * (1 - ratio) + ((second >> shift) & 255) * ratio;
    return color | (channel << shift);
  }, 0);
}

function findCrossings(vertices: Vertex[], y: number): number[] {
  const crossings: number[] = [];
  vertices.forEach(([startX, startY], index) => {
    const [endX, endY] = vertices[(index + 1) % vertices.length];
    if (startY <= y !== endY <= y) {
      crossings.push(startX + ((y - startY) / (endY - startY)) * (endX - startX));
    }
  });
  return crossings.sort((first, second) => first - second);
}

function buildQuarterArc([centerX, centerY, radiusX, radiusY]: Ellipse, quarter: number): Vertex[] {
  return Array.from({ length: 9 }, (_, step): Vertex => {
    const angle = ((quarter + step / 8) * PI) / 2;
    return [centerX + radiusX * cos(angle), centerY + radiusY * sin(angle)];
  });
}

/**
 * A minimal anti-aliased rasterizer. Unlike Skia and the DOM canvas, it runs in Node, the browser
 * and Hermes alike. Drawing coordinates are multiplied by scale.
 */
export function createCanvas(width: number, height: number, scale: number): Canvas {
  const data = new Uint8Array(width * height * 4).fill(255);
  const coverage = new Float32Array(width);

  function blendPixel(column: number, row: number, color: number, opacity: number): void {
    const offset = (row * width + column) * 4;
    data[offset] += ((color >> 16) - data[offset]) * opacity + 0.5;
    data[offset + 1] += (((color >> 8) & 255) - data[offset + 1]) * opacity + 0.5;
    data[offset + 2] += ((color & 255) - data[offset + 2]) * opacity + 0.5;
  }

  function computeRowCoverage(vertices: Vertex[], row: number): void {
    coverage.fill(0);
    for (let sample = 0; sample < SAMPLES_PER_ROW; sample++) {
      const crossings = findCrossings(vertices, row + (sample + 0.5) / SAMPLES_PER_ROW);
      for (let index = 0; index < crossings.length; index += 2) {
        const left = max(0, crossings[index]);
        const right = min(width, crossings[index + 1]);
        for (let column = floor(left); column < right; column++) {
          coverage[column] += (min(right, column + 1) - max(left, column)) / SAMPLES_PER_ROW;
        }
      }
    }
  }

  function fillPolygon(vertices: Vertex[], paint: Paint, opacity = 1): void {
    const scaledVertices = vertices.map(([x, y]): Vertex => [x * scale, y * scale]);
    const top = floor(min(...scaledVertices.map(([, y]) => y)));
    const bottom = ceil(max(...scaledVertices.map(([, y]) => y)));
    for (let row = max(0, top); row < min(height, bottom); row++) {
      const color =
        typeof paint === "number" ? paint : mixColors(...paint, (row - top) / (bottom - top));
      computeRowCoverage(scaledVertices, row);
      for (let column = 0; column < width; column++) {
        if (coverage[column] > 0) blendPixel(column, row, color, coverage[column] * opacity);
      }
    }
  }

  return {
    bitmap: { width, height, data },
    fillPolygon,

    fillRectangle([x, y, rectangleWidth, rectangleHeight], paint, radius = 0) {
      const [left, right] = [x + radius, x + rectangleWidth - radius];
      const [top, bottom] = [y + radius, y + rectangleHeight - radius];
      const vertices = [
        ...buildQuarterArc([right, bottom, radius, radius], 0),
        ...buildQuarterArc([left, bottom, radius, radius], 1),
        ...buildQuarterArc([left, top, radius, radius], 2),
        ...buildQuarterArc([right, top, radius, radius], 3),
      ];
      fillPolygon(vertices, paint);
    },

    fillEllipse(ellipse, paint) {
      const vertices = [0, 1, 2, 3].flatMap((quarter) => buildQuarterArc(ellipse, quarter));
      fillPolygon(vertices, paint);
    },

    addGlow(ellipse, color, opacity) {
      const [centerX, centerY, radiusX, radiusY] = ellipse.map((value) => value * scale);
      const [left, right] = [max(0, floor(centerX - radiusX)), min(width, centerX + radiusX)];
      const [top, bottom] = [max(0, floor(centerY - radiusY)), min(height, centerY + radiusY)];
      for (let row = top; row < bottom; row++) {
        for (let column = left; column < right; column++) {
          const relativeX = (column - centerX) / radiusX;
          const relativeY = (row - centerY) / radiusY;
          const strength = 1 - relativeX * relativeX - relativeY * relativeY;
          if (strength > 0) blendPixel(column, row, color, opacity * strength * strength);
        }
      }
    },
  };
}
