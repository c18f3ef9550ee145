import { randomInt } from "node:crypto";
import JSZip from "jszip";
import moment from "moment";
import { buildCapturedStructure } from "@/dev/fakes/roomplan-json";
import { SAMPLE_ROOMS } from "@/dev/fakes/sample-rooms";
import { addBuilding } from "@/e2e/support/buildings";
import { INVOICE_PDF } from "@/e2e/support/documents";
import { expect, test } from "@/e2e/support/fixtures";
import { openNewFloor } from "@/e2e/support/floors";
import { confirmFinishing, signAsParty } from "@/e2e/support/handover";
import { enterAppointment, openReplyPage } from "@/e2e/support/mailbox";
import { readPdfText } from "@/e2e/support/pdf-text";

// Each job starts in an empty app and uses only its controls: no openRoute and no demo data.

test("an owner without LiDAR gets from an empty app to a sale pack", async ({ app, page, t }) => {
  await app.setSimulation({ hasLidar: false });

  await test.step("draw a room", async () => {
    await openNewFloor({ app, page, t }, "Lake House");
    await app.pressControl("Draw");
    await app.enterText("Selected wall", "5,2");
    await app.pressControl("Add a door");
    await app.pressControl("Save room");
    await app.getControl("Name the room", "dialog").getByText("Living room").click();
    await app.pressControl("Back");
  });

  await test.step("add an invoice to the sale pack", async () => {
    await app.pressControl(/^Sale pack/);
    await app.pressControl("Add document");
    await app.selectFiles(() => app.pressControl(/^Choose files/), { "Boiler.pdf": INVOICE_PDF });
    await app.openField("Category");
    await app.pressControl("Invoice", "menuitem");
    await app.pressControl("Save");
  });

  const { content } = await app.receiveSharedFile(() => app.pressControl("Export sale pack"));

  const archive = await JSZip.loadAsync(content);
  expect(archive.file(/./).map((entry) => entry.name)).toEqual([
    "Plans and areas.pdf",
    expect.stringMatching(/^Invoices\/.* - Boiler\.pdf$/),
    "Index.pdf",
  ]);
  const planText = await readPdfText(await archive.file("Plans and areas.pdf").async("uint8array"));
  expect(planText).toContain("Living room 15.60 m²");
});

test("a landlord gets from a move-in to a finished repair", async ({ app, context, page, t }) => {
  const defectText = `Valve ${randomInt(1e8, 1e9)} drips`;

  await test.step("sign a move-in with a defect", async () => {
    await addBuilding({ app, t }, "Lake House", "Seestraße 12, 80331 München");
    await app.pressControl(/^Handovers/);
    await app.pressControl("New handover");
    await app.pressControl("Start");
    await app.enterText("Landlord", "Anna Berger");
    await app.enterText("Tenant", "Mia Öztürk");
    await app.advanceToStep("Rooms");
    await app.pressControl("Add a room by name");
    await app.enterText("Room name", "Kitchen");
    await app.pressControl("Add defect");
    await app.enterText("Defect 1", defectText);
    await app.pressControl("Add photo");
    await app.answerDialog("Take photo");
    await app.getControl("Photo 1").waitFor();
    await app.pressControl("Skip to the review");
    await signAsParty({ app, page, t }, "landlord");
    await signAsParty({ app, page, t }, "tenant");
    await confirmFinishing({ app, page, t });
    await app.getControl("Share PDF").waitFor();
  });

  await test.step("request the repair", async () => {
    await app.pressControl(/^Request a repair/);
    await app.openField("Trade");
    await app.pressControl("Plumbing", "menuitem");
    await app.advanceToStep("What needs doing?");
    await app.advanceToStep("Photos and dates");
    await app.advanceToStep("Company and you");
    await app.enterText("Phone", "089 99998200");
    await app.advanceToStep("Check and send");
    await app.pressControl("Send");
  });

  await test.step("answer as the company", async () => {
    const companyPage = await context.newPage();
    await openReplyPage(companyPage, defectText);
    await companyPage.getByRole("button", { name: "Accept" }).click();
    await enterAppointment(companyPage, moment().add(2, "days").format("YYYY-MM-DD"), "08:30");
    await companyPage.getByRole("button", { name: "Schedule" }).click();
    await companyPage.getByText("Mark as done").click();
    await companyPage.getByRole("button", { name: "Yes, the job is done" }).click();
    await companyPage.getByText("Done", { exact: true }).waitFor();
    await companyPage.close();
  });

  await test.step("record the repair and its cost", async () => {
    await app.pressControl(/^Plumbing/);
    await app.pressControl("Add to timeline");
    await app.pressControl("Add cost and invoice");
    await app.enterText("Cost (optional)", "184,50");
    await app.pressControl("Save");
  });

  await test.step("go back to the building's timeline", async () => {
    for (const title of ["Plumbing", "My inquiries", "Move-in", "Handovers", "Lake House"]) {
      await app.pressControl("Back");
      await app.getControl(title, "heading").waitFor();
    }
    await app.pressControl(/^Timeline/);
  });

  await expect(app.getControl(/Plumbing · Isarquell Sanitär/)).toContainText("€184.50");
});

test("an agent gets from a RoomPlan structure to an exposé and an IFC", async ({
  app,
  page,
  t,
}) => {
  await test.step("import the scan", async () => {
    await openNewFloor({ app, page, t }, "Lake House");
    await app.selectFiles(() => app.pressControl("Import scan"), {
      "structure.json": JSON.stringify(buildCapturedStructure(SAMPLE_ROOMS)),
    });
    await app.getControl("Floor plan of Ground", "img").waitFor();
    await app.pressControl("Back");
  });

  await test.step("write the exposé", async () => {
    await app.pressControl(/^Exposé/);
    await app.pressControl("Create exposé");
    await app.enterText("Headline", "Bright house by the lake");
    await app.enterText("Description", "One level on a quiet lane.");
    await app.enterText("Price", "890000");
    await app.enterText("Living area", "62");
    await app.enterText("Rooms", "2");
    await app.enterText("Town or district", "Starnberg");
    await app.advanceToStep("Photos and plans");
    await app.pressControl("New photo");
    await app.answerDialog("Take photo");
    await app.advanceToStep("Energy certificate");
    await app.pressControl("Not yet available", "radio");
    await app.enterText("Year built", "1974");
    await app.advanceToStep("Contact");
    await app.enterText("Name", "Eva Lang");
    await app.enterText("Email", "eva@example.com");
    await app.pressControl("Save");
  });

  await test.step("export the exposé", async () => {
    const { content } = await app.receiveSharedFile(() => app.pressControl("Export exposé"));

    expect(await readPdfText(content)).toMatch(/Bright house by the lake.*1974.*Kitchen/);
  });

  await test.step("export the IFC", async () => {
    await app.pressControl("Close");
    await app.pressControl(/^Export/);
    await app.pressControl(/^IFC/, "radio");
    const { content } = await app.receiveSharedFile(() => app.pressControl("Export IFC"));

    expect(content.toString().match(/IFCSPACE\(/g)).toHaveLength(SAMPLE_ROOMS.length);
  });
});
