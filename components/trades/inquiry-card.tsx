import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import InquiryStatusBadge from "@/components/trades/inquiry-status-badge";
import { TRADE_ICONS } from "@/components/trades/trade-icons";
import { useDeliveryState } from "@/components/trades/use-delivery-state";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon, IconTile, type IconName } from "@/components/ui/icon";
import type { ColorName } from "@/constants/tokens";
import type { InquirySummary } from "@/database/inquiries";
import { joinLabels } from "@/domain/labels";
import { useFormatters } from "@/hooks/use-formatters";

interface Highlight {
  icon: IconName;
  text: string;
  color: ColorName;
}

/** Returns the one fact about inquiry that needs the user's attention, if there is one. */
function useHighlight(inquiry: InquirySummary): Highlight | null {
  const { t } = useTranslation();
  const { formatWeekdayTime } = useFormatters();
  const deliveryState = useDeliveryState(inquiry);
  if (deliveryState) {
    return {
      icon: "time-outline",
      text: t(`inquiries.delivery.${deliveryState}.title`),
      color: "warning-text",
    };
  }
  if (inquiry.rejectionReasons.length > 0) {
    return {
      icon: "alert-circle-outline",
      text: t("inquiries.delivery.rejected"),
      color: "danger",
    };
  }
  if (inquiry.remoteId && inquiry.pendingPhotoCount > 0) {
    const text = t("inquiries.delivery.pendingPhotos", { count: inquiry.pendingPhotoCount });
    return { icon: "cloud-upload-outline", text, color: "warning-text" };
  }
  if (inquiry.status === "scheduled" && inquiry.appointment) {
    return {
      icon: "calendar-outline",
      text: formatWeekdayTime(inquiry.appointment),
      color: "foreground",
    };
  }
  return null;
}

export default function InquiryCard({ inquiry }: { inquiry: InquirySummary }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDateTime } = useFormatters();
  const highlight = useHighlight(inquiry);
  const { id, status, statusHistory, tradeCategory } = inquiry;
  return (
    <Card
      onPress={() =>
        router.navigate(status === "draft" ? `/inquiries/${id}/edit` : `/inquiries/${id}`)
      }
      className="mb-3 gap-3 p-4"
    >
      <View className="flex-row items-center gap-3">
        <IconTile name={TRADE_ICONS[tradeCategory]} />
        <View className="flex-1">
          <AppText variant="rowTitle" numberOfLines={2}>
            {joinLabels(t(`trades.categories.${tradeCategory}`), inquiry.buildingName)}
          </AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {inquiry.description || inquiry.siteAddress}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </View>
      {highlight && (
        <View className="flex-row items-center gap-2 px-1">
          <Icon name={highlight.icon} size={18} color={highlight.color} />
          <AppText variant="rowTitle" color={highlight.color} className="shrink">
            {highlight.text}
          </AppText>
        </View>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <InquiryStatusBadge status={status} />
        <AppText variant="secondary">
          {formatDateTime(statusHistory.at(-1)?.at ?? inquiry.updatedAt)}
        </AppText>
      </View>
    </Card>
  );
}
