import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ServerRefresh } from "@/components/trades/use-server-refresh";
import { NoticeBanner } from "@/components/ui/notice-banner";

export default function RefreshNotice({ failure }: Pick<ServerRefresh, "failure">) {
  const { t } = useTranslation();
  if (!failure) return null;
  return (
    <View className="pb-3">
      <NoticeBanner
        tone="warning"
        icon="cloud-offline-outline"
        message={t(`inquiries.refresh.${failure}`)}
      />
    </View>
  );
}
