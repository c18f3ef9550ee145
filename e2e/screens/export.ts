import { DEMO_IDS } from "@/dev/demo/ids";
import { addBuilding } from "@/e2e/support/buildings";
import { suspendPrinting } from "@/e2e/support/printing";
import type { Scenario } from "@/e2e/support/scenarios";

export const exportBuilding: Scenario = async ({ app, page, t, captureState }) => {
  const startExport = () => app.pressControl(t("export.start", { formatName: "ZIP" }));
  await app.loadDemoData();
  await app.openRoute(`/buildings/${DEMO_IDS.lakeHouse}/export`);
  await captureState("export-formats");

  await app.pressControl(/ZIP/, "radio");
  const finishPrinting = await suspendPrinting(page, startExport);
  await captureState("export-running");
  await app.pressControl(t("common.cancel"));
  await finishPrinting();

  await app.pressControl(new RegExp(t("export.sections.costs")), "checkbox");
  await captureState("export-sections");

  await app.setSimulation({ isStorageFull: true });
  await startExport();
  await captureState("export-storage-full");
};

export const exportEmptyBuilding: Scenario = async ({ app, t, captureState }) => {
  await addBuilding({ app, t }, "Gartenhaus");
  await app.pressControl(new RegExp(`^${t("buildings.detail.export")}`));
  await captureState("export-no-rooms");
};
