import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { EmptyListMessage } from "@/components/ui/empty-list-message";
import type { IconAction } from "@/components/ui/icon-button";
import { PillButton } from "@/components/ui/pill-button";

interface TimelineEmptyMessageProps {
  hasBuildings: boolean;
  hasCategoryFilter: boolean;
  addAction: IconAction;
  onClearCategory: () => void;
}

export default function TimelineEmptyMessage({
  hasBuildings,
  hasCategoryFilter,
  addAction,
  onClearCategory,
}: TimelineEmptyMessageProps) {
  const { t } = useTranslation();
  const router = useRouter();

  if (!hasBuildings) {
    return (
      <EmptyListMessage
        icon="time-outline"
        title={t("timeline.empty.title")}
        message={t("timeline.noBuildings.message")}
      >
        <PillButton
          icon="add"
          label={t("buildings.add")}
          onPress={() => router.navigate("/buildings/new")}
        />
      </EmptyListMessage>
    );
  }
  if (hasCategoryFilter) {
    return (
      <EmptyListMessage
        icon="funnel-outline"
        title={t("timeline.noMatches.title")}
        message={t("timeline.noMatches.message")}
      >
        <PillButton
          variant="secondary"
          label={t("timeline.noMatches.action")}
          onPress={onClearCategory}
        />
      </EmptyListMessage>
    );
  }
  return (
    <EmptyListMessage
      icon="time-outline"
      title={t("timeline.empty.title")}
      message={t("timeline.empty.message")}
    >
      <PillButton {...addAction} />
    </EmptyListMessage>
  );
}
