import { screen } from "expo-router/testing-library";
import { answerDialog, pressControl, renderApp } from "@/__tests__/support/render-app";
import { colorsByScheme } from "@/constants/tokens";
import { createTestRoom } from "@/dev/testing/test-records";
import { createTestServices, type TestServices } from "@/dev/testing/test-services";

let services: TestServices;
beforeEach(async () => {
  jest.useRealTimers();
  services = await createTestServices();
});

test("choosing ft² converts the areas", async () => {
  createTestRoom(services.database);
  await renderApp(services, "/settings");

  await pressControl("ft²", "radio");
  await pressControl("Buildings");

  expect(screen.getByText("129.17 ft²")).toBeOnTheScreen();
});

test("the chosen language survives a restart", async () => {
  const { unmount } = await renderApp(services, "/settings");
  await pressControl(/Language/);
  await pressControl("Deutsch", "radio");

  unmount();
  await renderApp(services);

  expect(await screen.findByText("Noch keine Gebäude")).toBeOnTheScreen();
});

test("the dark appearance overrides the system's", async () => {
  await renderApp(services, "/settings");

  await pressControl(/Appearance/);
  await pressControl("Dark", "radio");

  expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({
    color: colorsByScheme.dark.foreground,
  });
});

test("an open panel hides the screen from screen readers", async () => {
  await renderApp(services, "/settings");

  await pressControl(/Appearance/);

  expect(screen.getByRole("radio", { name: "Dark" })).toBeOnTheScreen();
  expect(screen.queryByRole("heading", { name: "Settings" })).toBeNull();
});

test("crash reports start off", async () => {
  await renderApp(services, "/settings");

  expect(await screen.findByRole("switch", { name: "Crash reports" })).not.toBeChecked();
});

test("Delete all data leads to the empty app", async () => {
  createTestRoom(services.database);
  await renderApp(services, "/settings");

  await pressControl("Delete all data");
  await answerDialog(services, "Delete everything");
  await pressControl("Buildings");

  expect(screen.getByText("No buildings yet")).toBeOnTheScreen();
});
