import { useTranslation } from "react-i18next";
import { View } from "react-native";
import CallButton from "@/components/trades/call-button";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { StatusBadge } from "@/components/ui/status-badge";
import type { Company } from "@/database/schema/companies";

export default function CompanyCard({
  company,
  onPress,
}: {
  company: Company;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  return (
    <View className="mb-3">
      <Card
        accessibilityHint={t("trades.askCompany")}
        onPress={onPress}
        className="gap-2.5 px-5 py-4"
      >
        <View className={company.phone ? "pr-12" : ""}>
          <AppText variant="rowTitle">{company.name}</AppText>
          <View className="flex-row items-center gap-1">
            <Icon name="location-outline" size={15} color="muted" />
            <AppText variant="secondary" className="shrink">
              {company.serviceArea}
            </AppText>
          </View>
        </View>
        <View className="flex-row items-end gap-3 pr-2">
          <View className="flex-1 flex-row flex-wrap gap-1">
            {company.trades.map((trade) => (
              <StatusBadge key={trade} label={t(`trades.categories.${trade}`)} />
            ))}
          </View>
          <View className="pb-[3px]">
            <Icon name="chevron-forward" size={18} color="muted" />
          </View>
        </View>
      </Card>
      {/* Outside the card, because screen readers skip a control inside another. */}
      {company.phone && (
        <View className="absolute right-4 top-4">
          <CallButton name={company.name} phone={company.phone} />
        </View>
      )}
    </View>
  );
}
