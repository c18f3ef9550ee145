import type { Scenario } from "@/e2e/support/scenarios";

export const changeSettings: Scenario = async ({ app, t, captureState }) => {
  await app.pressControl(t("common.tabs.settings"), "tab");
  await captureState("settings");
  await app.pressControl(new RegExp(t("settings.currency"), "i"));
  await captureState("settings-currency");
  await app.pressControl(/^CHF/, "radio");
  await app.pressControl(new RegExp(t("settings.appearance.title")));
  await captureState("settings-appearance");
  await app.pressControl(t("settings.appearance.system"), "radio");
  await app.getText(t("settings.deleteAll.action")).scrollIntoViewIfNeeded();
  await captureState("settings-data");
  await app.openRoute("/buildings/deleted");
  await captureState("missing-record");
};
