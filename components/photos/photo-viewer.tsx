import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import PhotoPager from "@/components/photos/photo-pager";
import { AppText } from "@/components/ui/app-text";
import { DarkScreen } from "@/components/ui/dark-screen";
import { Icon } from "@/components/ui/icon";
import { ScreenFrame } from "@/components/ui/screen-frame";
import { TapTarget } from "@/components/ui/tap-target";
import type { Photo } from "@/database/schema/photos";
import { joinLabels } from "@/domain/labels";
import { useAction } from "@/hooks/use-action";
import { useDeleteAttachment } from "@/hooks/use-delete-attachment";
import { useFormatters } from "@/hooks/use-formatters";
import { useGoBack } from "@/hooks/use-go-back";
import { useLocationLabel } from "@/hooks/use-location-label";

interface PhotoViewerProps {
  /** Must not be empty. */
  photos: Photo[];
  initialIndex: number;
}

function PhotoDetails({ photo, positionLabel }: { photo: Photo; positionLabel: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDateTime } = useFormatters();
  const locationLabel = useLocationLabel(photo);
  return (
    <View className="pt-1">
      <AppText variant="label" numberOfLines={1} isTabular>
        {joinLabels(positionLabel, locationLabel)}
      </AppText>
      <TapTarget
        accessibilityHint={t("photos.editCaption")}
        onPress={() => router.navigate(`/photos/${photo.id}/caption`)}
        className="min-h-11 flex-row items-center justify-between gap-3"
      >
        <AppText
          variant="rowTitle"
          color={photo.caption ? "foreground" : "muted"}
          numberOfLines={3}
          className="shrink"
        >
          {photo.caption ?? t("photos.addCaption")}
        </AppText>
        <Icon name="create-outline" size={20} />
      </TapTarget>
      <AppText variant="secondary">{formatDateTime(photo.takenAt)}</AppText>
    </View>
  );
}

export default function PhotoViewer({ photos, initialIndex }: PhotoViewerProps) {
  const { t } = useTranslation();
  const deleteAttachment = useDeleteAttachment();
  const goBack = useGoBack();
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const pageIndex = Math.max(0, Math.min(scrolledIndex, photos.length - 1));
  const photo = photos[pageIndex];

  const [confirmDeletion] = useAction(async () => {
    const isDeleted = await deleteAttachment("photo", photo.id);
    if (isDeleted && photos.length === 1) goBack();
  });

  const positionLabel = t("photos.position", { number: pageIndex + 1, photoCount: photos.length });
  return (
    <DarkScreen>
      <ScreenFrame
        navigation="close"
        actions={[{ icon: "trash-outline", label: t("photos.delete"), onPress: confirmDeletion }]}
        footer={<PhotoDetails photo={photo} positionLabel={positionLabel} />}
      >
        <PhotoPager photos={photos} pageIndex={pageIndex} onPageChange={setScrolledIndex} />
      </ScreenFrame>
    </DarkScreen>
  );
}
