import { useLocalSearchParams } from "expo-router";
import { AppText } from "@/components/ui/app-text";
import { DarkScreen } from "@/components/ui/dark-screen";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { ScreenFrame } from "@/components/ui/screen-frame";
import { ZoomableImage } from "@/components/ui/zoomable-image";
import { findDocument } from "@/database/documents";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function DocumentImageScreen() {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const document = useDatabaseQuery(findDocument, documentId);
  if (!document) return <MissingRecordScreen />;

  return (
    <DarkScreen>
      <ScreenFrame
        navigation="close"
        footer={
          <AppText role="heading" variant="rowTitle" numberOfLines={2}>
            {document.title}
          </AppText>
        }
      >
        <ZoomableImage path={document.filePath} label={document.title} />
      </ScreenFrame>
    </DarkScreen>
  );
}
