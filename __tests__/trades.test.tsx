import { act, fireEvent, screen } from "expo-router/testing-library";
import { Linking, RefreshControl } from "react-native";
import { returnToForeground } from "@/__tests__/support/app-state";
import {
  answerDialog,
  flushUpdates,
  pressControl,
  renderApp,
} from "@/__tests__/support/render-app";
import { countInquiries } from "@/database/inquiries";
import { createQueuedInquiry, createSentInquiry } from "@/dev/testing/test-inquiries";
import { createTestBuilding } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";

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
    expect(screen.queryByLabelText("Delete inquiry")).toBeNull();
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

  test("a declined inquiry can be deleted", async () => {
    const id = await createSentInquiry(services, { buildingId });
    advanceStatuses(["declined"]);
    await renderApp(services, `/inquiries/${id}`);

    await pressControl("Delete inquiry");
    await answerDialog(services, "Delete");

    expect(countInquiries(services.database)).toBe(0);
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
