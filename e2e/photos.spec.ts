import { renderPicture, type PictureName } from "@/dev/pictures";
import { expect, test } from "./support/fixtures";
import { openNewFloor } from "./support/floors";

function buildJpegFile(name: PictureName) {
  return {
    name: `${name}.jpg`,
    mimeType: "image/jpeg",
    buffer: Buffer.from(renderPicture(name, 160)),
  };
}

test("the pager scrolls through photos from the library", async ({ app, page, t }) => {
  await openNewFloor({ app, page, t }, "Lake House");
  await app.pressControl("Add photo");
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    app.answerDialog("Choose from library"),
  ]);
  await fileChooser.setFiles([buildJpegFile("kitchen"), buildJpegFile("meter")]);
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
