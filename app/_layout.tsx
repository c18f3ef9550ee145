import "@/global.css";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import RecoveryScreen from "@/components/backup/recovery-screen";
import AppNavigator from "@/components/shell/app-navigator";
import AppProviders from "@/components/shell/app-providers";
import FailureScreen from "@/components/shell/failure-screen";
import { FONT_SOURCES } from "@/config/fonts";
import { RestartContext, ServicesContext } from "@/context/services-context";
import { useRenderErrorReport } from "@/hooks/use-crash-reporting";
import { useStartup } from "@/hooks/use-startup";

void SplashScreen.preventAutoHideAsync();

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  useRenderErrorReport(error);
  return (
    <AppProviders>
      <FailureScreen onRetry={retry} />
    </AppProviders>
  );
}

export default function AppLayout() {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...Ionicons.font });
  const [startup, restart] = useStartup();
  const isLoading = startup.status === "opening" || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <RestartContext value={restart}>
      {startup.status === "ready" ? (
        <ServicesContext value={startup.services}>
          <AppNavigator />
        </ServicesContext>
      ) : (
        <AppProviders>
          <RecoveryScreen error={startup.error} />
        </AppProviders>
      )}
    </RestartContext>
  );
}
