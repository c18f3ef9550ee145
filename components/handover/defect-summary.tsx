import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ChipButton from "@/components/handover/chip-button";
import PhotoThumbnails from "@/components/handover/photo-thumbnails";
import { AppText } from "@/components/ui/app-text";
import type { Handover } from "@/database/handovers";
import { countTimelineEvents } from "@/database/timeline-events";
import { filterPhotos } from "@/domain/handover/content";
import type { Defect, HandoverRoom } from "@/domain/handover/types";
import { joinLabels } from "@/domain/labels";
import { useAction } from "@/hooks/use-action";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useServices } from "@/hooks/use-services";
import { findOrCreateDamageEvent, findPlanRoom } from "@/services/handover/damage-event";

interface DefectSummaryProps {
  handover: Handover;
  room: HandoverRoom;
  defect: Defect;
}

/** A defect with its photos, and the buttons that turn it into a damage event or an inquiry. */
export default function DefectSummary({ handover, room, defect }: DefectSummaryProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const hasDamageEvent = useDatabaseQuery(countTimelineEvents, { eventId: defect.id }) > 0;
  const description = defect.description.trim();

  const [openDamageEvent] = useAction(() => {
    const event = findOrCreateDamageEvent(services, handover, room, defect);
    router.navigate(`/events/${event.id}`);
  });

  function openInquiryForm(): void {
    const { unitLabel, landlordName } = handover.content;
    const params = {
      buildingId: handover.buildingId,
      floorId: findPlanRoom(services, room)?.floorId,
      description: `${joinLabels(unitLabel.trim(), room.name.trim())}: ${description}`,
      contactName: landlordName.trim(),
      photoPaths: filterPhotos(handover.photos, defect.id)
        .map(({ path }) => path)
        .join(","),
    };
    router.navigate({ pathname: "/inquiries/new", params });
  }

  return (
    <View className="gap-2 rounded-2xl bg-surface p-3">
      <AppText selectable>{description}</AppText>
      <PhotoThumbnails handover={handover} subjectId={defect.id} />
      <View
        role="group"
        aria-label={`${t("handover.defects.actions")}: ${description}`}
        className="flex-row flex-wrap gap-2"
      >
        <ChipButton
          icon="construct-outline"
          label={t("inquiries.requestRepair")}
          className="grow"
          onPress={openInquiryForm}
        />
        <ChipButton
          icon="time-outline"
          label={t(hasDamageEvent ? "handover.defects.openDamage" : "handover.defects.logDamage")}
          accessibilityHint={hasDamageEvent ? undefined : t("handover.defects.logDamageHint")}
          className="grow"
          onPress={openDamageEvent}
        />
      </View>
    </View>
  );
}
