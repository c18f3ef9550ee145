import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import PhotoThumbnails from "@/components/handover/photo-thumbnails";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { MenuPanel } from "@/components/ui/menu-panel";
import type { Handover } from "@/database/handovers";
import { countTimelineEvents } from "@/database/timeline-events";
import { filterPhotos } from "@/domain/handover/content";
import type { Defect, HandoverRoom } from "@/domain/handover/types";
import { useAction } from "@/hooks/use-action";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useServices } from "@/hooks/use-services";
import { findOrCreateDamageEvent, findPlanRoom } from "@/services/handover/damage-event";

interface DefectSummaryProps {
  handover: Handover;
  room: HandoverRoom;
  defect: Defect;
}

/** A defect with its photos, and the menu that turns it into a damage event or an inquiry. */
export default function DefectSummary({ handover, room, defect }: DefectSummaryProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasDamageEvent = useDatabaseQuery(countTimelineEvents, { eventId: defect.id }) > 0;
  const description = defect.description.trim();

  const [openDamageEvent] = useAction(() => {
    const event = findOrCreateDamageEvent(services, handover, room, defect);
    router.navigate(`/events/${event.id}`);
  });

  function openInquiryForm(): void {
    const params = {
      buildingId: handover.buildingId,
      floorId: findPlanRoom(services, room)?.floorId,
      description: `${room.name.trim()}: ${description}`,
      photoPaths: filterPhotos(handover.photos, defect.id)
        .map(({ path }) => path)
        .join(","),
    };
    router.navigate({ pathname: "/inquiries/new", params });
  }

  return (
    <View className="gap-2 rounded-2xl bg-surface p-3">
      <View className="flex-row items-center gap-3">
        <AppText selectable className="flex-1">
          {description}
        </AppText>
        <IconButton
          icon="ellipsis-horizontal"
          label={`${t("handover.defects.actions")}: ${description}`}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      <PhotoThumbnails handover={handover} subjectId={defect.id} />
      <MenuPanel
        title={t("handover.defects.actions")}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={[
          {
            icon: "time-outline",
            title: t(hasDamageEvent ? "handover.defects.openDamage" : "handover.defects.logDamage"),
            subtitle: hasDamageEvent ? undefined : t("handover.defects.logDamageHint"),
            onPress: openDamageEvent,
          },
          {
            icon: "construct-outline",
            title: t("inquiries.requestRepair"),
            onPress: openInquiryForm,
          },
        ]}
      />
    </View>
  );
}
