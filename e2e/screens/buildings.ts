import { DEMO_IDS } from "@/dev/demo/ids";
import type { Scenario } from "@/e2e/support/scenarios";

export const addFirstBuilding: Scenario = async ({ app, t, captureState }) => {
  await captureState("buildings-empty");
  await app.pressControl(t("buildings.add"));
  await app.enterText(t("buildings.form.yearBuilt"), "74");
  await app.pressControl(t("buildings.form.save"));
  await captureState("buildings-form-errors");
  await app.enterText(
    t("buildings.form.name"),
    "Mehrfamilienhaus am alten Güterbahnhof mit Hinterhaus und Werkstatt",
  );
  await app.enterText(
    t("buildings.form.address"),
    "Bürgermeister-Widmeier-Straße 112a, 82467 Garmisch-Partenkirchen",
  );
  await app.enterText(t("buildings.form.yearBuilt"), "1908");
  await app.pressControl(t("buildings.form.save"));
  await captureState("buildings-detail-empty");
  await app.pressControl(t("buildings.detail.addFloor"));
  await captureState("buildings-add-floor");
  await app.pressControl(t("buildings.levels.ground"));
  await app.openRoute("/");
  await captureState("buildings-long-name");
};

export const browsePortfolio: Scenario = async ({ app, t, captureState }) => {
  await app.loadDemoData();
  await captureState("buildings-list");
  await app.openRoute(`/buildings/${DEMO_IDS.lakeHouse}`);
  await captureState("buildings-detail");
  await app.getControl(new RegExp(`^${t("buildings.detail.export")}`)).scrollIntoViewIfNeeded();
  await captureState("buildings-detail-links");
  await app.pressControl(t("buildings.edit"));
  await captureState("buildings-form-edit");
};
