import { useCrashReporting } from "@/hooks/use-crash-reporting";
import { useInquiryQueue } from "@/hooks/use-inquiry-queue";
import { usePendingPhotoRecovery } from "@/hooks/use-pending-photo-recovery";
import { useReminders } from "@/hooks/use-reminders";

/** Runs the work that belongs to no screen. */
export default function BackgroundTasks() {
  useCrashReporting();
  useInquiryQueue();
  usePendingPhotoRecovery();
  useReminders();
  return null;
}
