import { useLocalSearchParams } from "expo-router";
import DocumentForm from "@/components/documents/document-form";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { findDocument } from "@/database/documents";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function EditDocumentScreen() {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const document = useDatabaseQuery(findDocument, documentId);
  return document ? <DocumentForm document={document} /> : <MissingRecordScreen />;
}
