import { DEMO_IDS } from "@/dev/demo/ids";
import { addBuilding } from "@/e2e/support/buildings";
import { suspendPrinting } from "@/e2e/support/printing";
import type { Scenario } from "@/e2e/support/scenarios";

export const editListing: Scenario = async ({ app, t, captureState }) => {
  await app.loadDemoData();
  await app.openRoute(`/buildings/${DEMO_IDS.lakeHouse}/listing`);
  await captureState("listing-overview");
  await app.getText(t("listing.planImage.format")).last().scrollIntoViewIfNeeded();
  await captureState("listing-plan-images");

  await app.pressControl(new RegExp(`^${t("listing.steps.offer")}`));
  await captureState("listing-form-offer");
  await app.getText(t("listing.fields.isStreetShown")).scrollIntoViewIfNeeded();
  await captureState("listing-form-location");
  for (const step of ["media", "energy", "contact"]) {
    await app.pressControl(t("common.next"));
    await captureState(`listing-form-${step}`);
  }
};

export const createListing: Scenario = async ({ app, t, captureState }) => {
  await app.loadDemoData();
  await app.openRoute(`/buildings/${DEMO_IDS.cityFlat}/listing`);
  await captureState("listing-empty");

  await app.pressControl(t("listing.empty.action"));
  await app.pressControl(t("common.next"));
  await captureState("listing-form-errors");

  await app.enterText(
    t("listing.fields.headline"),
    "Charmante Altbauwohnung mit Südbalkon, Fischgrätparkett und Blick ins Grüne",
  );
  await app.pressControl(t("listing.saveAndClose"));
  await captureState("listing-incomplete");
  await app.pressControl(t("listing.exportPdf"));
  await captureState("listing-missing-details");
};

export const exportSaleArchive: Scenario = async ({ app, page, t, captureState }) => {
  await addBuilding({ app, t }, "Gartenhaus");
  await app.openRoute(`${new URL(page.url()).pathname}/sale-pack`);
  await captureState("sale-pack-empty");

  await app.loadDemoData();
  await app.openRoute(`/buildings/${DEMO_IDS.lakeHouse}/sale-pack`);
  await page.getByRole("checkbox").first().click();
  await captureState("sale-pack");

  await suspendPrinting(page, () => app.pressControl(t("listing.saleArchive.export")));
  await captureState("sale-pack-running");
};
