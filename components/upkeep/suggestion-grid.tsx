import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { ActionTile, TileGrid } from "@/components/ui/action-tile";
import { SectionHeader } from "@/components/ui/section-header";
import { SUGGESTION_ICONS } from "@/components/upkeep/upkeep-icons";
import { describeRepeat, TASK_SUGGESTIONS } from "@/domain/upkeep/maintenance-tasks";

/** Each tile opens the form for a new task, filled in from its suggestion. */
export default function SuggestionGrid({ buildingId }: { buildingId?: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <>
      <SectionHeader title={t("upkeep.suggestions.title")} />
      <TileGrid>
        {TASK_SUGGESTIONS.map(({ name, repeatMonths }) => (
          <ActionTile
            key={name}
            icon={SUGGESTION_ICONS[name]}
            title={t(`upkeep.suggestions.${name}`)}
            subtitle={describeRepeat(t, repeatMonths)}
            onPress={() =>
              router.navigate({
                pathname: "/tasks/new",
                params: { buildingId, suggestionName: name },
              })
            }
          />
        ))}
      </TileGrid>
    </>
  );
}
