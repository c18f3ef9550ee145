import { useLocalSearchParams } from "expo-router";
import InquiryDetail from "@/components/trades/inquiry-detail";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { findInquiry } from "@/database/inquiries";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function InquiryScreen() {
  const { inquiryId } = useLocalSearchParams<{ inquiryId: string }>();
  const inquiry = useDatabaseQuery(findInquiry, inquiryId);
  return inquiry ? <InquiryDetail inquiry={inquiry} /> : <MissingRecordScreen />;
}
