import { useDeviceServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import type { SharedFile } from "@/services/device/share-sheet";

/** Returns a function that opens the share sheet without waiting for it, and shows a failure. */
export function useShareFile(): (file: SharedFile) => void {
  const { shareSheet } = useDeviceServices();
  const { showError } = useToast();
  return (file) => void shareSheet.shareFile(file).catch(showError);
}
