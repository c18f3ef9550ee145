import { DEMO_IDS } from "@/dev/demo/ids";
import type { Scenario } from "@/e2e/support/scenarios";

const SCAN_ROUTE = `/floors/${DEMO_IDS.lakeHouseBasement}/scan`;

export const scanRoom: Scenario = async ({ app, t, captureState }) => {
  await app.loadDemoData();
  await app.setSimulation({ isCameraAllowed: false });
  await app.openRoute(SCAN_ROUTE);
  await captureState("scan-permission-denied");
  await app.pressControl(t("common.close"));

  await app.setSimulation({ isCameraAllowed: true });
  await app.openRoute(SCAN_ROUTE);
  await app.pressControl(t("scan.panel.toggle", { attachmentCount: 0 }));
  await captureState("scan-panel-empty");
  await app.pressControl(t("photos.sources.camera"));
  await app.pressControl(t("photos.addCaption"));
  await app.enterText(t("photos.caption"), "Sofa corner");
  await app.pressControl(t("common.save"));
  await app.pressControl(t("notes.add"));
  await app.enterText(t("notes.text"), "Socket by the door is loose");
  await captureState("scan-note-editor");
  await app.pressControl(t("common.save"));
  await captureState("scan-panel");
  await app.pressControl(t("common.cancel"));
  await captureState("scan-cancel");
  await app.answerDialog(t("scan.cancel.resume"));

  await app.setSimulation({ isStorageFull: true });
  await app.pressControl(t("scan.finish"));
  await captureState("scan-storage-full");
  await app.setSimulation({ isStorageFull: false });
  await app.pressControl(t("scan.saveCaptured"));
  await captureState("scan-name-step");

  await app.pressControl(t("scan.naming.scanNext"));
  await app.setSimulation({ isScanIncomplete: true });
  await app.pressControl(t("scan.finish"));
  await captureState("scan-incomplete");
  await app.pressControl(t("capture.keepEstimate"));
  await captureState("scan-name-step-estimate");
  await app.pressControl(t("common.done"));
  await app.openRoute(`/floors/${DEMO_IDS.lakeHouseBasement}`);
  await captureState("scan-result");

  await app.setSimulation({ hasLidar: false });
  await app.openRoute(SCAN_ROUTE);
  await captureState("scan-without-lidar");
};
