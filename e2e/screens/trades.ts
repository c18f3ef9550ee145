import type { Page } from "@playwright/test";
import { DEMO_INQUIRY_IDS } from "@/dev/demo/inquiry-statuses";
import { addBuilding } from "@/e2e/support/buildings";
import { takeInquiryPhoto } from "@/e2e/support/inquiries";
import type { Scenario } from "@/e2e/support/scenarios";
import type { ErrorResponse } from "@/services/trades/api-types";

/**
 * Answers every request with error until the returned function is called. It replaces the client's
 * methods, because Chromium logs a console error for each 4xx response from the network.
 */
async function rejectRequests(page: Page, status: number, error: ErrorResponse) {
  const restoreHandle = await page.evaluateHandle(
    (response) => {
      const { httpClient } = window.raumfolioDev.device;
      const originalMethods = { ...httpClient };
      httpClient.sendRequest = async () => response;
      httpClient.uploadPhoto = async () => response;
      return () => Object.assign(httpClient, originalMethods);
    },
    { status, text: JSON.stringify(error) },
  );
  return () => restoreHandle.evaluate((restore) => void restore());
}

export const browseDirectory: Scenario = async ({ app, page, t, captureState }) => {
  await app.setSimulation({ network: "slow" });
  await app.openRoute("/trades");
  await captureState("trades-loading");
  await app.setSimulation({ network: "offline" });
  await app.pressControl(t("trades.categories.plumbing"), "radio");
  await captureState("trades-unreachable");
  await page.route("**/companies?category=plumbing", (route) => route.fulfill({ json: [] }));
  await app.setSimulation({ network: "online" });
  await app.getText(t("trades.empty.title")).waitFor();
  await captureState("trades-empty-category");
  await app.getText(t("inquiries.title")).click();
  await captureState("inquiries-empty");
  await app.pressControl(t("inquiries.add"));
  await captureState("inquiries-no-buildings");

  await addBuilding(
    { app, t },
    "Mehrfamilienhaus der Eigentümergemeinschaft am Schlosspark",
    "Bürgermeister-Wohlfarth-Straße 148a, Rückgebäude, 86343 Königsbrunn",
  );
  await app.openRoute("/inquiries/new?tradeCategory=glazing");
  await app.pressControl(t("common.next"));
  await app.enterText(
    t("inquiries.fields.description"),
    "Die Wärmeschutzverglasung im Treppenhaus hat einen Sprung. ".repeat(4),
  );
  await app.pressControl(t("common.next"));
  await app.getText(t("inquiries.steps.details")).waitFor();
  await app.pressControl(t("common.next"));
  await app.enterText(t("inquiries.fields.contactPhone"), "089 99");
  await app.pressControl(t("common.next"));
  await captureState("inquiries-form-contact-errors");
  await app.enterText(
    t("inquiries.fields.contactName"),
    "Hausverwaltung Leutheusser-Schnarrenberger und Partner",
  );
  await app.enterText(t("inquiries.fields.contactPhone"), "089 99998 200");
  await app.pressControl(t("common.next"));
  await app.getText(t("inquiries.review.privacy")).scrollIntoViewIfNeeded();
  await captureState("inquiries-form-review-long");
  await app.pressControl(t("inquiries.form.send"));
  await app.getText(t("inquiries.statuses.declined")).click();
  await captureState("inquiries-detail-no-company");
};

