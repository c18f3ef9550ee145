import { DEMO_HANDOVER_IDS } from "@/dev/demo/handovers";
import { DEMO_IDS } from "@/dev/demo/ids";
import { expect, test } from "@/e2e/support/fixtures";
import {
  confirmFinishing,
  declineAsTenant,
  getItemCard,
  signAsParty,
} from "@/e2e/support/handover";
import { readPdfText } from "@/e2e/support/pdf-text";

const DRAFT_ROUTE = `/handovers/${DEMO_HANDOVER_IDS.moveOut}`;

test.beforeEach(({ app }) => app.loadDemoData());

test("a move-out's PDF shows the consumption and the missing key since its move-in", async ({
  app,
  page,
  t,
}) => {
  const context = { app, page, t };

  await test.step("move-in", async () => {
    await app.openRoute(`/buildings/${DEMO_IDS.cityFlat}`);
    await app.pressControl(/^Handovers/);
    await app.pressControl("New handover");
    await app.pressControl("Start");
    await app.enterText("Landlord", "Anna Berger");
    await app.enterText("Tenant", "Mia Öztürk");
    await app.enterText("Apartment", "Flat 7");
    await app.advanceToStep("Rooms");
    await app.pressControl("Pick from the plan");
    await app.pressControl("Kitchen", "checkbox");
    await app.pressControl("Done");
    await app.pressControl("No defects", "checkbox");
    await app.pressControl("Add a room by name");
    await app.enterText("Room name", "Attic");
    await app.advanceToStep("Meters");
    await app.pressControl("Add meter: Electricity");
    await app.enterText("Meter number", "1ESY 9001");
    await app.enterText("Reading", "18.204");

    await app.reload();

    await expect(app.getControl("Reading", "textbox")).toHaveValue("18.204");
    await app.pressControl(/^18,204\.0 kWh/, "radio");
    await app.advanceToStep("Keys");
    await app.pressControl("Add keys: Letter box");
    await app.pressControl("One more: Letter box");
    await app.advanceToStep("Agreements");
    await app.enterText("What you agreed", "The landlord fits a blind.");
    await app.pressControl("Review");
    await signAsParty(context, "landlord");
    await signAsParty(context, "tenant");
    await confirmFinishing(context);
  });

  await test.step("move-out", async () => {
    await app.pressControl("Start move-out");
    await app.advanceToStep("Rooms");
    await getItemCard(page, "Kitchen").getByRole("button", { name: "Add defect" }).click();
    await app.enterText("Defect 1", "Scratched sink");
    await app.pressControl(t("photos.add"));
    await app.answerDialog(t("photos.sources.camera"));
    await app.getControl("Photo 1").waitFor();
    await app.advanceToStep("Meters");
    await app.enterText("Reading", "24911,5");
    await app.advanceToStep("Keys");
    await app.pressControl("One more: Letter box");
    await app.pressControl("Skip to the review");
    await signAsParty(context, "landlord");
    await declineAsTenant(context);
    await confirmFinishing(context);
  });

  const { fileName, content } = await app.receiveSharedFile(() => app.pressControl("Share PDF"));

  const text = await readPdfText(content);
  expect(fileName).toBe("Move-out protocol, Mia Öztürk.pdf");
  expect(text).toContain("1ESY 9001 18,204.0 kWh 24,911.5 kWh 6,707.5 kWh");
  expect(text).toContain("MISSING Letter box 2 1 1");
  expect(text).toContain("Kitchen Scratched sink (photo 1) NEW DEFECT");
  expect(text).toContain("Attic Not inspected at move-in NOT INSPECTED");
  expect(text).toContain("Declined to sign");
  expect(text).not.toMatch(/Jonas Weber|fits a blind|Özdemir/);
});

test("an edit after the first signature clears it", async ({ app, page, t }) => {
  await app.openRoute(DRAFT_ROUTE);
  await signAsParty({ app, page, t }, "landlord");
  await app.getControl("Sign as tenant").waitFor();

  await app.getControl("Edit").first().click();
  await app.enterText("Apartment", "Flat 6");
  await app.pressControl("Skip to the review");

  await expect(app.getText("Tap to sign")).toHaveCount(2);
});

test("text that cannot be saved stays in its field", async ({ app, t }) => {
  await app.openRoute(`${DRAFT_ROUTE}/edit?step=agreements`);
  await app.setSimulation({ isStorageFull: true });

  await app.enterText("What you agreed", "Repaint the hall");
  await app.pressControl("Review");

  await expect(app.getText(t("handover.form.notSaved")).first()).toBeVisible();
  await expect(app.getControl("What you agreed", "textbox")).toHaveValue("Repaint the hall");
});

test("a defect becomes a damage event", async ({ app }) => {
  await app.openRoute(DRAFT_ROUTE);

  await app
    .getControl(/^Follow up: Burn mark/, "group")
    .getByText("Log as damage")
    .click();

  await expect(app.getControl("Defect: Kitchen", "heading")).toBeVisible();
});

test("a defect starts an inquiry with its text, location, photo and landlord", async ({
  app,
  page,
}) => {
  await app.openRoute(DRAFT_ROUTE);

  await app
    .getControl(/^Follow up: Burn mark/, "group")
    .getByText("Request a repair")
    .click();

  await page.waitForURL(/inquiries\/new/);
  expect(Object.fromEntries(new URL(page.url()).searchParams)).toMatchObject({
    description: "Flat 5 · Kitchen: Burn mark on the worktop, 4 cm",
    contactName: "Anna Berger",
    floorId: DEMO_IDS.cityFlatFloor,
    photoPaths: expect.stringMatching(/\.jpg$/),
  });
});

test("the timeline marks a signed handover and leads to it", async ({ app }) => {
  await app.openRoute(`/timeline?buildingId=${DEMO_IDS.cityFlat}`);

  await app.pressControl(/Move-in · Flat 5 Signed/i);
  await app.pressControl(/Signed Move-in Jonas Weber/i);

  await expect(app.getText("Signed and locked on 1 Jun 2026, 11:04")).toBeVisible();
});
