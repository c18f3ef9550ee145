import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import CompanyCard from "@/components/trades/company-card";
import DirectoryEmptyMessage from "@/components/trades/directory-empty-message";
import InquiriesLink from "@/components/trades/inquiries-link";
import { useCompanyDirectory } from "@/components/trades/use-company-directory";
import { useInquiryRefresh } from "@/components/trades/use-inquiry-refresh";
import { FilterChips } from "@/components/ui/choice-chips";
import type { IconAction } from "@/components/ui/icon-button";
import { ListScreen } from "@/components/ui/list-screen";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { TRADE_CATEGORIES, type TradeCategory } from "@/domain/trades/companies";
import { useFormatters } from "@/hooks/use-formatters";

export default function TradesScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDateTime } = useFormatters();
  const [tradeCategory, setTradeCategory] = useState<TradeCategory>(TRADE_CATEGORIES[0]);
  const directory = useCompanyDirectory(tradeCategory);
  const inquiryRefresh = useInquiryRefresh();
  const { companies, failure, fetchedAt } = directory;

  function startInquiry(companyId?: string): void {
    router.navigate({ pathname: "/inquiries/new", params: { tradeCategory, companyId } });
  }

  function refreshAll(): void {
    void directory.onRefresh();
    void inquiryRefresh.onRefresh();
  }

  const addAction: IconAction = {
    icon: "add",
    label: t("inquiries.add"),
    onPress: () => startInquiry(),
  };
  const isLoading = !fetchedAt && !failure;
  return (
    <ListScreen
      overline={t("trades.overline")}
      title={t("common.tabs.trades")}
      floatingAction={companies.length > 0 || isLoading ? addAction : undefined}
      onRefresh={refreshAll}
      isRefreshing={directory.isRefreshing}
      listHeader={
        <View className="gap-4 pb-4">
          <InquiriesLink />
          <FilterChips
            label={t("inquiries.fields.tradeCategory")}
            options={TRADE_CATEGORIES.map((value) => ({
              value,
              label: t(`trades.categories.${value}`),
            }))}
            value={tradeCategory}
            onChange={setTradeCategory}
          />
          {failure && fetchedAt && (
            <NoticeBanner
              tone="warning"
              icon="cloud-offline-outline"
              message={t(`trades.cached.${failure}`, { time: formatDateTime(fetchedAt) })}
            />
          )}
        </View>
      }
      data={companies}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <CompanyCard company={item} onPress={() => startInquiry(item.id)} />
      )}
      emptyMessage={<DirectoryEmptyMessage directory={directory} addAction={addAction} />}
    />
  );
}
