import { screen } from "expo-router/testing-library";
import { answerDialog, enterText, pressControl, renderApp } from "@/__tests__/support/render-app";
import { findBuilding } from "@/database/buildings";
import { findListing, saveListing } from "@/database/listings";
import { DEMO_LISTING } from "@/dev/demo/listing";
import { createPdfBytes } from "@/dev/testing/test-documents";
import { createTestProperty } from "@/dev/testing/test-property";
import { createTestBuilding } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";

let services;
let property;

beforeEach(async () => {
  services = await createTestServices();
  property = createTestProperty(services);
});

async function openNewForm() {
  await renderApp(services, `/buildings/${property.building.id}/listing`);
  await pressControl("Create exposé");
}

function storeListing(changes = {}) {
  saveListing(services.database, property.building.id, {
    ...DEMO_LISTING,
    photoIds: [property.photo.id],
    floorIds: [],
    ...changes,
  });
}

async function openSavedListing(changes = {}) {
  storeListing(changes);
  await renderApp(services, `/buildings/${property.building.id}/listing`);
}

test("the living area starts empty although rooms are measured", async () => {
  await openNewForm();

  expect(screen.getByLabelText("Living area")).toHaveDisplayValue("");
});

test("the first step needs a headline", async () => {
  await openNewForm();

  await pressControl("Next");

  expect(screen.getByText("Enter a headline.")).toBeOnTheScreen();
});

test("a completed step is saved at once", async () => {
  await openNewForm();
  await enterText("Headline", "Quiet and sunny");

  await pressControl("Next");

  expect(findListing(services.database, property.building.id).headline).toBe("Quiet and sunny");
});

test("a new exposé starts with the contact of the previous one", async () => {
  storeListing({ contactName: "Eva Lang" });
  const { id } = createTestBuilding(services.database, { name: "City Flat" });
  await renderApp(services, `/buildings/${id}/edit-listing?step=contact`);

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Eva Lang");
});

test("the form cannot be saved while a new photo is stored", async () => {
  jest.spyOn(services.imageProcessor, "resizeToJpeg").mockReturnValue(new Promise(() => {}));
  await openSavedListing();
  await pressControl(/^Photos and plans/);
  await pressControl("New photo");

  await answerDialog(services, "Take photo");

  expect(screen.getByRole("button", { name: "Save and close" })).toBeDisabled();
});

test("the year built from the energy step is saved with the building", async () => {
  await openSavedListing();
  await pressControl(/^Energy certificate/);

  await enterText("Year built", "1908");
  await pressControl("Save and close");

  expect(findBuilding(services.database, property.building.id).yearBuilt).toBe(1908);
});

test("an error in another step brings that step back", async () => {
  await openSavedListing();
  await pressControl(/^Contact/);
  await enterText("Email", "anna@");
  await pressControl("Back");

  await pressControl("Save and close");

  expect(screen.getByText("Enter an address such as name@example.com.")).toBeOnTheScreen();
});

test("closing the form asks before it discards input", async () => {
  await openNewForm();
  await enterText("Headline", "Quiet and sunny");

  await pressControl("Close");

  expect(services.dialogPresenter.getOpenDialog().title).toBe("Discard your changes?");
});

test("missing details are named before the export", async () => {
  await openSavedListing({ finalEnergy: null, energyClass: null });

  await pressControl("Export exposé");

  expect(services.dialogPresenter.getOpenDialog().message).toBe(
    "Missing: Final energy, Energy class",
  );
  expect(services.shareSheet.sharedFiles).toEqual([]);
});

test("an incomplete exposé can be exported anyway", async () => {
  await openSavedListing({ finalEnergy: null });
  await pressControl("Export exposé");

  await answerDialog(services, "Export anyway");

  expect(services.shareSheet.sharedFiles).toMatchObject([{ mimeType: "application/pdf" }]);
});

test("deleting the exposé returns to the empty state", async () => {
  await openSavedListing();
  await pressControl("Delete exposé");

  await answerDialog(services, "Delete");

  expect(screen.getByRole("button", { name: "Create exposé" })).toBeOnTheScreen();
});

test("the sale pack names what its exposé lacks", async () => {
  storeListing({ energyClass: null });

  await renderApp(services, `/buildings/${property.building.id}/sale-pack`);

  expect(screen.getByText("Missing: Energy class")).toBeOnTheScreen();
});

test("a document added in the sale pack is selected", async () => {
  await renderApp(services, `/buildings/${property.building.id}/sale-pack`);
  services.mediaPicker.queueSelection([{ name: "Survey.pdf", content: createPdfBytes() }]);

  await pressControl("Add document");
  await pressControl(/Choose files/);
  await pressControl("Save");

  expect(screen.getByRole("checkbox", { checked: true })).toHaveTextContent(/Survey/);
});
