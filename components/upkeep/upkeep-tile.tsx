import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { ActionTile } from "@/components/ui/action-tile";
import { DUE_ITEM_ICONS } from "@/components/upkeep/upkeep-icons";
import { countDueItems } from "@/database/due-items";
import type { DueStatus } from "@/domain/upkeep/due-items";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useToday } from "@/hooks/use-today";

const STATUSES_BY_URGENCY: DueStatus[] = ["overdue", "upcoming", "later"];

export default function UpkeepTile({ buildingId }: { buildingId: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const counts = useDatabaseQuery(countDueItems, buildingId, useToday());
  const status = STATUSES_BY_URGENCY.find((candidate) => counts[candidate] > 0);
  return (
    <ActionTile
      icon={DUE_ITEM_ICONS.task}
      title={t("upkeep.title")}
      subtitle={status ? t(`upkeep.counts.${status}`, { count: counts[status] }) : t("upkeep.hint")}
      onPress={() => router.navigate({ pathname: "/tasks", params: { buildingId } })}
    />
  );
}
