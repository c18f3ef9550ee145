import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { ImageScreen } from "@/components/ui/image-screen";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { listInquiryPhotos } from "@/database/inquiry-photos";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function InquiryPhotoScreen() {
  const { t } = useTranslation();
  const { inquiryId, photoId } = useLocalSearchParams<{ inquiryId: string; photoId: string }>();
  const photos = useDatabaseQuery(listInquiryPhotos, inquiryId);
  const index = photos.findIndex(({ id }) => id === photoId);
  if (index === -1) return <MissingRecordScreen />;
  return (
    <ImageScreen
      path={photos[index].path}
      title={t("inquiries.photoLabel", { number: index + 1 })}
    />
  );
}
