import { randomInt, randomUUID } from "node:crypto";
import { AxeBuilder } from "@axe-core/playwright";
import { expect, test, type APIRequestContext, type Page } from "@playwright/test";
import moment from "moment";
import { renderPicture } from "@/dev/pictures";
import {
  enterAppointment,
  MAILBOX_URL,
  openMail,
  openReplyPage,
  waitForMail,
} from "@/e2e/support/mailbox";
import { SERVER_URL } from "@/e2e/support/urls";
import type { components } from "@/services/trades/api-schema.generated";

type InquiryRequest = components["schemas"]["InquiryRequest"];

const PICTURE_NAMES = ["dampPatch", "boiler"] as const;
const APPOINTMENT_DATE = moment().add(7, "days").format("YYYY-MM-DD");
/** The sample plumber for this postal code reads German. */
const BERLIN_POSTAL_CODE = "10115";

/** Submits an inquiry with two photos as a new device. */
async function submitInquiry(request: APIRequestContext, overrides: Partial<InquiryRequest> = {}) {
  const options = { headers: { "X-Device-Id": randomUUID() }, failOnStatusCode: true };
  const data: InquiryRequest = {
    id: randomUUID(),
    tradeCategory: "plumbing",
    description: `The pipe behind water meter ${randomInt(1e8, 1e9)} drips, and the wall is damp.`,
    urgency: "urgent",
    preferredDates: [APPOINTMENT_DATE],
    contactName: "Marlene Vogt",
    contactPhone: "+49 (0)89 / 99998-200",
    siteAddress: "Seestraße 12",
    postalCode: "80331",
    floorLabel: "Basement",
    photoCount: PICTURE_NAMES.length,
    ...overrides,
  };
  const response = await request.post(`${SERVER_URL}/inquiries`, { ...options, data });
  const inquiryUrl = `${SERVER_URL}/inquiries/${(await response.json()).remoteId}`;
  for (const name of PICTURE_NAMES) {
    const file = { name, mimeType: "image/jpeg", buffer: Buffer.from(renderPicture(name, 400)) };
    await request.post(`${inquiryUrl}/photos`, { ...options, multipart: { photoKey: name, file } });
  }
  return {
    description: data.description,
    readStatus: async () => (await request.get(inquiryUrl, options)).json(),
  };
}

/** Saves a screenshot of the page and checks its accessibility. */
async function captureState(page: Page, name: string) {
  await page.screenshot({ path: test.info().outputPath(`${name}.png`), fullPage: true });
  const { violations } = await new AxeBuilder({ page }).withTags(["wcag2a", "wcag2aa"]).analyze();
  expect(violations).toEqual([]);
}

test("the mail describes the job", async ({ page, request }) => {
  const { description } = await submitInquiry(request);

  await openMail(page, description);

  await expect(page.getByText(description)).toBeVisible();
  await captureState(page, "mail");
});

test("the dev mailbox links to the reply page", async ({ page, request }) => {
  const { description } = await submitInquiry(request);
  const mail = await waitForMail(request, description);

  await page.goto(MAILBOX_URL);
  await page.getByRole("region", { name: mail.subject }).getByText("Open reply page").click();

  await expect(page).toHaveURL(`${SERVER_URL}${mail.replyPath}`);
});

test("the reply page shows the photos", async ({ page, request }) => {
  const { description } = await submitInquiry(request);

  await openReplyPage(page, description);

  await expect(page.getByAltText("Photo 1")).toHaveJSProperty("naturalWidth", 400);
  await expect(page.getByAltText("Photo 2")).toHaveJSProperty("naturalWidth", 400);
  await captureState(page, "new");
});

