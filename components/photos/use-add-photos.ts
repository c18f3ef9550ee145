import { useTranslation } from "react-i18next";
import type { Photo } from "@/database/schema/photos";
import { useImagePicker } from "@/hooks/use-image-picker";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { describeError, UserFacingError } from "@/services/errors";
import { withPendingTarget } from "@/services/photos/pending-photos";
import { addPhotos, type PhotoTarget } from "@/services/photos/photos";

/** Returns a function that lets the user take or pick photos, and resolves to the stored ones. */
export function useAddPhotos(): (
  target: PhotoTarget,
  options?: { maxCount?: number },
) => Promise<Photo[]> {
  const { t } = useTranslation();
  const services = useServices();
  const selectImages = useImagePicker();
  const { showSuccess, showError } = useToast();

  return async (target, options) => {
    const images = await withPendingTarget(services, target, () => selectImages(options));
    const { photos, errors } = await addPhotos(services, target, images);
    if (errors.length > 1) {
      const values = { failureCount: errors.length, reason: describeError(t, errors[0]) };
      showError(new UserFacingError("photos.severalFailed", values));
    } else if (errors.length === 1) {
      showError(errors[0]);
    } else if (photos.length > 0) {
      services.haptics.playEffect("save");
      showSuccess(t("photos.added", { count: photos.length }));
    }
    return photos;
  };
}
