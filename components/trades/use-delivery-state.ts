import type { Inquiry } from "@/database/schema/inquiries";
import { useIsSending } from "@/hooks/use-inquiry-queue";

export type DeliveryState = "waiting" | "sending" | "unconfirmed";

/** Returns how far a queued inquiry has come, or null for any other status. */
export function useDeliveryState(inquiry: Inquiry): DeliveryState | null {
  const isSending = useIsSending(inquiry.id);
  if (inquiry.status !== "queued") return null;
  if (isSending) return "sending";
  return inquiry.hasUnconfirmedAttempt ? "unconfirmed" : "waiting";
}
