import { act, fireEvent, screen } from "expo-router/testing-library";
import { Linking, RefreshControl } from "react-native";
import { countInquiries, listInquiries } from "@/database/inquiries";
import { createTimelineEvent } from "@/database/timeline-events";
import { SAMPLE_COMPANIES } from "@/dev/fakes/sample-companies";
import {
  createQueuedInquiry,
  createSentInquiry,
  createTestDraft,
} from "@/dev/testing/test-inquiries";
import { createTestBuilding, createTestFloor } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { addPhoto } from "@/services/photos/photos";
import { returnToForeground } from "./support/app-state";
import {
  answerDialog,
  enterText,
  flushUpdates,
  pressControl,
  renderApp,
} from "./support/render-app";

const TIMESTAMP_PATTERN = /^\d+ \w+ \d{4}, \d\d:\d\d$/;
let services, backend, buildingId;

async function setNetwork(network) {
  services.simulation.setState({ network });
  await flushUpdates();
}

async function pullToRefresh() {
  act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await flushUpdates();
}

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

function advanceStatuses(statuses, answer) {
  for (const status of statuses) backend.advanceStatus(backend.inquiries[0], status, answer);
}

beforeEach(async () => {
  services = await createTestServices();
  backend = services.httpClient.backend;
  buildingId = createTestBuilding(services.database, {
    addressLabel: "Seeweg 4, 82319 Starnberg",
  }).id;
});

describe("directory", () => {
  test("a failed refresh shows the cached list with its time", async () => {
    await renderApp(services, "/trades");
    await setNetwork("serverError");

    await pullToRefresh();

    expect(screen.getByText("Voltwerk")).toBeOnTheScreen();
    expect(screen.getByText(/Last updated \d/)).toBeOnTheScreen();
  });

  test("without a cache, ten seconds without an answer show a message", async () => {
    services.simulation.setState({ network: "slow" });
    await renderApp(services, "/trades");
    expect(screen.getByLabelText("Loading companies")).toBeOnTheScreen();

    await flushUpdates(10_000);

    expect(screen.getByText("Can’t reach trade directory")).toBeOnTheScreen();
  });

  test("a category without companies says so", async () => {
    await renderApp(services, "/trades");

    await pressControl("Glazing", "radio");

    expect(screen.getByText("No company for this trade yet")).toBeOnTheScreen();
  });

  test("the call button dials the company", async () => {
    jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await renderApp(services, "/trades");

    await pressControl("Call Nordlicht Elektro");

    expect(Linking.openURL).toHaveBeenCalledWith("tel:+498999998101");
  });
});

describe("form", () => {
  test("an inquiry sent offline is queued, and sent on reconnect", async () => {
    services.simulation.setState({ network: "offline" });
    await renderApp(services, "/trades");
    await pressControl("New inquiry");
    await completeForm();

    await pressControl("Send");
    expect(screen).toHavePathname("/inquiries");
    expect(screen.getByText("Queued")).toBeOnTheScreen();
    expect(screen.getByText("Not sent yet")).toBeOnTheScreen();

    await setNetwork("online");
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
      companyId: "deactivated",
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
});

describe("my inquiries", () => {
  test("pull to refresh shows the scheduled status with a timestamp", async () => {
    await createSentInquiry(services, { buildingId });
    await renderApp(services, "/inquiries");
    advanceStatuses(["accepted", "scheduled"], { appointment: "2027-01-19T08:30" });

    await pullToRefresh();

    expect(screen.getByText("Scheduled")).toBeOnTheScreen();
    expect(screen.getByText(TIMESTAMP_PATTERN)).toBeOnTheScreen();
    expect(screen.getByText("Tue 19 Jan, 08:30")).toBeOnTheScreen();
  });

  test("returning to the foreground refreshes the status", async () => {
    await createSentInquiry(services, { buildingId });
    await renderApp(services, "/inquiries");
    advanceStatuses(["accepted"]);

    await returnToForeground();

    expect(screen.getByText("Accepted")).toBeOnTheScreen();
  });

  test("returning to the foreground sends the queue from any tab", async () => {
    services.simulation.setState({ network: "serverError" });
    createQueuedInquiry(services, { buildingId });
    await renderApp(services, "/settings");
    await setNetwork("online");

    await returnToForeground();

    expect(backend.inquiries).toHaveLength(1);
  });

  test("a queued inquiry can be canceled", async () => {
    services.simulation.setState({ network: "offline" });
    await renderApp(services, `/inquiries/${createQueuedInquiry(services, { buildingId })}`);

    await pressControl("Cancel inquiry");
    await answerDialog(services, "Cancel inquiry");

    expect(countInquiries(services.database)).toBe(0);
  });

  test("a sent inquiry offers no cancellation", async () => {
    await renderApp(services, `/inquiries/${await createSentInquiry(services, { buildingId })}`);

    expect(screen.getByText("Has not answered yet")).toBeOnTheScreen();
    expect(screen.queryByText("Cancel inquiry")).toBeNull();
  });

  test("after an unknown outcome, Cancel warns that the company may have it", async () => {
    services.simulation.setState({ network: "serverError" });
    await renderApp(services, `/inquiries/${createQueuedInquiry(services, { buildingId })}`);
    expect(screen.getByText("Waiting for confirmation")).toBeOnTheScreen();

    await pressControl("Cancel inquiry");

    expect(services.dialogPresenter.getOpenDialog().message).toContain("may already have it");
  });

  test("a declined inquiry can go to another company", async () => {
    const id = await createSentInquiry(services, { buildingId });
    advanceStatuses(["declined"]);
    await renderApp(services, `/inquiries/${id}`);

    await pressControl("Ask another company");
    await pressControl("Company: Choose");
    await pressControl("Isarquell Sanitär", "menuitem");
    await pressControl("Next");
    await pressControl("Send");

    expect(backend.inquiries.map(({ state }) => state.company.name)).toEqual([
      "Funke Haustechnik",
      "Isarquell Sanitär",
    ]);
  });

  test("a done inquiry is added to the timeline only once", async () => {
    const id = await createSentInquiry(services, { buildingId });
    advanceStatuses(["accepted", "scheduled", "done"]);
    await renderApp(services, `/inquiries/${id}`);

    await pressControl("Add to timeline");
    expect(screen.getByText("Plumbing · Funke Haustechnik")).toBeOnTheScreen();
    await pressControl("Back");

    expect(screen.getByText("Show in timeline")).toBeOnTheScreen();
  });

  test("deleting all data says that sent inquiries stay with the company", async () => {
    await createSentInquiry(services, { buildingId });
    await renderApp(services, "/settings");

    await pressControl("Delete all data");

    expect(services.dialogPresenter.getOpenDialog().message).toContain("stay with the company");
  });

  test("deleting a building removes its inquiries after saying that sent ones stay", async () => {
    await createSentInquiry(services, { buildingId });
    await renderApp(services);

    fireEvent(screen.getByRole("button", { name: /Lake House/ }), "accessibilityAction");
    await flushUpdates();
    expect(services.dialogPresenter.getOpenDialog().message).toContain("stay with the company");
    await answerDialog(services, "Delete");

    expect(countInquiries(services.database)).toBe(0);
  });
});
