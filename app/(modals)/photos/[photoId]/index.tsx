import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import PhotoViewer from "@/components/photos/photo-viewer";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { listPhotos } from "@/database/photos";
import { useDatabaseQuery } from "@/hooks/use-database-query";

/** The pages are those of a strip (buildingId, floorId, roomId), or the comma-separated photoIds. */
type PhotoParams = {
  photoId: string;
  buildingId?: string;
  floorId?: string;
  roomId?: string;
  photoIds?: string;
};

export default function PhotoScreen() {
  const {
    photoId,
    buildingId,
    floorId = null,
    roomId,
    photoIds,
  } = useLocalSearchParams<PhotoParams>();
  const filter = buildingId
    ? { buildingId, floorId, roomId }
    : { ids: (photoIds ?? photoId).split(",") };
  const photos = useDatabaseQuery(listPhotos, filter);
  const [initialIndex] = useState(() => photos.findIndex((photo) => photo.id === photoId));

  if (initialIndex === -1) return <MissingRecordScreen />;
  // The list is empty while the screen closes after its last photo was deleted.
  return photos.length > 0 && <PhotoViewer photos={photos} initialIndex={initialIndex} />;
}
