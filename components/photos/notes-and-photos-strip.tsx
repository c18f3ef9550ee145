import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { useAddPhotos } from "@/components/photos/use-add-photos";
import { AddTile } from "@/components/ui/add-tile";
import { AppText } from "@/components/ui/app-text";
import { SectionHeader } from "@/components/ui/section-header";
import { StoredImage } from "@/components/ui/stored-image";
import { TapTarget } from "@/components/ui/tap-target";
import { listAttachments, type Attachment } from "@/database/attachments";
import { useAction } from "@/hooks/use-action";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { usePageLimit } from "@/hooks/use-page-limit";
import { usePhotoLabel } from "@/hooks/use-photo-label";

type StripScope = { buildingId: string; floorId?: string; roomId?: string };

const PAGE_SIZE = 24;

function AttachmentTile({ attachment, scope }: { attachment: Attachment; scope: StripScope }) {
  const router = useRouter();
  const getPhotoLabel = usePhotoLabel();

  if (attachment.kind === "photo") {
    const params = { ...scope, photoId: attachment.id };
    return (
      <TapTarget
        aria-label={getPhotoLabel(attachment)}
        onPress={() => router.navigate({ pathname: "/photos/[photoId]", params })}
        className="ml-2.5"
      >
        <StoredImage path={attachment.path} className="min-h-[72px] w-[72px] grow rounded-2xl" />
      </TapTarget>
    );
  }
  return (
    <TapTarget
      onPress={() => router.navigate(`/notes/${attachment.id}`)}
      className="ml-2.5 min-h-[72px] w-[184px] rounded-2xl border border-border bg-room-living px-3 py-2"
    >
      <AppText numberOfLines={3} style={{ fontSize: 13, lineHeight: 18 }}>
        {attachment.text}
      </AppText>
    </TapTarget>
  );
}

/**
 * The notes and photos of a room, or those of a floor including its rooms. Without floorId, it shows
 * the building's photos that belong to no floor.
 */
export default function NotesAndPhotosStrip(scope: StripScope) {
  const { t } = useTranslation();
  const router = useRouter();
  const { limit, loadMore } = usePageLimit(PAGE_SIZE);
  const attachments = useDatabaseQuery(
    listAttachments,
    { ...scope, floorId: scope.floorId ?? null },
    limit,
  );
  const [addPhotos, isAddingPhotos] = useAction(useAddPhotos());

  return (
    <View>
      <SectionHeader title={t(scope.floorId ? "notes.stripTitle" : "photos.buildingStripTitle")} />
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-5"
        contentContainerClassName="px-5"
        data={attachments}
        keyExtractor={(attachment) => attachment.id}
        renderItem={({ item }) => <AttachmentTile attachment={item} scope={scope} />}
        onEndReached={() => loadMore(attachments.length)}
        ListHeaderComponent={
          <View className="grow flex-row gap-2.5">
            <AddTile
              icon="camera-outline"
              title={t("photos.photo")}
              label={t("photos.add")}
              isBusy={isAddingPhotos}
              onPress={() => addPhotos(scope)}
            />
            {scope.floorId ? (
              <AddTile
                icon="create-outline"
                title={t("notes.note")}
                label={t("notes.add")}
                onPress={() => router.navigate({ pathname: "/notes/new", params: scope })}
              />
            ) : null}
          </View>
        }
      />
    </View>
  );
}
