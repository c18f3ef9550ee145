import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { returnToForeground } from "@/__tests__/support/app-state";
import { flushUpdates, renderApp } from "@/__tests__/support/render-app";
import { createSentInquiry, getTestInquiry } from "@/dev/testing/test-inquiries";
import { createTestServices } from "@/dev/testing/test-services";
import { updateSettings } from "@/services/settings/settings";

let services, backend;

beforeEach(async () => {
  services = await createTestServices();
  backend = services.httpClient.backend;
});

async function toggleCrashReports(isEnabled) {
  fireEvent(screen.getByLabelText("Crash reports"), "valueChange", isEnabled);
  await flushUpdates();
}

async function forceRenderError() {
  const consoleSpy = jest.spyOn(console, "error").mockImplementation(() => undefined);
  services.databaseDriver.onStatement = () => {
    throw new RangeError("Forced error");
  };
  act(() => router.navigate("/timeline"));
  await screen.findByText("Something went wrong");
  await flushUpdates();
  consoleSpy.mockRestore();
}

test("the other tabs make no request, even with an open inquiry", async () => {
  const { buildingId } = getTestInquiry(services, await createSentInquiry(services));
  services.httpClient.requestLog.length = 0;
  await renderApp(services);

  for (const href of ["/timeline", "/settings", "/", `/buildings/${buildingId}`]) {
    act(() => router.navigate(href));
    await returnToForeground();
  }

  expect(services.httpClient.requestLog).toEqual([]);
});

test("with crash reports off, errors send nothing", async () => {
  await renderApp(services);

  services.errorMonitor.emitError(new TypeError("Uncaught"));
  await forceRenderError();

  expect(services.httpClient.requestLog).toEqual([]);
});

test("with crash reports on, a render error is sent", async () => {
  await updateSettings(services, { crashReports: true });
  await renderApp(services);

  await forceRenderError();

  expect(backend.crashReports).toMatchObject([{ errorType: "RangeError" }]);
});

test("only errors since the latest opt-in are sent", async () => {
  services.simulation.setState({ network: "offline" });
  await renderApp(services, "/settings");
  await toggleCrashReports(true);
  services.errorMonitor.emitError(new SyntaxError("During the first opt-in"));
  await toggleCrashReports(false);
  services.errorMonitor.emitError(new RangeError("While opted out"));
  await toggleCrashReports(true);
  services.errorMonitor.emitError(new TypeError("During the second opt-in"));

  services.simulation.setState({ network: "online" });
  await flushUpdates();

  expect(backend.crashReports).toMatchObject([{ errorType: "TypeError" }]);
});
