import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { InquiryStepProps } from "@/components/trades/form/step-props";
import HeadlineCard from "@/components/trades/headline-card";
import InquiryContent from "@/components/trades/inquiry-content";
import ShareInquiryRow from "@/components/trades/share-inquiry-row";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { SectionHeader } from "@/components/ui/section-header";
import { describeRejection } from "@/domain/trades/inquiry-form";

export default function ReviewStep({ draft }: Pick<InquiryStepProps, "draft">) {
  const { t } = useTranslation();
  const [rejectionReason] = draft.rejectionReasons;
  return (
    <>
      {rejectionReason && (
        <NoticeBanner
          tone="danger"
          icon="alert-circle-outline"
          message={describeRejection(t, rejectionReason)}
        />
      )}
      {draft.hasUnconfirmedAttempt && (
        <NoticeBanner tone="warning" message={t("inquiries.review.possiblySent")} />
      )}
      <View className="-mt-5">
        <SectionHeader title={t("inquiries.review.recipient")} />
        <HeadlineCard
          icon="storefront-outline"
          title={draft.companyName ?? t("inquiries.anyCompany")}
          subtitle={draft.companyId ? undefined : t("inquiries.form.anyCompanyHint")}
        />
        <ShareInquiryRow inquiry={draft} />
        <SectionHeader title={t("inquiries.review.content")} />
        <InquiryContent inquiry={draft} />
      </View>
      <NoticeBanner icon="lock-closed-outline" message={t("inquiries.review.privacy")} />
    </>
  );
}
