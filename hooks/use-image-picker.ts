import { useTranslation } from "react-i18next";
import { useCamera } from "@/hooks/use-camera";
import { useServices } from "@/hooks/use-services";
import type { PickedImage } from "@/services/device/media-picker";

/** Returns a function that offers the camera and the library. It resolves to [] if canceled. */
export function useImagePicker(): (options?: { maxCount?: number }) => Promise<PickedImage[]> {
  const { t } = useTranslation();
  const { mediaPicker, dialogPresenter } = useServices();
  const takePhoto = useCamera();

  return async (options) => {
    const source = await dialogPresenter.showDialog({
      title: t("photos.add"),
      actions: [
        { id: "cancel", label: t("common.cancel"), style: "cancel" },
        { id: "camera", label: t("photos.sources.camera") },
        { id: "library", label: t("photos.sources.library") },
      ],
    });
    if (source === "library") return mediaPicker.pickLibraryImages(options);

    const image = source === "camera" ? await takePhoto() : null;
    return image ? [image] : [];
  };
}
