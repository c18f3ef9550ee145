import { useLocalSearchParams } from "expo-router";
import HandoverPhotoViewer from "@/components/handover/handover-photo-viewer";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { findHandover } from "@/database/handovers";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function HandoverPhotoScreen() {
  const { handoverId, photoId } = useLocalSearchParams<{ handoverId: string; photoId: string }>();
  const handover = useDatabaseQuery(findHandover, handoverId);
  const photo = handover?.photos.find(({ id }) => id === photoId);
  return handover && photo ? (
    <HandoverPhotoViewer handover={handover} photo={photo} />
  ) : (
    <MissingRecordScreen />
  );
}
