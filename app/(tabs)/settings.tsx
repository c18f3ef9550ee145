import { useTranslation } from "react-i18next";
import DataSettings from "@/components/settings/data-settings";
import DisplaySettings from "@/components/settings/display-settings";
import FormatSettings from "@/components/settings/format-settings";
import { AppText } from "@/components/ui/app-text";
import { ScreenContainer } from "@/components/ui/screen-container";
import { useServices } from "@/hooks/use-services";

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  return (
    <ScreenContainer title={t("settings.title")} overline={t("settings.overline")}>
      <FormatSettings />
      <DisplaySettings />
      <DataSettings />
      <AppText variant="secondary" className="mt-5 text-center">
        {t("settings.version", { version: deviceInfo.appVersion })}
      </AppText>
    </ScreenContainer>
  );
}
