import { act } from "expo-router/testing-library";
import { AppState } from "react-native";
import { flushUpdates } from "@/__tests__/support/render-app";

/** Calls the listeners that are still subscribed to React Native's mocked AppState. */
export async function emitAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    (_call, index) => results[index].value.remove.mock.calls.length === 0,
  );
  act(() => {
    for (const [, listener] of activeCalls) listener(appState);
  });
  await flushUpdates();
}

export function returnToForeground() {
  return emitAppState("active");
}
