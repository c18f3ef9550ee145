import { useEffect } from "react";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { recoverPendingPhotos } from "@/services/photos/pending-photos";

export function usePendingPhotoRecovery(): void {
  const services = useServices();
  const { showError } = useToast();

  useEffect(() => {
    recoverPendingPhotos(services).catch(showError);
  }, [services, showError]);
}
