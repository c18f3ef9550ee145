import { screen } from "expo-router/testing-library";
import { answerDialog, enterText, pressControl, renderApp } from "@/__tests__/support/render-app";
import { deleteFloorRow } from "@/database/floors";
import { createNote, listNotes } from "@/database/notes";
import { listPhotos } from "@/database/photos";
import { renderPicture } from "@/dev/pictures";
import { storeTestPhoto } from "@/dev/testing/test-property";
import { createTestFloor, createTestRoom } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";

let services, scope;

beforeEach(async () => {
  services = await createTestServices();
  const room = createTestRoom(services.database);
  scope = { floorId: room.floorId, roomId: room.id };
});

const openRoom = () => renderApp(services, `/rooms/${scope.roomId}`);

async function takePhoto() {
  await pressControl("Add photo");
  await answerDialog(services, "Take photo");
}

test("a note added in a room appears in its strip", async () => {
  await openRoom();

  await pressControl("Add note");
  await enterText("Note text", "Window sticks");
  await pressControl("Save note");

  expect(screen.getByRole("button", { name: "Window sticks" })).toBeVisible();
});

test("a room does not show the notes of its floor", async () => {
  createNote(services.database, { floorId: scope.floorId, text: "Stairs creak" });

  await openRoom();

  expect(await screen.findByText("Notes and photos")).toBeVisible();
  expect(screen.queryByText("Stairs creak")).toBeNull();
});

test("a note can be edited", async () => {
  createNote(services.database, { ...scope, text: "Window sticks" });
  await openRoom();

  await pressControl("Window sticks");
  await enterText("Note text", "Window repaired");
  await pressControl("Save note");

  expect(listNotes(services.database, scope)).toMatchObject([{ text: "Window repaired" }]);
});

test("deleting a note returns to the room", async () => {
  createNote(services.database, { ...scope, text: "Window sticks" });
  await openRoom();

  await pressControl("Window sticks");
  await pressControl("Delete note");
  await answerDialog(services, "Delete");

  expect(screen).toHavePathname(`/rooms/${scope.roomId}`);
  expect(screen.queryByText("Window sticks")).toBeNull();
});

test("the counter appears only near 5,000 characters", async () => {
  await openRoom();
  await pressControl("Add note");
  await enterText("Note text", "a".repeat(100));
  expect(screen.queryByText(/of 5,000/)).toBeNull();

  await enterText("Note text", "a".repeat(4800));

  expect(screen.getByText("4,800 of 5,000 characters")).toBeVisible();
});

test("a photo gets its caption in the pager", async () => {
  await openRoom();
  await takePhoto();

  await pressControl(/^Photo, /);
  await pressControl("Add a caption");
  await enterText("Caption", " Radiator ");
  await pressControl("Save");

  expect(screen.getByText("Radiator")).toBeVisible();
  expect(listPhotos(services.database, scope)).toMatchObject([{ caption: "Radiator" }]);
});

test("the pager deletes the photo that was opened", async () => {
  const times = ["2024-01-05T12:00:00.000Z", "2019-06-01T12:00:00.000Z"];
  const content = renderPicture("meter", 80);
  services.mediaPicker.queueSelection(
    times.map((takenAt) => ({ name: "a.jpg", content, takenAt })),
  );
  await openRoom();
  await pressControl("Add photo");
  await answerDialog(services, "Choose from library");

  await pressControl(/^Photo, .*2019/);
  await pressControl("Delete photo");
  await answerDialog(services, "Delete");

  expect(listPhotos(services.database, scope)).toMatchObject([{ takenAt: times[0] }]);
  expect(screen.getByText(/^1 of 1/)).toBeVisible();
});

test("deleting the last photo closes the pager", async () => {
  await openRoom();
  await takePhoto();

  await pressControl(/^Photo, /);
  await pressControl("Delete photo");
  await answerDialog(services, "Delete");

  expect(screen).toHavePathname(`/rooms/${scope.roomId}`);
});

test("the photo of a deleted floor opens from its building", async () => {
  const floor = createTestFloor(services.database);
  storeTestPhoto(services, floor, "South facade");
  deleteFloorRow(services.database, floor.id);
  await renderApp(services, `/buildings/${floor.buildingId}`);

  await pressControl("South facade");

  expect(screen.getByText("1 of 1")).toBeVisible();
});

test("a denied camera offers to open Settings", async () => {
  services.simulation.setState({ isCameraAllowed: false });
  await openRoom();

  await takePhoto();
  await answerDialog(services, "Open Settings");

  expect(services.cameraPermission.getOpenSettingsCount()).toBe(1);
});
