import { useTranslation } from "react-i18next";
import { View } from "react-native";
import PhotoPicker from "@/components/photos/photo-picker";
import { Icon } from "@/components/ui/icon";
import { SelectionField } from "@/components/ui/selection-field";
import { toggleSelectedId, type SelectionProps } from "@/components/ui/selection-panel";
import { StoredImage } from "@/components/ui/stored-image";
import { TapTarget } from "@/components/ui/tap-target";
import { listPhotos } from "@/database/photos";
import { useAction } from "@/hooks/use-action";
import { useAddPhotos } from "@/hooks/use-add-photos";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { usePhotoLabel } from "@/hooks/use-photo-label";

/** Selects photos of a building. A new photo is stored with the building at once, and selected. */
export default function PhotoSelectionField(props: SelectionProps) {
  const { buildingId, selectedIds, onChange } = props;
  const { t } = useTranslation();
  const getPhotoLabel = usePhotoLabel();
  const addPhotos = useAddPhotos();
  const photos = useDatabaseQuery(listPhotos, { buildingId, ids: selectedIds });

  const [addAndSelectPhotos, isAdding] = useAction(async () => {
    const addedPhotos = await addPhotos({ buildingId });
    onChange([...selectedIds, ...addedPhotos.map(({ id }) => id)]);
  });

  return (
    <SelectionField
      label={t("inputs.photos.title")}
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
            <TapTarget
              key={photo.id}
              aria-label={t("inputs.remove", { label: getPhotoLabel(photo) })}
              onPress={() => onChange(toggleSelectedId(selectedIds, photo.id))}
            >
              <StoredImage path={photo.path} className="h-20 w-20 rounded-2xl" />
              <View className="absolute right-1 top-1 h-6 w-6 items-center justify-center rounded-full bg-primary">
                <Icon name="close" size={16} color="background" />
              </View>
            </TapTarget>
          ))}
        </View>
      )}
    </SelectionField>
  );
}
