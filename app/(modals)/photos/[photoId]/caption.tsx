import { useLocalSearchParams } from "expo-router";
import CaptionForm from "@/components/photos/caption-form";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { findPhoto } from "@/database/photos";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function PhotoCaptionScreen() {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  const photo = useDatabaseQuery(findPhoto, photoId);
  return photo ? <CaptionForm photo={photo} /> : <MissingRecordScreen />;
}
