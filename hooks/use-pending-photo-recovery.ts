import { useEffect, useEffectEvent } from "react";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { recoverPendingPhotos } from "@/services/photos/pending-photos";

export function usePendingPhotoRecovery(): void {
  const services = useServices();
  const showError = useEffectEvent(useToast().showError);

  useEffect(() => {
    recoverPendingPhotos(services).catch((error) => showError(error));
  }, [services]);
}