export const writeInquiry: Scenario = async ({ app, page, t, captureState }) => {
  await app.loadDemoData();
  await app.openRoute("/trades");
  await app.getText("Voltwerk").waitFor();
  await captureState("trades-directory");
  await app.getText("Nordlicht Elektro").click();
  await app.openField(t("inquiries.fields.building"));
  await app.pressControl("Lake House", "menuitem");
  await captureState("inquiries-form-site");
  await app.pressControl(t("common.next"));
  await app.enterText(t("inquiries.fields.description"), "Fuse trips");
  await app.pressControl(t("common.next"));
  await captureState("inquiries-form-job-error");
  await app.enterText(
    t("inquiries.fields.description"),
    "The socket by the living room door is loose and sparks.",
  );
  await app.pressControl(t("common.next"));
  await takeInquiryPhoto({ app, t }, 1);
  await app.pressControl(t("inputs.photos.choose"));
  await app.pressControl("Fitted kitchen", "checkbox");
  await app.pressControl(t("common.done"));
  await app.openField(t("inquiries.form.preferredDate", { number: 1 }));
  await app.openField(t("inquiries.form.preferredDate", { number: 1 }));
  await captureState("inquiries-form-details");
  await app.pressControl(t("common.next"));
  await captureState("inquiries-form-contact");
  await app.pressControl(t("common.next"));
  await captureState("inquiries-form-review");

  await app.setSimulation({ network: "offline" });
  await app.pressControl(t("inquiries.form.send"));
  await captureState("inquiries-list-offline");
  await app.pressControl(t("common.back"));
  await captureState("trades-offline");
  await app.getText(t("inquiries.title")).click();
  await app.getText(t("inquiries.delivery.waiting.title")).click();
  await captureState("inquiries-detail-queued");
  await app.setSimulation({ network: "captivePortal" });
  await app.getText(t("inquiries.delivery.unconfirmed.title")).waitFor();
  await app.pressControl(t("inquiries.cancel.action"));
  await captureState("inquiries-cancel-unconfirmed");
  await app.answerDialog(t("inquiries.cancel.action"));

  await app.setSimulation({ network: "online" });
  for (const status of ["declined", "done", "scheduled"] as const) {
    await app.openRoute(`/inquiries/${DEMO_INQUIRY_IDS[status]}`);
    await captureState(`inquiries-detail-${status}`);
  }
  await app.pressControl(t("inquiries.photoLabel", { number: 1 }));
  await captureState("inquiries-photo");
};

export const askAnotherCompany: Scenario = async ({ app, page, t, captureState }) => {
  await app.loadDemoData();
  await app.openRoute(`/inquiries/${DEMO_INQUIRY_IDS.declined}`);
  await app.pressControl(t("inquiries.deleteClosed.action"));
  await captureState("inquiries-delete-closed");
  await app.answerDialog(t("common.cancel"));
  await app.pressControl(t("inquiries.detail.askAnother"));
  await app.pressControl(t("common.next"));
  await app.openField(t("inquiries.fields.company"));
  await captureState("inquiries-form-another-company");
  await app.pressControl("Farbraum Lindner", "menuitem");

  for (const step of ["details", "job"] as const) {
    await app.pressControl(t("common.back"));
    await app.getText(t(`inquiries.steps.${step}`)).waitFor();
  }
  await app.getText(t("inquiries.urgencies.urgent.title")).click();
  await app.getText(t("inquiries.form.emergencyHint")).scrollIntoViewIfNeeded();
  await captureState("inquiries-form-urgent");
  for (const step of ["details", "contact", "review"] as const) {
    await app.pressControl(t("common.next"));
    await app.getText(t(`inquiries.steps.${step}`)).waitFor();
  }

  const restoreHttpClient = await rejectRequests(page, 422, {
    code: "validation_failed",
    message: "The request is invalid.",
    fieldErrors: [],
  });
  await app.pressControl(t("inquiries.form.send"));
  const rejectionNotice = app.getText(t("inquiries.delivery.rejected"));
  await rejectionNotice.waitFor();
  await captureState("inquiries-list-rejected");
  await rejectionNotice.click();
  await captureState("inquiries-form-rejected");
  await restoreHttpClient();

  await page.route("**/inquiries/*/photos", (route) =>
    route.fulfill({ body: "Sign in to the Wi-Fi" }),
  );
  await app.pressControl(t("inquiries.form.send"));
  const pendingPhotoNotice = app.getText(t("inquiries.delivery.pendingPhotos", { count: 1 }));
  await pendingPhotoNotice.waitFor();
  await captureState("inquiries-list-pending-photo");
  await pendingPhotoNotice.click();
  await captureState("inquiries-detail-pending-photo");

  await rejectRequests(page, 404, {
    code: "not_found",
    message: "The inquiry does not exist.",
    fieldErrors: [],
  });
  await app.setSimulation({ network: "offline" });
  await app.setSimulation({ network: "online" });
  await app.getText(t("inquiries.detail.missingOnServer")).waitFor();
  await app.getText(t("inquiries.delivery.failedPhotos", { count: 1 })).waitFor();
  await captureState("inquiries-detail-missing-failed-photo");
};
