import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import InquiryForm from "@/components/trades/form/inquiry-form";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { findInquiry } from "@/database/inquiries";
import { pickInquiryInput } from "@/domain/trades/inquiry-form";
import { useServices } from "@/hooks/use-services";

export default function EditInquiryScreen() {
  const { database } = useServices();
  const { inquiryId } = useLocalSearchParams<{ inquiryId: string }>();
  // Read once, because the form stays on screen for a moment after it has queued the draft.
  const [inquiry] = useState(() => findInquiry(database, inquiryId));
  if (inquiry?.status !== "draft") return <MissingRecordScreen />;
  return (
    <InquiryForm
      inquiryId={inquiry.id}
      initialValues={pickInquiryInput(inquiry)}
      initialPhotoPaths={[]}
    />
  );
}
