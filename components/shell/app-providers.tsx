import { useLayoutEffect, type PropsWithChildren } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { ToastHost } from "@/components/ui/toast-host";
import { i18n } from "@/config/i18n";
import { ThemeProvider } from "@/context/theme-provider";
import { resolveLanguage, type Settings } from "@/domain/settings";
import { useDeviceServices } from "@/hooks/use-services";

type AppProvidersProps = Partial<Pick<Settings, "appearance" | "language">>;

/** Theme, language, gestures and toasts. Without the user's settings it follows the system. */
export default function AppProviders({
  appearance = "system",
  language = "system",
  children,
}: PropsWithChildren<AppProvidersProps>) {
  const resolvedLanguage = resolveLanguage(language, useDeviceServices().deviceInfo.languageCodes);
  useLayoutEffect(() => {
    void i18n.changeLanguage(resolvedLanguage);
  }, [resolvedLanguage]);

  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider appearance={appearance}>
          <KeyboardProvider>{children}</KeyboardProvider>
          <ToastHost />
        </ThemeProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
