import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import InquiryForm from "@/components/trades/form/inquiry-form";
import { MessageScreen } from "@/components/ui/message-screen";
import { PillButton } from "@/components/ui/pill-button";
import { listBuildings } from "@/database/buildings";
import { inquiryPrefillSchema } from "@/domain/trades/inquiry-form";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useServices } from "@/hooks/use-services";
import { createFormSeed } from "@/services/trades/inquiry-prefill";

export default function NewInquiryScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { database } = useServices();
  const params = useLocalSearchParams();
  const [seed] = useState(() => createFormSeed(database, inquiryPrefillSchema.parse(params)));
  const buildings = useDatabaseQuery(listBuildings);
  if (buildings.length > 0) return <InquiryForm {...seed} />;

  return (
    <MessageScreen
      navigation="close"
      icon="business-outline"
      title={t("inquiries.noBuildings.title")}
      message={t("inquiries.noBuildings.message")}
    >
      <PillButton
        icon="add"
        label={t("buildings.add")}
        onPress={() => router.replace("/buildings/new")}
      />
    </MessageScreen>
  );
}
