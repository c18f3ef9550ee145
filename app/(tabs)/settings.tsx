import { useTranslation } from "react-i18next";
import { ScreenContainer } from "@/components/ui/screen-container";

export default function SettingsScreen() {
  const { t } = useTranslation();
  return <ScreenContainer title={t("common.tabs.settings")} />;
}