test("a company accepts, schedules, reschedules and finishes a job", async ({ page, request }) => {
  const { description, readStatus } = await submitInquiry(request);
  await openReplyPage(page, description);

  await page.getByRole("button", { name: "Accept" }).click();
  await enterAppointment(page, APPOINTMENT_DATE, "08:30");
  await page.getByLabel("Message to the customer").fill("Please close the main valve.");
  await captureState(page, "accepted");
  await page.getByRole("button", { name: "Schedule" }).click();
  await expect(page.getByRole("time")).toContainText("08:30");
  await captureState(page, "scheduled");

  await page.getByText("Change appointment").click();
  await enterAppointment(page, APPOINTMENT_DATE, "14:00");
  await page.getByRole("button", { name: "Save appointment" }).click();
  await expect(page.getByRole("time")).toContainText("14:00");
  await page.getByText("Mark as done").click();
  await captureState(page, "confirm-done");
  await page.getByRole("button", { name: "Yes, the job is done" }).click();

  await expect(page.getByRole("status")).toHaveText("Done");
  await captureState(page, "done");
  expect(await readStatus()).toMatchObject({
    status: "done",
    appointment: `${APPOINTMENT_DATE}T14:00`,
    companyMessage: "Please close the main valve.",
  });
});

test("an outdated page cannot decline an accepted job", async ({ page, context, request }) => {
  const { description } = await submitInquiry(request);
  await openReplyPage(page, description);
  await context.request.post(page.url(), { form: { status: "accepted" } });

  await page.getByText("Decline", { exact: true }).click();
  await page.getByLabel("Reason for the customer").fill("Fully booked");
  await page.getByRole("button", { name: "Decline inquiry" }).click();

  await expect(page.getByRole("alert")).toContainText("has changed in the meantime");
  await expect(page.getByRole("status")).toHaveText("Accepted");
});

test.describe("in German and dark mode on a small phone", () => {
  test.use({ colorScheme: "dark", locale: "de-DE", viewport: { width: 320, height: 568 } });

  test("a company declines once it gives a reason", async ({ page, request }) => {
    const inquiry = await submitInquiry(request, { postalCode: BERLIN_POSTAL_CODE });
    await openReplyPage(page, inquiry.description);

    await page.getByText("Ablehnen", { exact: true }).click();
    await page.getByLabel("Begründung").fill(" ");
    await page.getByRole("button", { name: "Anfrage ablehnen" }).click();
    await expect(page.getByRole("alert")).toHaveText("Geben Sie eine kurze Begründung ein.");
    await captureState(page, "decline-error");
    await page.getByLabel("Begründung").fill("Bis Mai ausgebucht");
    await page.getByRole("button", { name: "Anfrage ablehnen" }).click();

    await expect(page.getByRole("status")).toHaveText("Abgelehnt");
    await captureState(page, "declined");
    expect(await inquiry.readStatus()).toMatchObject({ companyMessage: "Bis Mai ausgebucht" });
  });

  test("long values do not widen the page", async ({ page, request }) => {
    const { description } = await submitInquiry(request, {
      postalCode: BERLIN_POSTAL_CODE,
      contactName: "W".repeat(80),
      siteAddress: "W".repeat(300),
    });
    await openReplyPage(page, description);

    await page.getByRole("button", { name: "Annehmen" }).click();

    await expect(page.getByRole("status")).toHaveText("Angenommen");
    await expect(page.locator("html")).toHaveJSProperty("scrollWidth", 320);
    await captureState(page, "long-values");
  });

  test("a failed request explains itself", async ({ page, request }) => {
    const { description } = await submitInquiry(request, { postalCode: BERLIN_POSTAL_CODE });
    await openReplyPage(page, description);
    await page.route(page.url(), (route) => route.continue({ postData: "status=unknown" }));

    await page.getByRole("button", { name: "Annehmen" }).click();

    await expect(page.getByRole("heading", { level: 1 })).toHaveText("Das hat nicht geklappt");
    await captureState(page, "request-failed");
  });

  test("an unknown link explains itself", async ({ page }) => {
    await page.goto(`${SERVER_URL}/reply/unknown`);

    await expect(page.getByRole("heading")).toHaveText("Dieser Link ist ungültig");
    await captureState(page, "invalid-link");
  });
});
