import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import PhotoPicker from "@/components/photos/photo-picker";
import { useAddPhotos } from "@/components/photos/use-add-photos";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { RemovableThumbnail } from "@/components/ui/removable-thumbnail";
import { SelectionField, type RecordFieldProps } from "@/components/ui/selection-field";
import { toggleSelectedId } from "@/components/ui/selection-panel";
import { listPhotos } from "@/database/photos";
import { useAction } from "@/hooks/use-action";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { usePhotoLabel } from "@/hooks/use-photo-label";

/** Selects photos of a building. A new photo is stored with the building at once, and selected. */
export default function PhotoSelectionField({ onBusyChange, ...props }: RecordFieldProps) {
  const { buildingId, selectedIds, onChange } = props;
  const { t } = useTranslation();
  const getPhotoLabel = usePhotoLabel();
  const addPhotos = useAddPhotos();
  const photos = useDatabaseQuery(listPhotos, { buildingId, ids: selectedIds });
  const hasBuildingPhotos = useDatabaseQuery(listPhotos, { buildingId }, 1).length > 0;

  const [addAndSelectPhotos, isAdding] = useAction(async () => {
    const addedPhotos = await addPhotos({ buildingId });
    onChange([...selectedIds, ...addedPhotos.map(({ id }) => id)]);
  });

  useEffect(() => {
    onBusyChange?.(isAdding);
  }, [isAdding, onBusyChange]);

  return (
    <SelectionField
      label={t("inputs.photos.title")}
      hasRecords={hasBuildingPhotos}
      chooseAction={{
        icon: "images-outline",
        label: t("inputs.photos.choose"),
        disabled: isAdding,
      }}
      addAction={{
        icon: "add",
        label: t("inputs.photos.addNew"),
        disabled: isAdding,
        onPress: addAndSelectPhotos,
      }}
      picker={<PhotoPicker {...props} />}
    >
      {photos.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {photos.map((photo) => (
            <RemovableThumbnail
              key={photo.id}
              path={photo.path}
              label={getPhotoLabel(photo)}
              onRemove={() => onChange(toggleSelectedId(selectedIds, photo.id))}
            />
          ))}
        </View>
      )}
      {isAdding && (
        <NoticeBanner tone="info" icon="hourglass-outline" message={t("photos.adding")} />
      )}
    </SelectionField>
  );
}
