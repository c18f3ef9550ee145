import { getDemoDocumentId } from "@/dev/demo/documents";
import { DEMO_IDS } from "@/dev/demo/ids";
import { INVOICE_PDF } from "@/e2e/support/documents";
import { expect, test } from "@/e2e/support/fixtures";
import { DOCUMENT_PAGE_SIZE } from "@/services/documents/document-page";

test("an invoice is filed, linked to an event and found by search", async ({ app, page }) => {
  await app.loadDemoData();

  await test.step("file the invoice", async () => {
    await app.openRoute(`/buildings/${DEMO_IDS.lakeHouse}/documents`);
    await app.pressControl("Add document");
    await app.selectFiles(() => app.pressControl(/^Choose files/), {
      "Wärmetauscher_Huber.PDF": INVOICE_PDF,
    });
    await app.openField("Category");
    await app.pressControl("Invoice", "menuitem");
    await app.openField("Date");
    await page.getByTestId("date-picker").fill("2009-03-14");
    await app.enterText("Amount (optional)", "1.234,56 €");
    await app.pressControl("Save");
    await expect(app.getText("€32,977.01")).toBeVisible();
  });

  await test.step("link it to a new event", async () => {
    await app.openRoute("/timeline");
    await app.pressControl("Lake House", "radio");
    await app.pressControl("Add event");
    await app.enterText("Title", "Wärmetauscher replaced");
    await app.pressControl("Choose documents");
    await app.getControl("Search documents", "searchbox").fill("huber");
    await app.pressControl(/^Wärmetauscher Huber/, "checkbox");
    await app.pressControl("Done");
    await app.pressControl("Save");
    await expect(app.getControl(/Wärmetauscher replaced.*1 document/)).toBeVisible();
  });

  await test.step("find both after a restart", async () => {
    await app.openRoute("/");
    await app.reload();
    await app.pressControl("Search");
    await app.getControl("Search", "searchbox").pressSequentially("waermetau");
    await expect(app.getControl(/^Wärmetauscher Huber.*14 Mar 2009.*€1,234\.56/)).toBeVisible();
    await app.pressControl(/^Wärmetauscher replaced/);
  });

  await test.step("share the unchanged file from the event", async () => {
    await app.pressControl(/^Wärmetauscher Huber/);
    const { fileName, content } = await app.receiveSharedFile(() => app.pressControl("Share"));
    expect([fileName, content.toString()]).toEqual(["Wärmetauscher Huber.pdf", INVOICE_PDF]);
  });
});

for (const timezoneId of ["Pacific/Honolulu", "Pacific/Kiritimati"]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("a date is the same day after repeated edits", async ({ app, page }) => {
      await app.loadDemoData();
      await app.openRoute(`/documents/${getDemoDocumentId("purchase")}`);

      for (let editCount = 0; editCount < 3; editCount++) {
        await app.pressControl("Edit");
        await app.openField("Date");
        await app.pressControl("Save");
      }

      await expect(app.getControl("Share")).toBeVisible();
      await expect(app.getText("11 Jan 2016")).toBeVisible();
    });
  });
}

test("scrolling loads documents beyond the first page", async ({ app, page }) => {
  const fileNames = Array.from(
    { length: DOCUMENT_PAGE_SIZE },
    (_, index) => `Receipt ${index}.pdf`,
  );
  await app.loadDemoData();
  await app.openRoute(`/buildings/${DEMO_IDS.lakeHouse}/documents`);
  await app.pressControl("Add document");
  await app.selectFiles(
    () => app.pressControl(/^Choose files/),
    Object.fromEntries(fileNames.map((name) => [name, INVOICE_PDF])),
  );
  await expect(app.getText(`Receipt ${DOCUMENT_PAGE_SIZE - 1}`)).toBeVisible({ timeout: 60_000 });

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.getText("Purchase contract")).toBeInViewport({ timeout: 1000 });
  }).toPass();
});
