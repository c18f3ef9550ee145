import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import {
  SelectionList,
  toggleSelectedId,
  type SelectionProps,
} from "@/components/ui/selection-panel";
import { StoredImage } from "@/components/ui/stored-image";
import { TapTarget } from "@/components/ui/tap-target";
import { listPhotos } from "@/database/photos";
import type { Photo } from "@/database/schema/photos";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { usePageLimit } from "@/hooks/use-page-limit";
import { usePhotoLabel } from "@/hooks/use-photo-label";

const COLUMN_COUNT = 3;
const PAGE_SIZE = 20 * COLUMN_COUNT;

function PhotoOption({
  photo,
  isSelected,
  onPress,
}: {
  photo: Photo;
  isSelected: boolean;
  onPress: () => void;
}) {
  const getPhotoLabel = usePhotoLabel();
  return (
    <TapTarget
      role="checkbox"
      aria-checked={isSelected}
      aria-label={getPhotoLabel(photo)}
      onPress={onPress}
      className="w-1/3 p-1"
    >
      <StoredImage path={photo.path} className="aspect-square w-full rounded-2xl" />
      <View
        className={`absolute right-2.5 top-2.5 h-7 w-7 items-center justify-center rounded-full border-2 border-background ${isSelected ? "bg-primary" : "bg-primary/20"}`}
      >
        {isSelected && <Icon name="checkmark" size={18} color="background" />}
      </View>
    </TapTarget>
  );
}

/** A grid that selects among a building's photos, inside a SelectionPanel. */
export default function PhotoPicker({ buildingId, selectedIds, onChange }: SelectionProps) {
  const { t } = useTranslation();
  const { limit, loadMore } = usePageLimit(PAGE_SIZE);
  const photos = useDatabaseQuery(listPhotos, { buildingId }, limit);
  const rows = Array.from({ length: Math.ceil(photos.length / COLUMN_COUNT) }, (_, rowIndex) =>
    photos.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
  );

  return (
    <SelectionList
      overline={t("inputs.selectedCount", { count: selectedIds.length })}
      title={t("inputs.photos.title")}
      data={rows}
      keyExtractor={([firstPhoto]) => firstPhoto.id}
      onEndReached={() => loadMore(photos.length)}
      renderItem={({ item: row }) => (
        <View className="-mx-1 flex-row">
          {row.map((photo) => (
            <PhotoOption
              key={photo.id}
              photo={photo}
              isSelected={selectedIds.includes(photo.id)}
              onPress={() => onChange(toggleSelectedId(selectedIds, photo.id))}
            />
          ))}
        </View>
      )}
    />
  );
}
