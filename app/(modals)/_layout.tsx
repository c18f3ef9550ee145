import { Stack } from "expo-router";

/**
 * These screens slide up but are not native modals, so toasts, panels and the system's document
 * preview, which present from the root view controller, appear above them.
 */
export default function ModalsLayout() {
  return (
    <Stack
      screenOptions={{ headerShown: false, animation: "slide_from_bottom", gestureEnabled: false }}
    />
  );
}
