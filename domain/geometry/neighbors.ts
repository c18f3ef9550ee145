import { doBoundsOverlap } from "@/domain/geometry/bounds";
import type { Bounds } from "@/domain/geometry/types";

const CELL_SIZE_M = 4;
const COLUMN_STRIDE = 2 ** 15;

function getCellIndex(coordinate: number): number {
  return Math.floor(coordinate / CELL_SIZE_M);
}

/**
 * Returns, for each item, the other items whose bounds overlap its own. A uniform grid keeps the
 * work linear in the number of items.
 */
export function findNeighbors<T>(items: readonly T[], getBounds: (item: T) => Bounds): T[][] {
  const allBounds = items.map(getBounds);
  const neighbors = items.map((): T[] => []);
  const lastComparedIndexes = items.map(() => -1);
  const cells = new Map<number, number[]>();

  allBounds.forEach((bounds, index) => {
    const lastColumn = getCellIndex(bounds.maxX);
    const firstRow = getCellIndex(bounds.minY);
    const lastRow = getCellIndex(bounds.maxY);
    for (let column = getCellIndex(bounds.minX); column <= lastColumn; column++) {
      for (let row = firstRow; row <= lastRow; row++) {
        const key = column * COLUMN_STRIDE + row;
        const cell = cells.get(key) ?? [];
        for (const otherIndex of cell) {
          if (lastComparedIndexes[otherIndex] === index) continue;
          lastComparedIndexes[otherIndex] = index;
          if (!doBoundsOverlap(bounds, allBounds[otherIndex])) continue;
          neighbors[index].push(items[otherIndex]);
          neighbors[otherIndex].push(items[index]);
        }
        cell.push(index);
        cells.set(key, cell);
      }
    }
  });
  return neighbors;
}
