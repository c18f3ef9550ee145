import type { Locator, Page } from "@playwright/test";

import type { Point } from "@/domain/geometry/types";

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator=${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Presses the pointer at start and moves it to end, without releasing it. */
export async function startDrag(page: Page, start: Point, end: Point): Promise<void> {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 8 });
}

export async function dragPointer(page: Page, start: Point, end: Point): Promise<void> {
  await startDrag(page, start, end);
  await page.mouse.up();
}
