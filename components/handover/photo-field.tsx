import { useTranslation } from "react-i18next";
import PhotoThumbnails, { type PhotoSubjectProps } from "@/components/handover/photo-thumbnails";
import { AddTile } from "@/components/ui/add-tile";
import { useAction } from "@/hooks/use-action";
import { useImagePicker } from "@/hooks/use-image-picker";
import { useServices } from "@/hooks/use-services";
import { addHandoverPhotos, assertPhotoLimit } from "@/services/handover/handover-photos";
import { withPendingTarget } from "@/services/photos/pending-photos";

export default function PhotoField({ handover, subjectId }: PhotoSubjectProps) {
  const { t } = useTranslation();
  const services = useServices();
  const selectImages = useImagePicker();
  const [addPhotos, isAdding] = useAction(async () => {
    // Before the camera opens, so that no photo is taken only to be discarded.
    assertPhotoLimit(handover.photos.length + 1);
    const subject = { handoverId: handover.id, subjectId };
    const images = await withPendingTarget(services, subject, selectImages);
    await addHandoverPhotos(services, subject, images);
  });
  return (
    <PhotoThumbnails handover={handover} subjectId={subjectId}>
      <AddTile
        icon="camera-outline"
        title={t("photos.photo")}
        label={t("photos.add")}
        isBusy={isAdding}
        onPress={addPhotos}
      />
    </PhotoThumbnails>
  );
}
