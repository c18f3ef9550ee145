import { fireEvent, screen } from "expo-router/testing-library";
import {
  answerDialog,
  enterText,
  flushUpdates,
  pressControl,
  renderApp,
} from "@/__tests__/support/render-app";
import { listBuildings } from "@/database/buildings";
import { listFloors } from "@/database/floors";
import { countRows } from "@/database/record-counts";
import { documents } from "@/database/schema/documents";
import { floors } from "@/database/schema/floors";
import { rooms } from "@/database/schema/rooms";
import { loadDemoData } from "@/dev/demo";
import { DEMO_IDS } from "@/dev/demo/ids";
import { listBuildingFiles } from "@/dev/testing/test-files";
import { createTestBuilding, createTestFloor, createTestRoom } from "@/dev/testing/test-records";
import { createTestServices, type TestServices } from "@/dev/testing/test-services";
import { FLOOR_LEVELS } from "@/domain/floors";
import { deleteBuilding } from "@/services/buildings/buildings";

let services: TestServices;
beforeEach(async () => {
  jest.useRealTimers();
  services = await createTestServices();
});

async function requestCardDeletion(name: RegExp) {
  fireEvent(await screen.findByRole("button", { name }), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });
  await flushUpdates();
}

test("a fresh install shows the empty list and asks for no sign-in", async () => {
  await renderApp(services);

  expect(await screen.findByText("No buildings yet")).toBeOnTheScreen();
  expect(screen.queryByText(/sign.?in/i)).toBeNull();
});

test("an added building appears with 0 floors and 0 m²", async () => {
  await renderApp(services);

  await pressControl("Add building");
  await enterText("Name", "Lake House");
  await pressControl("Save building");
  await pressControl("Back");

  expect(screen.getByRole("button", { name: /Lake House/ })).toHaveTextContent(/0 m².*0 floors/);
});

test("a double tap on Save adds one building", async () => {
  await renderApp(services, "/buildings/new");
  await enterText("Name", "Lake House");

  const saveButton = screen.getByRole("button", { name: "Save building" });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(listBuildings(services.database)).toHaveLength(1);
});

test("a blank name gets a message at the field", async () => {
  await renderApp(services, "/buildings/new");

  await enterText("Name", "   ");
  await pressControl("Save building");

  expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
});

test("a failed save is shown and the form keeps its input", async () => {
  await renderApp(services, "/buildings/new");
  await enterText("Name", "Lake House");
  services.simulation.setState({ isStorageFull: true });

  await pressControl("Save building");

  expect(screen.getByText("Not enough storage")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Lake House");
});

test.each([
  ["Keep editing", "/buildings/new"],
  ["Discard", "/"],
])("closing a changed form and choosing %s leads to %s", async (actionLabel, expectedPathname) => {
  await renderApp(services);
  await pressControl("Add building");
  await enterText("Name", "Lake House");

  await pressControl("Close");
  await answerDialog(services, actionLabel);

  expect(screen).toHavePathname(expectedPathname);
});

test("an edited name appears on the building's screen", async () => {
  const building = createTestBuilding(services.database);
  await renderApp(services, `/buildings/${building.id}`);

  await pressControl("Edit building");
  await enterText("Name", "Boat House");
  await pressControl("Save building");

  expect(screen.getByRole("heading", { name: "Boat House" })).toBeOnTheScreen();
});

test("Add floor offers only the unused levels", async () => {
  const { buildingId } = createTestFloor(services.database, { level: -1, label: "Cellar" });
  await renderApp(services, `/buildings/${buildingId}`);

  await pressControl("Add floor");

  expect(screen.getByRole("button", { name: "Ground" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Basement" })).toBeNull();
});

test("a new floor gets the default label of its level", async () => {
  const building = createTestBuilding(services.database);
  await renderApp(services, `/buildings/${building.id}`);

  await pressControl("Add floor");
  await pressControl("Floor 2");

  expect(listFloors(services.database, building.id)).toMatchObject([
    { level: 2, label: "Floor 2" },
  ]);
});

test("a new floor opens at once", async () => {
  const building = createTestBuilding(services.database);
  await renderApp(services, `/buildings/${building.id}`);

  await pressControl("Add floor");
  await pressControl("Ground");

  expect(screen).toHavePathname(`/floors/${listFloors(services.database, building.id)[0].id}`);
});

test("with levels -1 to 5, the button is disabled and reads All levels used", async () => {
  const building = createTestBuilding(services.database);
  for (const level of FLOOR_LEVELS)
    createTestFloor(services.database, { buildingId: building.id, level });

  await renderApp(services, `/buildings/${building.id}`);

  expect(await screen.findByRole("button", { name: "All levels used" })).toBeDisabled();
});

test("a building total that includes an estimate carries ≈", async () => {
  const { floorId } = createTestRoom(services.database);
  createTestRoom(services.database, { floorId, isEstimate: true });

  await renderApp(services);

  expect(await screen.findByText("≈ 24.00 m²")).toBeOnTheScreen();
});

test("the delete confirmation counts what goes with the building", async () => {
  createTestRoom(services.database);
  await renderApp(services);

  await requestCardDeletion(/Lake House/);

  expect(services.dialogPresenter.getOpenDialog()?.message).toContain("1 floor, 1 room");
});

test("canceling the confirmation keeps the building", async () => {
  createTestBuilding(services.database);
  await renderApp(services);

  await requestCardDeletion(/Lake House/);
  await answerDialog(services, "Cancel");

  expect(listBuildings(services.database)).toHaveLength(1);
});

test("deleting a building removes its floors, rooms, documents and files", async () => {
  await loadDemoData(services);
  deleteBuilding(services, DEMO_IDS.cityFlat);
  expect(listBuildingFiles(services)).not.toEqual([]);
  await renderApp(services);

  await requestCardDeletion(/Lake House/);
  await answerDialog(services, "Delete");

  expect([floors, rooms, documents].map((table) => countRows(services.database, table))).toEqual([
    0, 0, 0,
  ]);
  expect(listBuildingFiles(services)).toEqual([]);
});

test("the route of a deleted building offers a way back", async () => {
  await renderApp(services, "/buildings/deleted");

  await pressControl("Go back");

  expect(screen).toHavePathname("/");
});

test("a render error leads to a screen that can retry", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  services.databaseDriver.onStatement = (statement) => {
    if (statement.includes('select count(*) from "buildings"')) throw new Error("Injected failure");
  };
  await renderApp(services);
  await screen.findByText("Something went wrong");

  services.databaseDriver.onStatement = undefined;
  await pressControl("Try again");

  expect(await screen.findByText("No buildings yet")).toBeOnTheScreen();
  consoleError.mockRestore();
});
