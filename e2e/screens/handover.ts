import { DEMO_HANDOVER_IDS } from "@/dev/demo/handovers";
import { DEMO_IDS } from "@/dev/demo/ids";
import { confirmFinishing, declineAsTenant, drawSignature } from "@/e2e/support/handover";
import { suspendPrinting } from "@/e2e/support/printing";
import type { Scenario } from "@/e2e/support/scenarios";

export const createMoveIn: Scenario = async ({ app, t, captureState }) => {
  await app.loadDemoData();
  await app.openRoute(`/buildings/${DEMO_IDS.lakeHouse}/handovers`);
  await captureState("handover-list-empty");
  await app.pressControl(t("handover.add"));
  await app.pressControl(t("handover.start"));
  await app.enterText(t("handover.parties.landlord"), "Anna Berger");
  await app.enterText(
    t("handover.parties.tenant"),
    "Maximiliane Freifrau von Hohenzollern-Sigmaringen",
  );
  await captureState("handover-details");

  await app.pressControl(t("common.next"));
  await captureState("handover-rooms-empty");
  await app.pressControl(t("handover.rooms.pick"));
  await app.getControl(t("handover.rooms.pickAll")).first().click();
  await captureState("handover-room-picker");
  await app.pressControl(t("common.done"));
  await app.getControl(t("handover.defects.add")).first().click();
  await app.enterText(t("handover.defects.numbered", { number: 1 }), "Damp corner behind the door");
  await captureState("handover-rooms");

  await app.pressControl(t("common.next"));
  await captureState("handover-meters-empty");
  await app.pressControl(`${t("handover.meters.add")}: ${t("handover.meterKinds.electricity")}`);
  await app.enterText(t("handover.meters.reading"), "18.204");
  await app.pressControl(new RegExp(t("handover.meters.integerHint")), "radio");
  await captureState("handover-reading-question");

  await app.pressControl(t("common.next"));
  await app.pressControl(`${t("handover.keys.add")}: ${t("handover.keys.suggestions.flatDoor")}`);
  await captureState("handover-keys");
  await app.pressControl(t("common.next"));
  await captureState("handover-agreements");

  await app.pressControl(t("common.back"));
  await app.pressControl(`${t("handover.keys.add")}: ${t("handover.keys.suggestions.other")}`);
  await app.pressControl(t("common.next"));
  await captureState("handover-errors");
  await app.pressControl(t("common.close"));
  await app.pressControl(/Maximiliane/);
  await captureState("handover-review-incomplete");
};

export const editMoveOut: Scenario = async ({ app, t, captureState }) => {
  await app.loadDemoData();
  await app.openRoute(`/buildings/${DEMO_IDS.cityFlat}/handovers`);
  await captureState("handover-list");
  await app.pressControl(t("handover.add"));
  await app.pressControl(new RegExp(`^${t("handover.kinds.moveOut")}`), "radio");
  await captureState("handover-new");

  await app.openRoute(`/handovers/${DEMO_HANDOVER_IDS.moveOut}/edit`);
  for (const step of ["rooms", "meters", "keys"]) {
    await app.pressControl(t("common.next"));
    await captureState(`handover-move-out-${step}`);
  }

  await app.openRoute(`/handovers/${DEMO_HANDOVER_IDS.moveIn}`);
  await captureState("handover-signed");
  await app.pressControl(t("handover.photos.numbered", { number: 1 }));
  await captureState("handover-photo");
};

export const signMoveOut: Scenario = async (context) => {
  const { app, page, t, captureState } = context;
  await app.loadDemoData();
  await app.openRoute(`/handovers/${DEMO_HANDOVER_IDS.moveOut}`);
  await captureState("handover-review");
  await app.getText("Front door").scrollIntoViewIfNeeded();
  await captureState("handover-review-comparison");

  await app.pressControl(t("handover.signing.signAs.landlord"));
  await drawSignature(context);
  await captureState("handover-signature");
  await app.pressControl(t("handover.signing.confirm"));
  await declineAsTenant(context);
  await app.getText(t("handover.disclaimer")).scrollIntoViewIfNeeded();
  const resumePrinting = await suspendPrinting(page, () => confirmFinishing(context));
  await captureState("handover-finishing");
  await resumePrinting();
  await app.getControl(t("handover.sharePdf")).waitFor();
  await captureState("handover-declined");

  await app.getControl(t("handover.defects.logDamage")).scrollIntoViewIfNeeded();
  await captureState("handover-defect-actions");
};
