import { getDemoDocumentId } from "@/dev/demo/documents";
import { DEMO_IDS } from "@/dev/demo/ids";
import { DEMO_EVENT_IDS } from "@/dev/demo/timeline";
import { addBuilding } from "@/e2e/support/buildings";
import { INVOICE_PDF } from "@/e2e/support/documents";
import { swipeLeft } from "@/e2e/support/pointer";
import type { Scenario } from "@/e2e/support/scenarios";

const LONG_TITLE =
  "Schlussrechnung Wärmedämmverbundsystem Nordfassade einschließlich Gerüst und Entsorgung";

export const addFirstRecords: Scenario = async ({ app, page, t, captureState }) => {
  await app.openRoute("/timeline");
  await captureState("timeline-no-buildings");
  await addBuilding({ app, t }, "Lake House");
  await app.pressControl(new RegExp(`^${t("documents.title")}`));
  await captureState("documents-empty");
  await app.pressControl(t("documents.add"));
  await captureState("documents-sources");
  await app.pressControl(new RegExp(`^${t("documents.sources.camera")}`));
  await captureState("documents-camera-pages");
  await app.answerDialog(t("documents.camera.discard"));
  await app.pressControl(t("documents.add"));
  await app.selectFiles(() => app.pressControl(new RegExp(`^${t("documents.sources.files")}`)), {
    [`${LONG_TITLE}.pdf`]: INVOICE_PDF,
    "Scan 3.pdf": "",
    "Angebot.pdf": "PK\x03\x04",
  });
  await captureState("documents-rejected-files");
  await app.answerDialog(t("common.close"));
  await app.enterText(t("documents.form.amount"), "1.2.3");
  await app.pressControl(t("common.save"));
  await captureState("documents-form-error");
  await app.enterText(t("documents.form.amount"), "148250,75");
  await app.openField(t("documents.form.category"));
  await captureState("documents-form-category");
  await app.pressControl(t("documents.categories.invoice"), "menuitem");
  await app.pressControl(t("common.save"));
  await captureState("documents-long-title");

  await app.openRoute("/timeline");
  await captureState("timeline-empty");
  await app.pressControl(t("timeline.add"));
  await app.pressControl(t("common.save"));
  await captureState("timeline-form-error");
  await app.enterText(t("timeline.form.title"), LONG_TITLE);
  await app.enterText(t("timeline.form.cost"), "148250,75");
  await app.openField(t("inputs.currency"));
  await captureState("timeline-form-currency");
  await app.pressControl(/^CHF/, "radio");
  await app.pressControl(t("common.save"));
  await captureState("timeline-long-title");
};

export const browseRecords: Scenario = async ({ app, page, t, captureState }) => {
  await app.loadDemoData();
  await app.openRoute("/timeline");
  await captureState("timeline-list");
  await app.pressControl(t("timeline.filters.show"));
  await app.pressControl(t("timeline.categories.other"), "radio");
  await captureState("timeline-no-matches");
  await app.openRoute(`/buildings/${DEMO_IDS.lakeHouse}/timeline`);
  await captureState("timeline-building");
  await app.openRoute(`/events/${DEMO_EVENT_IDS.boiler}`);
  await captureState("timeline-detail");
  await app.pressControl(t("common.edit"));
  await captureState("timeline-form");
  await app.pressControl(t("inputs.photos.choose"));
  await captureState("timeline-photo-picker");
  await app.pressControl(t("common.done"));
  await app.pressControl(t("documents.picker.choose"));
  await captureState("timeline-document-picker");
  await app.pressControl(t("common.done"));
  await captureState("timeline-form-links");
  await app.pressControl(t("common.save"));

  await app.openRoute(`/buildings/${DEMO_IDS.lakeHouse}/documents`);
  await captureState("documents-list");
  await swipeLeft(page, app.getControl(/^Boiler service /));
  await captureState("documents-swipe");
  await app.pressControl(t("documents.searchLabel"));
  await app.getControl(t("documents.searchLabel"), "searchbox").fill("201");
  await captureState("documents-search");
  await app.openRoute(`/documents/${getDemoDocumentId("boiler")}`);
  await captureState("documents-detail-pdf");
  await app.openRoute(`/documents/${getDemoDocumentId("oakFloor")}`);
  await captureState("documents-detail-image");
  await app.pressControl(new RegExp(`^${t("documents.detail.openImage")}`));
  await captureState("documents-image");
  await app.pressControl(t("common.close"));

  await app.openRoute("/search");
  await captureState("search-start");
  await app.getControl(t("search.title"), "searchbox").fill("boiler");
  await captureState("search-results");
  await app.getControl(t("search.title"), "searchbox").fill(t("documents.categories.invoice"));
  await captureState("search-more-results");
  await app.getControl(t("search.title"), "searchbox").fill("sauna");
  await captureState("search-no-matches");
};
