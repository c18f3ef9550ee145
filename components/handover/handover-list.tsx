import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import HandoverCard from "@/components/handover/handover-card";
import { EmptyListMessage } from "@/components/ui/empty-list-message";
import type { IconAction } from "@/components/ui/icon-button";
import { ListScreen } from "@/components/ui/list-screen";
import { PillButton } from "@/components/ui/pill-button";
import { listHandovers } from "@/database/handovers";
import type { Building } from "@/database/schema/buildings";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function HandoverList({ building }: { building: Building }) {
  const { t } = useTranslation();
  const router = useRouter();
  const handovers = useDatabaseQuery(listHandovers, building.id);
  const addAction: IconAction = {
    icon: "add",
    label: t("handover.add"),
    onPress: () => router.navigate(`/buildings/${building.id}/new-handover`),
  };
  return (
    <ListScreen
      navigation="back"
      overline={building.name}
      title={t("handover.title")}
      floatingAction={handovers.length > 0 ? addAction : undefined}
      data={handovers}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <HandoverCard handover={item} />}
      emptyMessage={
        <EmptyListMessage
          icon="key-outline"
          title={t("handover.empty.title")}
          message={t("handover.empty.message")}
        >
          <PillButton {...addAction} />
        </EmptyListMessage>
      }
    />
  );
}
