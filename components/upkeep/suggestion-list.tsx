import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section-header";
import { SUGGESTION_ICONS } from "@/components/upkeep/upkeep-icons";
import { describeRepeat, TASK_SUGGESTIONS } from "@/domain/upkeep/maintenance-tasks";

/** Each row opens the form for a new task, filled in from its suggestion. */
export default function SuggestionList({ buildingId }: { buildingId?: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <>
      <SectionHeader title={t("upkeep.suggestions.title")} />
      {TASK_SUGGESTIONS.map(({ name, repeatMonths }) => (
        <ListRow
          key={name}
          icon={SUGGESTION_ICONS[name]}
          title={t(`upkeep.suggestions.${name}`)}
          subtitle={describeRepeat(t, repeatMonths)}
          trailing={<Icon name="add" />}
          onPress={() =>
            router.navigate({
              pathname: "/tasks/new",
              params: { buildingId, suggestionName: name },
            })
          }
        />
      ))}
    </>
  );
}
