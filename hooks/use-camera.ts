import { useTranslation } from "react-i18next";
import { useServices } from "@/hooks/use-services";
import type { PickedImage } from "@/services/device/media-picker";

/** Returns a function that opens the camera. It resolves to null if canceled or not permitted. */
export function useCamera(): () => Promise<PickedImage | null> {
  const { t } = useTranslation();
  const { mediaPicker, dialogPresenter, cameraPermission } = useServices();

  async function explainDenial(): Promise<void> {
    const actionId = await dialogPresenter.showDialog({
      title: t("photos.cameraDenied.title"),
      message: t("photos.cameraDenied.message"),
      actions: [
        { id: "cancel", label: t("common.cancel"), style: "cancel" },
        { id: "settings", label: t("photos.cameraDenied.openSettings") },
      ],
    });
    if (actionId === "settings") await cameraPermission.openSettings();
  }

  return async () => {
    const result = await mediaPicker.takePhoto();
    if (result.status === "denied") await explainDenial();
    return result.status === "picked" ? result.image : null;
  };
}
