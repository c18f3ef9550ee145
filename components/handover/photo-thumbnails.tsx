import { useRouter } from "expo-router";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ThumbnailButton } from "@/components/ui/thumbnail-button";
import type { Handover } from "@/database/handovers";
import { filterPhotos } from "@/domain/handover/content";

export interface PhotoSubjectProps {
  handover: Handover;
  /** The id of a defect or a meter. */
  subjectId: string;
}

/** Thumbnails that open full screen. children follow the last one. */
export default function PhotoThumbnails({
  handover,
  subjectId,
  children,
}: PropsWithChildren<PhotoSubjectProps>) {
  const { t } = useTranslation();
  const router = useRouter();
  const photos = filterPhotos(handover.photos, subjectId);
  if (photos.length === 0 && !children) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo, index) => (
        <ThumbnailButton
          key={photo.id}
          path={photo.path}
          label={t("handover.photos.numbered", { number: index + 1 })}
          onPress={() => router.navigate(`/handovers/${handover.id}/photos/${photo.id}`)}
        />
      ))}
      {children}
    </View>
  );
}
