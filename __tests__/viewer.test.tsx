import { screen } from "expo-router/testing-library";
import { flushUpdates, pressControl, renderApp } from "@/__tests__/support/render-app";
import { buildFurnishedRoom } from "@/dev/testing/export-buildings";
import { createTestFloor, createTestRoom } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";

async function createFurnishedFloor() {
  const services = await createTestServices();
  const floorId = createTestFloor(services.database).id;
  createTestRoom(services.database, { ...buildFurnishedRoom("living-room", 5, 4), floorId });
  const study = createTestRoom(services.database, {
    floorId,
    placement: { x: 8, y: 0, rotation: 0 },
  });
  return { services, study, url: `/floors/${floorId}/viewer` };
}

test("the viewer opens on the whole floor", async () => {
  const { services, url } = await createFurnishedFloor();

  await renderApp(services, url);

  expect(await screen.findByText(/^32\.00\sm² · 2 rooms$/)).toBeVisible();
  expect(screen.getByRole("radio", { name: "Whole floor" })).toBeChecked();
});

test("the text alternative names the openings and every room", async () => {
  const { services, url } = await createFurnishedFloor();

  await renderApp(services, url);

  const name = /^3D model with 2 doors and 1 window\. Living room, 20\.00\sm².* Study, 12\.00\sm²/;
  expect(await screen.findByRole("img", { name })).toBeVisible();
});

test("a link to a room opens on that room", async () => {
  const { services, study, url } = await createFurnishedFloor();

  await renderApp(services, `${url}?roomId=${study.id}`);

  expect(await screen.findByRole("heading", { name: "Study" })).toBeVisible();
});

test("a room's chip limits the model to that room", async () => {
  const { services, url } = await createFurnishedFloor();
  await renderApp(services, url);

  await pressControl("Study", "radio");

  expect(screen.getByText(/^12\.00\sm² · 2\.50\sm high$/)).toBeVisible();
});

test("the AR button opens the selected room in Quick Look", async () => {
  const { services, url } = await createFurnishedFloor();
  const openQuickLook = jest.spyOn(services.roomScanner, "openQuickLook");
  await renderApp(services, url);

  await pressControl("Study", "radio");
  await pressControl("View in AR");
  await flushUpdates(500);

  expect(openQuickLook.mock.calls).toEqual([[expect.stringMatching(/Study\.usdz$/)]]);
});

test("a phone without Quick Look shows the model but no AR button", async () => {
  const { services, url } = await createFurnishedFloor();
  jest.spyOn(services.roomScanner, "isQuickLookAvailable").mockReturnValue(false);

  await renderApp(services, url);

  expect(await screen.findByRole("img", { name: /^3D model/ })).toBeVisible();
  expect(screen.queryByRole("button", { name: "View in AR" })).toBeNull();
});

test("the AR button reports a full disk", async () => {
  const { services, url } = await createFurnishedFloor();
  await renderApp(services, url);
  services.simulation.setState({ isStorageFull: true });

  await pressControl("View in AR");

  expect(await screen.findByText("Not enough storage")).toBeVisible();
});

test("a floor without rooms leads to drawing one", async () => {
  const services = await createTestServices();
  const floor = createTestFloor(services.database);
  const app = await renderApp(services, `/floors/${floor.id}/viewer`);

  await pressControl("Draw a room");

  expect(app.getPathname()).toBe(`/floors/${floor.id}/draw`);
});

test("a link to a deleted room shows a message", async () => {
  const { services, url } = await createFurnishedFloor();

  await renderApp(services, `${url}?roomId=deleted`);

  expect(await screen.findByText("No longer here")).toBeVisible();
});

test("a link to a deleted floor shows a message", async () => {
  await renderApp(await createTestServices(), "/floors/deleted/viewer");

  expect(await screen.findByText("No longer here")).toBeVisible();
});
