import { act, fireEvent, renderRouter, screen, waitFor } from "expo-router/testing-library";
import { DeviceServicesContext } from "@/context/services-context";
import type { TestServices } from "@/dev/testing/test-services";

/** Starts the real routes on the fakes in services. Call it again after unmounting to restart. */
export async function renderApp(services: TestServices, initialUrl = "/") {
  const result = renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => (
      <DeviceServicesContext value={services}>{children}</DeviceServicesContext>
    ),
  });
  await flushUpdates();
  return result;
}

/** Runs the promises and timers that are due within durationMs. renderRouter fakes the timers. */
export async function flushUpdates(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name: string | RegExp, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function answerDialog(services: TestServices, actionLabel: string) {
  await waitFor(() => expect(services.dialogPresenter.getOpenDialog()).toBeDefined());
  services.dialogPresenter.chooseAction(actionLabel);
  await flushUpdates();
}
