import { screen } from "expo-router/testing-library";
import {
  answerDialog,
  enterText,
  flushUpdates,
  pressControl,
  renderApp,
} from "@/__tests__/support/render-app";
import { createId } from "@/database/ids";
import { countInquiries, listInquiries } from "@/database/inquiries";
import { createTimelineEvent } from "@/database/timeline-events";
import { SAMPLE_COMPANIES } from "@/dev/fakes/sample-companies";
import { createSentInquiry, createTestDraft, getTestInquiry } from "@/dev/testing/test-inquiries";
import { createTestBuilding, createTestFloor } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { addPhoto } from "@/services/photos/photos";

let services, backend, buildingId;

/** Walks from a complete first step to the review. */
async function completeForm() {
  await pressControl("Next");
  await enterText("Description", "The kitchen fuse trips every evening.");
  await pressControl("Next");
  await pressControl("Next");
  await enterText("Contact name", "Marlene Vogt");
  await enterText("Phone", "089 99998 200");
  await pressControl("Next");
}

beforeEach(async () => {
  services = await createTestServices();
  backend = services.httpClient.backend;
  buildingId = createTestBuilding(services.database, {
    addressLabel: "Seeweg 4, 82319 Starnberg",
  }).id;
});

test("an inquiry sent offline is queued, and sent on reconnect", async () => {
  services.simulation.setState({ network: "offline" });
  await renderApp(services, "/trades");
  await pressControl("New inquiry");
  await completeForm();

  await pressControl("Send");
  expect(screen).toHavePathname("/inquiries");
  expect(screen.getByText("Queued")).toBeOnTheScreen();
  expect(screen.getByText("Not sent yet")).toBeOnTheScreen();

  services.simulation.setState({ network: "online" });
  await flushUpdates();
  expect(screen.getByText("Sent")).toBeOnTheScreen();
});

test("a company card addresses the inquiry to that company", async () => {
  await renderApp(services, "/trades");
  await pressControl(/^Voltwerk/);
  await completeForm();

  await pressControl("Send");

  expect(backend.inquiries[0].request.companyId).toBe(SAMPLE_COMPANIES.voltwerk.id);
});

test("changing the trade clears a company that does not offer it", async () => {
  await renderApp(services, "/trades");
  await pressControl(/^Voltwerk/);

  await pressControl("Trade: Electrical");
  await pressControl("Plumbing", "menuitem");
  await completeForm();

  expect(screen.getByText("Any suitable company")).toBeOnTheScreen();
});

test("a damage event passes on its text and photos", async () => {
  const photo = await addPhoto(
    services,
    { buildingId },
    (await services.mediaPicker.takePhoto()).image,
  );
  const event = createTimelineEvent(services.database, {
    buildingId,
    title: "Burst pipe",
    description: "Behind the boiler.",
    category: "damage",
    date: "2026-01-05",
    linkedPhotoIds: [photo.id],
  });
  await renderApp(services, `/events/${event.id}`);

  await pressControl("Request a repair");
  await pressControl("Trade: Choose");
  await pressControl("Plumbing", "menuitem");
  await pressControl("Next");

  expect(listInquiries(services.database, 1)).toMatchObject([
    { description: "Burst pipe\nBehind the boiler.", pendingPhotoCount: 1 },
  ]);
});

test("a floor's menu starts an inquiry for that floor", async () => {
  const floor = createTestFloor(services.database, { buildingId, label: "Cellar" });
  await renderApp(services, `/floors/${floor.id}`);

  await pressControl("More actions");
  await pressControl("Request a repair");

  expect(screen.getByRole("button", { name: "Floor: Cellar" })).toBeOnTheScreen();
});

test("a field's error follows the typing", async () => {
  const id = createTestDraft(services, {
    buildingId,
    draftStep: "job",
    description: "Fuse trips",
  });
  await renderApp(services, `/inquiries/${id}/edit`);
  await pressControl("Next");

  await enterText("Description", "Fuse trips daily");

  expect(screen.getByText("Add 4 more characters so the company can help.")).toBeOnTheScreen();
});

