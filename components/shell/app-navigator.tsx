import { Stack } from "expo-router";
import AppProviders from "@/components/shell/app-providers";
import BackgroundTasks from "@/components/shell/background-tasks";
import { PanelHost } from "@/components/ui/panel-host";
import { useSettings } from "@/hooks/use-settings";

export default function AppNavigator() {
  const { appearance, language } = useSettings();
  return (
    <AppProviders appearance={appearance} language={language}>
      <PanelHost>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="(details)" options={{ animation: "slide_from_right" }} />
          <Stack.Screen
            name="(modals)"
            options={{ animation: "slide_from_bottom", gestureEnabled: false }}
          />
        </Stack>
      </PanelHost>
      <BackgroundTasks />
    </AppProviders>
  );
}
