import { act, screen } from "expo-router/testing-library";
import { answerDialog, enterText, pressControl, renderApp } from "@/__tests__/support/render-app";
import { listTimelineEvents } from "@/database/timeline-events";
import { createPdfBytes, createTestDocument, createTestEvent } from "@/dev/testing/test-documents";
import { createTestBuilding } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";

const buildingId = "house";

let services;

beforeEach(async () => {
  services = await createTestServices();
  createTestBuilding(services.database, { id: buildingId });
});

test("a saved event appears under its year", async () => {
  await renderApp(services, "/timeline");
  await pressControl("Add event");
  await enterText("Title", "Roof retiled");
  await pressControl(/^Date:/);
  act(() => services.datePicker.pickDate("2009-03-14"));

  await pressControl("Save");

  expect(screen.getByRole("heading", { name: "2009" })).toBeOnTheScreen();
  expect(screen.getByText("14 Mar · Renovation")).toBeOnTheScreen();
});

test("route parameters prefill the form", async () => {
  const { id } = createTestDocument(services.database, { buildingId });
  await renderApp(
    services,
    `/events/new?title=Leak&category=damage&date=2020-02-29&linkedDocIds=${id}`,
  );

  await pressControl("Save");

  expect(listTimelineEvents(services.database, {})).toMatchObject([
    { title: "Leak", category: "damage", date: "2020-02-29", linkedDocIds: [id] },
  ]);
});

test("a document and a photo added from the form are linked", async () => {
  await renderApp(services, "/events/new?title=Leak");

  services.mediaPicker.queueSelection([{ name: "Plumber.pdf", content: createPdfBytes() }]);
  await pressControl("New document");
  await pressControl(/Choose files/);
  await pressControl("New photo");
  await answerDialog(services, "Take photo");
  await pressControl("Save");

  expect(listTimelineEvents(services.database, {})).toMatchObject([
    { linkedDocIds: [expect.any(String)], linkedPhotoIds: [expect.any(String)] },
  ]);
});

test("the form cannot be saved while a new photo is stored", async () => {
  jest.spyOn(services.imageProcessor, "resizeToJpeg").mockReturnValue(new Promise(() => {}));
  await renderApp(services, "/events/new?title=Leak");
  await pressControl("New photo");

  await answerDialog(services, "Take photo");

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("saving an invalid form shows a toast", async () => {
  await renderApp(services, "/events/new");

  await pressControl("Save");

  expect(screen.getByText("Check the marked fields.")).toBeOnTheScreen();
});

test("with several buildings the form requires a choice", async () => {
  createTestBuilding(services.database, { name: "City Flat" });
  await renderApp(services, "/events/new?title=Leak");

  await pressControl("Save");

  expect(screen.getByText("Choose a building.")).toBeOnTheScreen();
});

test("the form offers no choice among photos or documents if the building has none", async () => {
  await renderApp(services, "/events/new");

  expect(screen.getByText("New photo")).toBeOnTheScreen();
  expect(screen.queryAllByRole("button", { name: /^Choose (photos|documents)/ })).toEqual([]);
});

test("a repair without a cost or a document leads to its form", async () => {
  const event = createTestEvent(services.database, {
    buildingId,
    category: "repair",
    costMinor: null,
  });
  await renderApp(services, `/events/${event.id}`);

  await pressControl("Add cost and invoice");

  expect(screen).toHavePathname(`/events/${event.id}/edit`);
});

test("a building's timeline lists only its own events", async () => {
  const cityFlat = createTestBuilding(services.database, { name: "City Flat" });
  createTestEvent(services.database, { buildingId, title: "Roof retiled" });
  createTestEvent(services.database, { buildingId: cityFlat.id, title: "Hall painted" });

  await renderApp(services, `/buildings/${buildingId}/timeline`);

  expect(screen.getByText("Roof retiled")).toBeOnTheScreen();
  expect(screen.queryByText("Hall painted")).toBeNull();
});

test("Back leads from a building's timeline to the building", async () => {
  await renderApp(services, `/buildings/${buildingId}`);
  await pressControl(/^Timeline/);

  await pressControl("Back");

  expect(screen).toHavePathname(`/buildings/${buildingId}`);
});

test("the All buildings chip lifts the filter of the buildingId parameter", async () => {
  const cityFlat = createTestBuilding(services.database, { name: "City Flat" });
  createTestEvent(services.database, { buildingId, title: "Roof retiled" });
  await renderApp(services, `/timeline?buildingId=${cityFlat.id}`);
  expect(screen.queryByText("Roof retiled")).toBeNull();

  await pressControl("All buildings", "radio");

  expect(screen.getByText("Roof retiled")).toBeOnTheScreen();
});
