import { useLocalSearchParams } from "expo-router";
import { ImageScreen } from "@/components/ui/image-screen";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { findDocument } from "@/database/documents";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function DocumentImageScreen() {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const document = useDatabaseQuery(findDocument, documentId);
  if (!document) return <MissingRecordScreen />;

  return <ImageScreen path={document.filePath} title={document.title} />;
}
