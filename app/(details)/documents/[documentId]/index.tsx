import { useLocalSearchParams } from "expo-router";
import DocumentDetail from "@/components/documents/document-detail";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { findDocument } from "@/database/documents";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function DocumentScreen() {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const document = useDatabaseQuery(findDocument, documentId);
  return document ? <DocumentDetail document={document} /> : <MissingRecordScreen />;
}
