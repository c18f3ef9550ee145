import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { ActionTile } from "@/components/ui/action-tile";
import { listHandovers } from "@/database/handovers";
import { getHandoverStatus, type HandoverStatus } from "@/domain/handover/signatures";
import { useDatabaseQuery } from "@/hooks/use-database-query";

const STATUSES: HandoverStatus[] = ["signed", "declined", "draft"];

export default function HandoversTile({ buildingId }: { buildingId: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const handovers = useDatabaseQuery(listHandovers, buildingId);
  const countLabels = STATUSES.flatMap((status) => {
    const count = handovers.filter((handover) => getHandoverStatus(handover) === status).length;
    return count > 0 ? t(`handover.tile.${status}`, { count }) : [];
  });
  return (
    <ActionTile
      icon="key-outline"
      title={t("handover.title")}
      subtitle={countLabels.join(", ") || t("handover.tile.hint")}
      onPress={() => router.navigate(`/buildings/${buildingId}/handovers`)}
    />
  );
}
