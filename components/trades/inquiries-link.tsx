import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { TapTarget } from "@/components/ui/tap-target";
import { countUnfinishedInquiries } from "@/database/inquiries";
import { joinLabels } from "@/domain/labels";
import { UNFINISHED_STATUSES } from "@/domain/trades/inquiries";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function InquiriesLink() {
  const { t } = useTranslation();
  const router = useRouter();
  const counts = useDatabaseQuery(countUnfinishedInquiries);
  const countLabels = UNFINISHED_STATUSES.flatMap((status) => {
    const count = counts[status];
    return count ? t(`inquiries.counts.${status}`, { count }) : [];
  });
  return (
    <TapTarget
      onPress={() => router.navigate("/inquiries")}
      className="flex-row items-center gap-3 rounded-3xl border-2 border-primary bg-card px-5 py-4"
    >
      <Icon name="chatbubbles-outline" size={24} />
      <View className="flex-1">
        <AppText variant="rowTitle">{t("inquiries.title")}</AppText>
        <AppText variant="secondary">
          {joinLabels(...countLabels) || t("inquiries.counts.none")}
        </AppText>
      </View>
      <Icon name="arrow-forward" size={18} />
    </TapTarget>
  );
}
