import { useEffect } from "react";
import { useStore } from "zustand";
import { subscribeToForeground } from "@/hooks/foreground";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { getInquiryQueue } from "@/services/trades/inquiry-queue";

/** Sends queued inquiries at start-up, on reconnect and on return to the foreground. */
export function useInquiryQueue(): void {
  const queue = getInquiryQueue(useServices());
  const { showError } = useToast();
  useEffect(() => {
    const stopQueue = queue.start(showError);
    const unsubscribeFromForeground = subscribeToForeground(queue.flush);
    return () => {
      unsubscribeFromForeground();
      stopQueue();
    };
  }, [queue, showError]);
}

/** True while a request for inquiryId is in flight. */
export function useIsSending(inquiryId: string): boolean {
  return useStore(
    getInquiryQueue(useServices()).activeInquiryId,
    (activeId) => activeId === inquiryId,
  );
}
