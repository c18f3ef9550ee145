import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import type { SelectionProps } from "@/components/ui/selection-panel";
import { StoredImage } from "@/components/ui/stored-image";
import { TapTarget } from "@/components/ui/tap-target";
import { listPhotos } from "@/database/photos";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { usePhotoLabel } from "@/hooks/use-photo-label";

/** Moves the chosen photo to the front of selectedIds. */
export default function CoverPicker({ buildingId, selectedIds, onChange }: SelectionProps) {
  const { t } = useTranslation();
  const getPhotoLabel = usePhotoLabel();
  const photos = useDatabaseQuery(listPhotos, { buildingId, ids: selectedIds });
  return (
    <View className="gap-2.5">
      <AppText variant="label">{t("listing.fields.cover")}</AppText>
      <View
        role="radiogroup"
        aria-label={t("listing.fields.cover")}
        className="flex-row flex-wrap gap-1"
      >
        {photos.map((photo) => {
          const isCover = photo.id === selectedIds[0];
          return (
            <TapTarget
              key={photo.id}
              role="radio"
              aria-checked={isCover}
              aria-label={getPhotoLabel(photo)}
              onPress={() => onChange([photo.id, ...selectedIds.filter((id) => id !== photo.id)])}
              className={`rounded-2xl border-2 p-0.5 ${isCover ? "border-primary" : "border-background"}`}
            >
              <StoredImage path={photo.path} className="h-14 w-14 rounded-xl" />
              {isCover && (
                <View className="absolute bottom-1 right-1 h-5 w-5 items-center justify-center rounded-full bg-primary">
                  <Icon name="star" size={12} color="background" />
                </View>
              )}
            </TapTarget>
          );
        })}
      </View>
    </View>
  );
}