test("after a restart, a draft reopens at its step", async () => {
  const { unmount } = await renderApp(services, "/inquiries/new?tradeCategory=heating");
  await pressControl("Next");
  unmount();

  await renderApp(services, "/inquiries");
  await pressControl(/Heating/);

  expect(screen.getByText("What needs doing?")).toBeOnTheScreen();
});

test("sending a draft from the list does not open a second list", async () => {
  createTestDraft(services, { buildingId });
  await renderApp(services, "/trades");
  await pressControl(/^My inquiries/);
  await pressControl(/^Plumbing/);

  await pressControl("Send");
  await pressControl("Back");

  expect(screen).toHavePathname("/trades");
});

test("Send goes back to a preferred date that has passed", async () => {
  const id = createTestDraft(services, { buildingId, preferredDates: ["2020-01-01"] });
  await renderApp(services, `/inquiries/${id}/edit`);

  await pressControl("Send");

  expect(screen.getByText(/This date has passed/)).toBeOnTheScreen();
});

test("the server's validation error appears at its field", async () => {
  const id = await createSentInquiry(services, {
    buildingId,
    companyId: createId(),
    companyName: "Rohrfix",
  });

  await renderApp(services, `/inquiries/${id}/edit`);

  expect(screen.getByRole("button", { name: "Company: Rohrfix" })).toBeOnTheScreen();
  expect(screen.getByText(/no longer takes such inquiries/)).toBeOnTheScreen();
});

test("sending to one's own tradesperson shares a PDF and makes no request", async () => {
  await renderApp(services, `/inquiries/${createTestDraft(services, { buildingId })}/edit`);

  await pressControl(/Send to my own tradesperson/);

  expect(services.shareSheet.sharedFiles).toMatchObject([{ mimeType: "application/pdf" }]);
  expect(services.httpClient.requestLog).toEqual([]);
});

test("Send goes back to a company that has left the directory", async () => {
  const id = createTestDraft(services, {
    buildingId,
    companyId: createId(),
    companyName: "Rohrfix",
  });
  await renderApp(services, `/inquiries/${id}/edit`);

  await pressControl("Send");

  expect(screen.getByText(/no longer takes such inquiries/)).toBeOnTheScreen();
  expect(services.httpClient.requestLog).not.toContain("POST /inquiries");
});

test("removing a past date removes its error", async () => {
  const preferredDates = ["2020-01-01", "2099-01-01"];
  const id = createTestDraft(services, { buildingId, preferredDates });
  await renderApp(services, `/inquiries/${id}/edit`);
  await pressControl("Send");

  await pressControl("Clear Preferred date 1");

  expect(screen.queryByText(/This date has passed/)).toBeNull();
});

test("after sending from a floor, Back returns to that floor", async () => {
  const floor = createTestFloor(services.database, { buildingId });
  await renderApp(services, `/floors/${floor.id}`);
  await pressControl("More actions");
  await pressControl("Request a repair");
  await pressControl("Trade: Choose");
  await pressControl("Plumbing", "menuitem");
  await completeForm();
  await pressControl("Send");

  await pressControl("Back");

  expect(screen).toHavePathname(`/floors/${floor.id}`);
});

test("saving a draft keeps a text that is still too short", async () => {
  const id = createTestDraft(services, { buildingId, draftStep: "job" });
  await renderApp(services, `/inquiries/${id}/edit`);
  await enterText("Description", "Fuse");

  await pressControl("Save draft and close");

  expect(getTestInquiry(services, id).description).toBe("Fuse");
});

test("a draft can be deleted", async () => {
  await renderApp(services, `/inquiries/${createTestDraft(services, { buildingId })}/edit`);

  await pressControl("Delete draft");
  await answerDialog(services, "Delete");

  expect(countInquiries(services.database)).toBe(0);
});

test("deleting a draft with an unconfirmed attempt warns that it may have been sent", async () => {
  const id = createTestDraft(services, { buildingId, hasUnconfirmedAttempt: true });
  await renderApp(services, `/inquiries/${id}/edit`);

  await pressControl("Delete draft");

  expect(services.dialogPresenter.getOpenDialog().message).toContain("may have been sent");
});
