import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/list-row";
import type { InquiryWithPhotos } from "@/database/inquiries";
import { useAction } from "@/hooks/use-action";
import { useServices } from "@/hooks/use-services";
import { useShareFile } from "@/hooks/use-share-file";
import { createInquiryPdf } from "@/services/trades/inquiry-pdf";

/** Opens the share sheet with inquiry as a PDF. */
export default function ShareInquiryRow({ inquiry }: { inquiry: InquiryWithPhotos }) {
  const { t } = useTranslation();
  const services = useServices();
  const shareFile = useShareFile();
  const [shareInquiry, isSharing] = useAction(async () =>
    shareFile(await createInquiryPdf(services, inquiry)),
  );
  return (
    <ListRow
      icon="share-outline"
      title={t("inquiries.review.share")}
      subtitle={t(isSharing ? "export.progress.preparing" : "inquiries.review.shareHint")}
      aria-busy={isSharing}
      disabled={isSharing}
      onPress={shareInquiry}
    />
  );
}
