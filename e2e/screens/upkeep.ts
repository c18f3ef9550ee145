import { expect } from "@playwright/test";
import { DEMO_GUTTERS_TASK_ID } from "@/dev/demo/upkeep";
import type { Scenario } from "@/e2e/support/scenarios";

const LONG_TITLE =
  "Rückstauklappe und Abwasserhebeanlage im Keller durch einen Fachbetrieb prüfen lassen";

export const addFirstTask: Scenario = async ({ app, page, t, captureState }) => {
  await app.setSimulation({ areNotificationsAllowed: false });
  await app.openRoute("/buildings/new");
  await app.enterText(t("buildings.form.name"), "Lake House");
  await app.pressControl(t("buildings.form.save"));
  await app.pressControl(new RegExp(`^${t("upkeep.title")}`));
  await captureState("upkeep-empty");
  await app.pressControl(t("upkeep.add"));
  await app.pressControl(t("common.save"));
  await captureState("upkeep-form-error");
  await app.pressControl(t("upkeep.suggestions.heatingService"), "radio");
  await app.openField(t("upkeep.form.repeat"));
  await expect(page.getByRole("menu")).toBeInViewport({ ratio: 0.9 });
  await captureState("upkeep-form-repeat");
  await app.pressControl(t("upkeep.repeat.months", { count: 3 }), "menuitem");
  await app.enterText(t("timeline.form.title"), LONG_TITLE);
  await app.pressControl(t("common.save"));
  await app.getControl(t("upkeep.permission.blocked")).waitFor();
  await captureState("upkeep-permission-denied");
  await app.pressControl(t("upkeep.completion.actionFor", { title: LONG_TITLE }));
  await captureState("upkeep-completion-long-title");
  await app.pressControl(t("upkeep.completion.save"));
  await app.getControl(t("upkeep.statuses.later"), "heading").waitFor();
  await app.openRoute("/timeline");
  await captureState("upkeep-nothing-due");
};

export const browseTasks: Scenario = async ({ app, t, captureState }) => {
  await app.loadDemoData();
  await app.openRoute("/timeline");
  await captureState("upkeep-timeline");
  await app.pressControl(t("upkeep.completion.actionFor", { title: "Building insurance" }));
  await captureState("upkeep-expiry-dialog");
  await app.answerDialog(t("common.cancel"));
  await app.pressControl(t("upkeep.showAll"));
  await app.pressControl(t("upkeep.permission.requestable"));
  await captureState("upkeep-list");
  await app.openRoute(`/tasks/${DEMO_GUTTERS_TASK_ID}`);
  await captureState("upkeep-detail");
  await app.pressControl(t("common.edit"));
  await captureState("upkeep-edit");
  await app.pressControl(t("common.close"));
  await app.pressControl(t("upkeep.completion.action"));
  await captureState("upkeep-completion");
};
