import { usePendingPhotoRecovery } from "@/hooks/use-pending-photo-recovery";

/** Runs the work that belongs to no screen. */
export default function BackgroundTasks() {
  usePendingPhotoRecovery();
  return null;
}
