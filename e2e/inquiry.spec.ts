import { randomInt, randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";
import moment from "moment";
import type { AppDriver } from "@/e2e/support/app-driver";
import { addBuilding } from "@/e2e/support/buildings";
import { expect, test } from "@/e2e/support/fixtures";
import { takeInquiryPhoto } from "@/e2e/support/inquiries";
import { enterAppointment, openReplyPage, waitForMail } from "@/e2e/support/mailbox";
import { readPdfText } from "@/e2e/support/pdf-text";
import { APP_URL } from "@/e2e/support/urls";

const APPOINTMENT_DAY = moment().locale("en").add(7, "days");

/** From a fresh installation, writes an inquiry with two photos up to its review. Returns its unique description. */
async function writeInquiry(app: AppDriver, t) {
  const description = `The pipe behind water meter ${randomInt(1e8, 1e9)} has burst.`;
  await addBuilding({ app, t }, "Lake House", "Seestraße 12, 80331 München");
  await app.pressControl("Back");
  await app.pressControl("Trades", "tab");
  await app.pressControl("Plumbing", "radio");
  await app.pressControl("New inquiry");
  await app.pressControl("Next");
  await app.enterText("Description", description);
  await app.pressControl(/^Urgent/, "radio");
  await app.pressControl("Next");
  await takeInquiryPhoto({ app, t }, 1);
  await takeInquiryPhoto({ app, t }, 2);
  await app.pressControl("Next");
  await app.enterText("Contact name", "Marlene Vogt");
  await app.enterText("Phone", "+49 (0)89 / 99998-200");
  await app.pressControl("Next");
  return description;
}

async function selectCompanyAndSend(app: AppDriver, companyName: string) {
  await app.pressControl(/^Company: /);
  await app.pressControl(companyName, "menuitem");
  await app.pressControl("Next");
  await app.pressControl("Send");
}

test("an inquiry sent offline arrives with its photos, and the appointment comes back", async ({
  app,
  context,
  t,
}) => {
  await app.setSimulation({ network: "offline" });
  const description = await writeInquiry(app, t);
  await app.pressControl("Send");
  await expect(app.getText("Not sent yet")).toBeVisible();

  await app.setSimulation({ network: "online" });
  await expect(app.getText("Sent")).toBeVisible();

  const companyPage = await context.newPage();
  await openReplyPage(companyPage, description);
  await expect(companyPage.getByAltText(/^Photo \d$/)).toHaveCount(2);
  await companyPage.getByRole("button", { name: "Accept" }).click();
  await enterAppointment(companyPage, APPOINTMENT_DAY.format("YYYY-MM-DD"), "08:30");
  await companyPage.getByLabel("Message to the customer").fill("Please close the main valve.");
  await companyPage.getByRole("button", { name: "Schedule" }).click();
  await expect(companyPage.getByRole("time")).toContainText("08:30");

  await app.getText(description).click();
  await expect(app.getText(`${APPOINTMENT_DAY.format("ddd D MMM")}, 08:30`)).toBeVisible();
  await expect(app.getText("Isarquell Sanitär")).toBeVisible();
  await expect(app.getText("Please close the main valve.")).toBeVisible();

  await app.pressControl("Back");
  await app.pressControl("Back");
  await expect(app.getText("1 scheduled")).toBeVisible();
});

test("a restart before the response arrives creates no second inquiry", async ({
  app,
  page,
  request,
  t,
}) => {
  const waitForSubmission = async () =>
    (
      await page.waitForResponse(
        (response) =>
          response.request().method() === "POST" && response.url().endsWith("/inquiries"),
        { timeout: 0 },
      )
    ).json();
  const description = await writeInquiry(app, t);
  await app.setSimulation({ network: "slow" });
  const [firstResponse] = await Promise.all([waitForSubmission(), app.pressControl("Send")]);

  await app.setSimulation({ network: "offline" });
  await app.reload();
  await expect(app.getText("Waiting for confirmation")).toBeVisible();
  const [secondResponse] = await Promise.all([
    waitForSubmission(),
    app.setSimulation({ network: "online" }),
  ]);

  expect(secondResponse.remoteId).toBe(firstResponse.remoteId);
  await expect(app.getText("Sent")).toBeVisible();
  await waitForMail(request, description);
});

test("an inquiry to a company that has left the directory can be corrected", async ({
  app,
  page,
  t,
}) => {
  const formerCompany = {
    id: randomUUID(),
    name: "Rohrfix",
    trades: ["plumbing"],
    serviceArea: "Munich",
    phone: null,
  };
  await page.route("**/companies?category=plumbing", (route) =>
    route.fulfill({ json: [formerCompany] }),
  );
  await writeInquiry(app, t);
  await app.pressControl("Back");
  await selectCompanyAndSend(app, "Rohrfix");

  await app.getText("Not sent: needs a correction").click();
  await expect(app.getText(/no longer takes such inquiries/)).toBeVisible();
  await selectCompanyAndSend(app, "Any suitable company");

  await expect(app.getText("Sent")).toBeVisible();
});

test("an inquiry for one's own tradesperson is a PDF", async ({ app, t }) => {
  const description = await writeInquiry(app, t);

  const { content } = await app.receiveSharedFile(() =>
    app.pressControl(/^Send to my own tradesperson/),
  );

  await writeFile(test.info().outputPath("inquiry.pdf"), content);
  const text = await readPdfText(content);
  expect(text).toContain(description);
  expect(text).toContain("Seestraße 12, 80331 München");
});

test("the other tabs make no request until crash reports are turned on", async ({ app, page }) => {
  const requestedPaths = [];
  page.on("request", (request) => {
    const { protocol, origin, pathname } = new URL(request.url());
    if (protocol.startsWith("http") && origin !== APP_URL) requestedPaths.push(pathname);
  });
  const rejectPromise = () =>
    page.evaluate(() =>
      window.dispatchEvent(Object.assign(new Event("unhandledrejection"), { reason: "Forced" })),
    );
  await app.loadDemoData();
  for (const tabName of ["Timeline", "Buildings", "Settings"])
    await app.pressControl(tabName, "tab");
  await rejectPromise();

  await app.pressControl("Crash reports", "switch");
  await expect(app.getText(/^On\. Technical details/)).toBeVisible();
  const [response] = await Promise.all([page.waitForResponse("**/crash"), rejectPromise()]);

  expect(response.status()).toBe(204);
  expect(requestedPaths).toEqual(["/crash"]);
});
