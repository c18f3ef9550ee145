import type { InquiryWithPhotos } from "@/database/inquiries";
import { useAction } from "@/hooks/use-action";
import { useServices } from "@/hooks/use-services";
import { useShareFile } from "@/hooks/use-share-file";
import { createInquiryPdf } from "@/services/trades/inquiry-pdf";

/** Returns an action that opens the share sheet with inquiry as a PDF. */
export function useShareInquiry(
  inquiry: InquiryWithPhotos,
): [shareInquiry: () => Promise<void>, isSharing: boolean] {
  const services = useServices();
  const shareFile = useShareFile();
  return useAction(async () => shareFile(await createInquiryPdf(services, inquiry)));
}
