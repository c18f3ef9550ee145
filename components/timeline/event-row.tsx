import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import HandoverStatusBadge from "@/components/handover/handover-status-badge";
import { EVENT_ICONS } from "@/components/timeline/event-icons";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { StoredImage } from "@/components/ui/stored-image";
import { TapTarget } from "@/components/ui/tap-target";
import type { HandoverRow } from "@/database/schema/handovers";
import type { EventSummary } from "@/database/timeline-events";
import { joinLabels } from "@/domain/labels";
import { formatOptionalAmount } from "@/domain/money";
import { useFormatters } from "@/hooks/use-formatters";
import { useHasLargeText } from "@/hooks/use-has-large-text";

const MAX_THUMBNAIL_COUNT = 3;

function EventAttachments({ event: { photoPaths, linkedDocIds } }: { event: EventSummary }) {
  const { t } = useTranslation();
  if (photoPaths.length === 0 && linkedDocIds.length === 0) return null;

  return (
    <View className="mt-2 flex-row flex-wrap items-center gap-2">
      {photoPaths.slice(0, MAX_THUMBNAIL_COUNT).map((path) => (
        <StoredImage key={path} path={path} className="h-[52px] w-[52px] rounded-2xl" />
      ))}
      {photoPaths.length > MAX_THUMBNAIL_COUNT && (
        <AppText variant="secondary">{`+${photoPaths.length - MAX_THUMBNAIL_COUNT}`}</AppText>
      )}
      {linkedDocIds.length > 0 && (
        <View className="min-h-10 flex-row items-center gap-1 rounded-2xl border border-border pl-3 pr-4">
          <Icon name="attach-outline" size={18} />
          <AppText variant="action">{t("documents.count", { count: linkedDocIds.length })}</AppText>
        </View>
      )}
    </View>
  );
}

interface EventRowProps {
  event: EventSummary;
  /** The handover that added the event. */
  handover?: HandoverRow;
  isLastOfYear: boolean;
}

/** An event on the timeline. The connecting line ends at the last event of a year. */
export default function EventRow({ event, handover, isLastOfYear }: EventRowProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDayMonth, language } = useFormatters();
  const titleWidthClass = useHasLargeText() ? "basis-full" : "grow basis-36";
  const isDamage = event.category === "damage";
  const cost = formatOptionalAmount(event.costMinor, event.currency, language);

  return (
    <TapTarget onPress={() => router.navigate(`/events/${event.id}`)} className="flex-row gap-3.5">
      <View className="items-center">
        <View
          className={`h-9 w-9 items-center justify-center rounded-full ${isDamage ? "bg-danger-fill" : "bg-surface"}`}
        >
          <Icon
            name={EVENT_ICONS[event.category]}
            size={18}
            color={isDamage ? "danger" : "foreground"}
          />
        </View>
        {!isLastOfYear && <View className="w-0.5 flex-1 bg-border" />}
      </View>
      <View className="flex-1 pb-5">
        <AppText variant="label">
          {joinLabels(formatDayMonth(event.date), t(`timeline.categories.${event.category}`))}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-x-3">
          <AppText variant="rowTitle" numberOfLines={2} className={titleWidthClass}>
            {event.title}
          </AppText>
          {handover && <HandoverStatusBadge handover={handover} />}
          {cost ? (
            <AppText variant="rowTitle" isTabular>
              {cost}
            </AppText>
          ) : null}
        </View>
        <AppText variant="secondary" numberOfLines={2}>
          {joinLabels(event.buildingName, event.description)}
        </AppText>
        <EventAttachments event={event} />
      </View>
    </TapTarget>
  );
}
