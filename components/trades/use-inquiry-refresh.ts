import { useCallback } from "react";
import { useServerRefresh, type ServerRefresh } from "@/components/trades/use-server-refresh";
import { useServices } from "@/hooks/use-services";
import { getInquiryQueue } from "@/services/trades/inquiry-queue";
import { refreshInquiry, refreshOpenInquiries } from "@/services/trades/refresh-inquiries";

/** Keeps the status of inquiryId, or of all open inquiries, current. A pull also retries the queue. */
export function useInquiryRefresh(inquiryId?: string): ServerRefresh {
  const services = useServices();
  const refresh = useServerRefresh(
    useCallback(
      () => (inquiryId ? refreshInquiry(services, inquiryId) : refreshOpenInquiries(services)),
      [services, inquiryId],
    ),
  );
  return {
    ...refresh,
    onRefresh() {
      void getInquiryQueue(services).flush();
      return refresh.onRefresh();
    },
  };
}
