import type { Locator, Page } from "@playwright/test";
import { createLetterPdf } from "@/dev/demo/letter-pdf";

export const INVOICE_PDF = createLetterPdf({
  sender: "Huber Heizungsbau GmbH",
  subject: "Invoice",
  lines: [],
});

/** Runs openPicker, and selects one file per entry of contentByName in the dialog that it opens. */
export async function selectFiles(
  page: Page,
  openPicker: () => Promise<void>,
  contentByName: Record<string, string>,
) {
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), openPicker()]);
  await fileChooser.setFiles(
    Object.entries(contentByName).map(([name, content]) => ({
      name,
      mimeType: "application/octet-stream",
      buffer: Buffer.from(content),
    })),
  );
}

/** Opens a dropdown or a date input, whose accessible name is "<label>: <value>". */
export async function openField(page: Page, label: string) {
  await page.getByRole("button", { name: `${label}: ` }).click();
}

/** Uses touch events, because a mouse drag also clicks the row. */
export async function swipeLeft(page: Page, row: Locator) {
  await row.scrollIntoViewIfNeeded();
  const { x, y } = (await row.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= 8; stepIndex++) {
    const touchPoints = [{ x: x + 180 - stepIndex * 20, y: y + 20 }];
    await session.send("Input.dispatchTouchEvent", {
      type: stepIndex === 0 ? "touchStart" : "touchMove",
      touchPoints,
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
