import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import InquiryCard from "@/components/trades/inquiry-card";
import RefreshNotice from "@/components/trades/refresh-notice";
import { useInquiryRefresh } from "@/components/trades/use-inquiry-refresh";
import { EmptyListMessage } from "@/components/ui/empty-list-message";
import type { IconAction } from "@/components/ui/icon-button";
import { ListScreen } from "@/components/ui/list-screen";
import { PillButton } from "@/components/ui/pill-button";
import { INQUIRY_PAGE_SIZE, listInquiries } from "@/database/inquiries";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { usePageLimit } from "@/hooks/use-page-limit";

export default function InquiriesScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { limit, loadMore } = usePageLimit(INQUIRY_PAGE_SIZE);
  const inquiries = useDatabaseQuery(listInquiries, limit);
  const { failure, onRefresh, isRefreshing } = useInquiryRefresh();
  const addAction: IconAction = {
    icon: "add",
    label: t("inquiries.add"),
    onPress: () => router.navigate("/inquiries/new"),
  };
  return (
    <ListScreen
      navigation="back"
      overline={t("common.tabs.trades")}
      title={t("inquiries.title")}
      floatingAction={inquiries.length > 0 ? addAction : undefined}
      onRefresh={onRefresh}
      isRefreshing={isRefreshing}
      listHeader={<RefreshNotice failure={failure} />}
      data={inquiries}
      keyExtractor={({ id }) => id}
      onEndReached={() => loadMore(inquiries.length)}
      renderItem={({ item }) => <InquiryCard inquiry={item} />}
      emptyMessage={
        <EmptyListMessage
          icon="chatbubbles-outline"
          title={t("inquiries.empty.title")}
          message={t("inquiries.empty.message")}
        >
          <PillButton {...addAction} />
        </EmptyListMessage>
      }
    />
  );
}
