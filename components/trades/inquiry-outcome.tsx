import { useTranslation } from "react-i18next";
import { View } from "react-native";
import CallButton from "@/components/trades/call-button";
import HeadlineCard from "@/components/trades/headline-card";
import { useDeliveryState } from "@/components/trades/use-delivery-state";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { LabeledValue } from "@/components/ui/labeled-value";
import { NoticeBanner } from "@/components/ui/notice-banner";
import type { InquiryWithPhotos } from "@/database/inquiries";
import type { Inquiry } from "@/database/schema/inquiries";
import { useFormatters } from "@/hooks/use-formatters";

function InquiryHeadline({ inquiry }: { inquiry: Inquiry }) {
  const { t } = useTranslation();
  const { formatWeekdayTime } = useFormatters();
  const deliveryState = useDeliveryState(inquiry);
  const { status, appointment, companyName, companyPhone, postalCode } = inquiry;

  if (status === "draft" || status === "queued") {
    return (
      deliveryState && (
        <HeadlineCard
          tone="warning"
          icon="time-outline"
          title={t(`inquiries.delivery.${deliveryState}.title`)}
          subtitle={t(`inquiries.delivery.${deliveryState}.message`)}
        />
      )
    );
  }
  if (status === "declined" && !companyName) {
    return (
      <HeadlineCard
        icon="search-outline"
        title={t("inquiries.detail.noCompany")}
        subtitle={t("inquiries.detail.noCompanyHint", { postalCode })}
      />
    );
  }

  const name = companyName ?? t("inquiries.anyCompany");
  const callButton = companyPhone && <CallButton name={name} phone={companyPhone} />;
  if (status === "scheduled" && appointment) {
    return (
      <HeadlineCard
        tone="primary"
        icon="calendar-outline"
        title={formatWeekdayTime(appointment)}
        subtitle={name}
        trailing={callButton}
      />
    );
  }
  return (
    <HeadlineCard
      icon="storefront-outline"
      title={name}
      subtitle={t(`inquiries.detail.hints.${status}`)}
      trailing={callButton}
    />
  );
}

/** Where inquiry stands: its delivery, its company, the appointment and the company's message. */
export default function InquiryOutcome({ inquiry }: { inquiry: InquiryWithPhotos }) {
  const { t } = useTranslation();
  const failedPhotoCount = inquiry.photos.filter(
    ({ uploadState }) => uploadState === "failed",
  ).length;
  return (
    <View className="gap-3">
      <InquiryHeadline inquiry={inquiry} />
      {inquiry.status === "queued" && (
        <Card className="px-5 py-4">
          <LabeledValue
            label={t("inquiries.review.recipient")}
            value={inquiry.companyName ?? t("inquiries.anyCompany")}
          />
        </Card>
      )}
      {inquiry.companyMessage && (
        <Card className="gap-1 px-5 py-4">
          <AppText variant="label">{t("inquiries.detail.companyMessage")}</AppText>
          <AppText selectable>{inquiry.companyMessage}</AppText>
        </Card>
      )}
      {inquiry.rejectionReasons.length > 0 && (
        <NoticeBanner
          tone="danger"
          icon="alert-circle-outline"
          message={t("inquiries.delivery.rejected")}
        />
      )}
      {inquiry.remoteId && inquiry.pendingPhotoCount > 0 && (
        <NoticeBanner
          tone="warning"
          icon="cloud-upload-outline"
          message={t("inquiries.delivery.pendingPhotos", { count: inquiry.pendingPhotoCount })}
        />
      )}
      {failedPhotoCount > 0 && (
        <NoticeBanner
          tone="danger"
          icon="alert-circle-outline"
          message={t("inquiries.delivery.failedPhotos", { count: failedPhotoCount })}
        />
      )}
      {inquiry.isMissingOnServer && (
        <NoticeBanner message={t("inquiries.detail.missingOnServer")} />
      )}
    </View>
  );
}
