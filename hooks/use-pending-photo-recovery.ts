import { useRouter } from "expo-router";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useCameraDocument } from "@/hooks/use-camera-document";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { recoverPendingPhotos } from "@/services/photos/pending-photos";

/** Completes the photo or the document whose camera was open when Android destroyed the app. */
export function usePendingPhotoRecovery(): void {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const { showError, showSuccess } = useToast();
  const { resumeCapture } = useCameraDocument();
  const hasStartedRef = useRef(false);

  async function recoverCameraResults(): Promise<void> {
    const photoCount = await recoverPendingPhotos(services);
    if (photoCount > 0) showSuccess(t("photos.added", { count: photoCount }));

    const document = await resumeCapture();
    if (document) router.navigate(`/documents/${document.id}/edit`);
  }

  useEffect(() => {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    recoverCameraResults().catch(showError);
  });
}
