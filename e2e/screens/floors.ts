import { DEMO_IDS } from "@/dev/demo/ids";
import { buildCapturedRoom, buildRectangleOutline } from "@/dev/fakes/roomplan-json";
import { importScan, openNewFloor } from "@/e2e/support/floors";
import type { Scenario } from "@/e2e/support/scenarios";

export const browseFloor: Scenario = async ({ app, t, captureState }) => {
  await app.loadDemoData();
  await app.openRoute(`/floors/${DEMO_IDS.lakeHouseGround}`);
  await captureState("floor-detail");
  await app.pressControl(t("floors.plan.zoomIn"));
  await captureState("floor-zoomed");
  await app.getControl(/×/).last().scrollIntoViewIfNeeded();
  await captureState("floor-room-list");
  await app.pressControl(t("common.more"));
  await captureState("floor-menu");
  await app.getText(t("floors.rename")).click();
  await captureState("floor-rename");
  await app.pressControl(t("common.save"));

  await app.openRoute(`/rooms/${DEMO_IDS.livingRoom}`);
  await captureState("room-detail");
  await app.pressControl(t("rooms.edit"));
  await app.enterText(
    t("rooms.form.name"),
    "Wohn- und Esszimmer mit Kamin und Zugang zur Seeterrasse",
  );
  await captureState("room-edit");
  await app.pressControl(t("rooms.form.save"));
  await captureState("room-long-name");
  await app.getText(t("rooms.delete")).scrollIntoViewIfNeeded();
  await captureState("room-actions");
};

export const importRooms: Scenario = async (context) => {
  const { app, t, captureState } = context;
  await openNewFloor(context, "Gartenhaus");
  await captureState("floor-empty");

  await app.setSimulation({ hasLidar: false });
  await app.pressControl(t("common.back"));
  await app.getText(t("buildings.levels.ground")).click();
  await captureState("floor-without-lidar");

  await importScan(context, {});
  await captureState("floor-import-error");
  await importScan(
    context,
    buildCapturedRoom({ outline: buildRectangleOutline(4, 3), wallIndexes: [0, 1] }),
  );
  await captureState("floor-import-incomplete");
  await app.answerDialog(t("capture.keepEstimate"));
  await app.pressControl(/×/);
  await captureState("room-estimate");
};
