import { DEMO_IDS } from "@/dev/demo/ids";
import { openNewFloor } from "@/e2e/support/floors";
import type { Scenario } from "@/e2e/support/scenarios";

export const viewModels: Scenario = async ({ app, page, t, captureState }) => {
  await openNewFloor({ app, page, t }, "Boathouse");
  await app.openRoute(`${new URL(page.url()).pathname}/viewer`);
  await captureState("viewer-empty");
  await app.pressControl(t("common.close"));

  await app.loadDemoData();
  await app.openRoute(`/floors/${DEMO_IDS.lakeHouseGround}/viewer?roomId=${DEMO_IDS.livingRoom}`);
  await captureState("viewer-room");
  await app.pressControl(t("viewer.wholeFloor"), "radio");
  await captureState("viewer-floor");
  await app.setSimulation({ isStorageFull: true });
  await app.pressControl(t("viewer.turnRight"));
  await app.pressControl(t("viewer.viewInAr"));
  await app.getText(t("common.errors.storageFull")).waitFor();
  await captureState("viewer-storage-full");
};
