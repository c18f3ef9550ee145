import { useSyncExternalStore } from "react";
import { getToday, type CalendarDate } from "@/domain/dates";
import { subscribeToForeground } from "@/hooks/foreground";

/** Returns today's date, and renders again if the app returns to the foreground on a later day. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToForeground, getToday);
}
