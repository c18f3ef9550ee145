import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { HANDOVER_ICONS } from "@/components/handover/handover-icons";
import { ActionTile, TileGrid } from "@/components/ui/action-tile";
import { OptionCard } from "@/components/ui/option-card";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import { SectionHeader } from "@/components/ui/section-header";
import { listHandovers } from "@/database/handovers";
import type { Building } from "@/database/schema/buildings";
import { HANDOVER_KINDS, type HandoverKind } from "@/domain/handover/types";
import { joinLabels } from "@/domain/labels";
import { useAction } from "@/hooks/use-action";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useFormatters } from "@/hooks/use-formatters";
import { useServices } from "@/hooks/use-services";
import { startHandover, startMoveOut } from "@/services/handover/drafts";

export default function NewHandoverForm({ building }: { building: Building }) {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const { formatDate } = useFormatters();
  const { leaveScreen, isLeaving } = useDiscardGuard(false);
  const handovers = useDatabaseQuery(listHandovers, building.id);
  const moveIns = handovers.filter((handover) => handover.kind === "moveIn" && handover.finishedAt);
  const usedMoveInIds = new Set(handovers.map((handover) => handover.moveInId));
  const [kind, setKind] = useState<HandoverKind>("moveIn");
  const [moveInId, setMoveInId] = useState(moveIns.find(({ id }) => !usedMoveInIds.has(id))?.id);

  const [createDraft] = useAction(() => {
    const { id } =
      kind === "moveOut" && moveInId
        ? startMoveOut(services, moveInId)
        : startHandover(services, building, kind);
    leaveScreen(() => router.replace(`/handovers/${id}/edit`));
  });

  return (
    <ScreenContainer
      navigation="close"
      overline={building.name}
      title={t("handover.add")}
      footer={<PillButton label={t("handover.start")} isBusy={isLeaving} onPress={createDraft} />}
    >
      <View role="radiogroup" aria-label={t("handover.add")}>
        <TileGrid>
          {HANDOVER_KINDS.map((option) => (
            <ActionTile
              key={option}
              icon={HANDOVER_ICONS[option]}
              title={t(`handover.kinds.${option}`)}
              subtitle={t(`handover.kindHints.${option}`)}
              isSelected={option === kind}
              onPress={() => setKind(option)}
            />
          ))}
        </TileGrid>
      </View>
      {kind === "moveOut" && moveIns.length > 0 && (
        <>
          <SectionHeader title={t("handover.baseline.title")} />
          <View role="radiogroup" aria-label={t("handover.baseline.title")} className="gap-2.5">
            {moveIns.map(({ id, content }) => (
              <OptionCard
                key={id}
                title={joinLabels(content.tenantName.trim(), content.unitLabel.trim())}
                subtitle={joinLabels(
                  formatDate(content.date),
                  usedMoveInIds.has(id) && t("handover.baseline.hasMoveOut"),
                )}
                isSelected={id === moveInId}
                onPress={() => setMoveInId(id)}
              />
            ))}
            <OptionCard
              title={t("handover.baseline.none")}
              subtitle={t("handover.baseline.noneHint")}
              isSelected={moveInId === undefined}
              onPress={() => setMoveInId(undefined)}
            />
          </View>
        </>
      )}
    </ScreenContainer>
  );
}
