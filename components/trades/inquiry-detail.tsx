import { useTranslation } from "react-i18next";
import InquiryContent from "@/components/trades/inquiry-content";
import InquiryOutcome from "@/components/trades/inquiry-outcome";
import InquiryStatusBadge from "@/components/trades/inquiry-status-badge";
import RefreshNotice from "@/components/trades/refresh-notice";
import ShareInquiryRow from "@/components/trades/share-inquiry-row";
import StatusHistory from "@/components/trades/status-history";
import { useDeleteAction } from "@/components/trades/use-delete-action";
import { useInquiryRefresh } from "@/components/trades/use-inquiry-refresh";
import { useMainAction } from "@/components/trades/use-main-action";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import { SectionHeader } from "@/components/ui/section-header";
import type { InquiryWithPhotos } from "@/database/inquiries";
import { joinLabels } from "@/domain/labels";

export default function InquiryDetail({ inquiry }: { inquiry: InquiryWithPhotos }) {
  const { t } = useTranslation();
  const { failure, onRefresh, isRefreshing } = useInquiryRefresh(inquiry.id);
  const mainAction = useMainAction(inquiry);
  const deleteAction = useDeleteAction(inquiry);
  return (
    <ScreenContainer
      navigation="back"
      actions={deleteAction ? [deleteAction] : undefined}
      overline={joinLabels(inquiry.buildingName, inquiry.floorLabel)}
      title={t(`trades.categories.${inquiry.tradeCategory}`)}
      titleAccessory={<InquiryStatusBadge status={inquiry.status} />}
      footer={mainAction && <PillButton {...mainAction} />}
      onRefresh={onRefresh}
      isRefreshing={isRefreshing}
    >
      <RefreshNotice failure={failure} />
      <InquiryOutcome inquiry={inquiry} />
      <SectionHeader title={t("inquiries.detail.status")} />
      <StatusHistory inquiry={inquiry} />
      <SectionHeader title={t("inquiries.detail.request")} />
      <InquiryContent inquiry={inquiry} />
      <ShareInquiryRow inquiry={inquiry} />
    </ScreenContainer>
  );
}
