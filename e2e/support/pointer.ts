import type { Locator, Page } from "@playwright/test";
import { computeLength, getPointAlong } from "@/domain/geometry/segments";
import type { Point, Segment } from "@/domain/geometry/types";

const DRAG_STEP_COUNT = 8;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator=${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Presses the pointer at start and moves it to end, without releasing it. */
export async function startDrag(page: Page, start: Point, end: Point): Promise<void> {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: DRAG_STEP_COUNT });
}

export async function dragPointer(page: Page, start: Point, end: Point): Promise<void> {
  await startDrag(page, start, end);
  await page.mouse.up();
}

/** Touches the screen with one finger per path, moves each from start to end, and lifts them. */
export async function dragFingers(page: Page, paths: Segment[]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= DRAG_STEP_COUNT; stepIndex++) {
    const fraction = stepIndex / DRAG_STEP_COUNT;
    await session.send("Input.dispatchTouchEvent", {
      type: stepIndex === 0 ? "touchStart" : "touchMove",
      touchPoints: paths.map((path, id) => ({
        id,
        ...getPointAlong(path, fraction * computeLength(path)),
      })),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

/** Uses a finger, because a mouse drag also clicks the row. */
export async function swipeLeft(page: Page, row: Locator): Promise<void> {
  await row.scrollIntoViewIfNeeded();
  const { x, y } = await getCenter(row);
  await dragFingers(page, [{ start: { x: x + 80, y }, end: { x: x - 80, y } }]);
}
