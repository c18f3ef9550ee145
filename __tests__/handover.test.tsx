import { screen } from "expo-router/testing-library";
import { answerDialog, enterText, pressControl, renderApp } from "@/__tests__/support/render-app";
import { createHandoverPhotoRow, findHandover } from "@/database/handovers";
import { createTestMoveIn, signAndFinish } from "@/dev/testing/test-handovers";
import { createTestServices } from "@/dev/testing/test-services";
import { startMoveOut } from "@/services/handover/drafts";
import { MAX_HANDOVER_PHOTO_COUNT } from "@/services/handover/handover-photos";

let services;
let handoverId;

const readContent = () => findHandover(services.database, handoverId).content;

beforeEach(async () => {
  services = await createTestServices();
  handoverId = createTestMoveIn(services);
});

test("the form does not continue past the reading 18.204 until a value is chosen", async () => {
  await renderApp(services, `/handovers/${handoverId}/edit?step=meters`);

  await enterText("Reading", "18.204");
  await pressControl("Next");

  expect(screen.getByText("Choose below which value you mean.")).toBeOnTheScreen();
  expect(readContent().meters[0].reading).toBeNull();
});

test("choosing the decimal value of 18.204 saves it", async () => {
  await renderApp(services, `/handovers/${handoverId}/edit?step=meters`);

  await enterText("Reading", "18.204");
  await pressControl(/With decimals/, "radio");

  expect(readContent().meters[0].reading).toBe(18_204);
});

test("a room with findings stays if its removal is canceled", async () => {
  await renderApp(services, `/handovers/${handoverId}/edit?step=rooms`);

  await pressControl("Remove Kitchen");
  await answerDialog(services, "Cancel");

  expect(readContent().rooms.map(({ name }) => name)).toEqual(["Kitchen", "Cellar"]);
});

test("a named key set stays if its removal is canceled", async () => {
  await renderApp(services, `/handovers/${handoverId}/edit?step=keys`);

  await pressControl("Remove Key 1");
  await answerDialog(services, "Cancel");

  expect(readContent().keys).toHaveLength(1);
});

test("at the photo limit, the refusal comes before the picker opens", async () => {
  for (let index = 0; index < MAX_HANDOVER_PHOTO_COUNT; index++) {
    createHandoverPhotoRow(services.database, {
      handoverId,
      subjectId: "tile",
      path: `${index}.jpg`,
    });
  }
  await renderApp(services, `/handovers/${handoverId}/edit?step=meters`);

  await pressControl("Add photo");

  expect(screen.getByText("A handover holds at most 150 photos.")).toBeOnTheScreen();
});

test("a keystroke does not read the upkeep tasks", async () => {
  await renderApp(services, `/handovers/${handoverId}/edit`);
  services.databaseDriver.onStatement = jest.fn();

  await enterText("Apartment", "F");

  expect(services.databaseDriver.onStatement).not.toHaveBeenCalledWith(
    expect.stringContaining("maintenance_tasks"),
  );
});

test("a finished move-out links to its move-in", async () => {
  await signAndFinish(services, handoverId);
  const moveOut = await signAndFinish(services, startMoveOut(services, handoverId).id);
  await renderApp(services, `/handovers/${moveOut.id}`);

  await pressControl(/Move-in/);

  expect(screen).toHavePathname(`/handovers/${handoverId}`);
});

test("an empty pad is not accepted as a signature", async () => {
  await renderApp(services, `/handovers/${handoverId}/sign?party=tenant`);

  await pressControl("Confirm signature");

  expect(screen.getByText("Sign in the field first.")).toBeOnTheScreen();
});

test("a link to the form of a locked handover opens its protocol", async () => {
  await signAndFinish(services, handoverId);

  await renderApp(services, `/handovers/${handoverId}/edit`);

  expect(await screen.findByText(/^Signed and locked on/)).toBeOnTheScreen();
});
