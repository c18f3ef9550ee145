import { renderPicture } from "@/dev/pictures";
import { expect, test } from "@/e2e/support/fixtures";
import { openNewFloor } from "@/e2e/support/floors";

test("the pager scrolls through photos from the library", async ({ app, page, t }) => {
  await openNewFloor({ app, page, t }, "Lake House");
  await app.pressControl("Add photo");
  await app.selectFiles(() => app.answerDialog("Choose from library"), {
    "kitchen.jpg": renderPicture("kitchen", 160),
    "meter.jpg": renderPicture("meter", 160),
  });
  await expect(app.getControl(/^Photo, /)).toHaveCount(2);
  await app
    .getControl(/^Photo, /)
    .first()
    .click();
  await expect(app.getText("1 of 2 · Ground")).toBeVisible();

  await page
    .getByRole("img", { name: /^Photo, / })
    .nth(1)
    .scrollIntoViewIfNeeded();

  await expect(app.getText("2 of 2 · Ground")).toBeVisible();
});
