import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeySummary, MeterSummary, RoomSummary } from "@/components/handover/summary-rows";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { SectionHeader } from "@/components/ui/section-header";
import type { Handover } from "@/database/handovers";
import { HANDOVER_STEPS, type HandoverContent, type HandoverStep } from "@/domain/handover/types";
import { useFormatters } from "@/hooks/use-formatters";

interface HandoverSummaryProps {
  handover: Handover;
  /** Adds an edit action to each section. */
  onEdit?: (step: HandoverStep) => void;
}

function DetailsCard({ content }: { content: HandoverContent }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const fields = [
    [t("handover.parties.landlord"), content.landlordName],
    [t("handover.parties.tenant"), content.tenantName],
    [t("handover.details.date"), formatDate(content.date)],
    [t("handover.details.unitLabel"), content.unitLabel],
    [t("handover.details.address"), content.address],
  ].filter(([, value]) => value.trim() !== "");
  return (
    <Card className="flex-row flex-wrap gap-y-3 py-4 pl-5 pr-2">
      {fields.map(([label, value]) => (
        <View key={label} accessible className="min-w-[50%] max-w-full pr-3">
          <AppText variant="label">{label}</AppText>
          <AppText variant="rowTitle">{value}</AppText>
        </View>
      ))}
    </Card>
  );
}

/** Everything that the parties sign, in the order of the form. */
export default function HandoverSummary({ handover, onEdit }: HandoverSummaryProps) {
  const { t } = useTranslation();
  const { content } = handover;
  const agreements = content.agreements.trim();
  const rowsByStep: Record<HandoverStep, ReactElement[]> = {
    details: [<DetailsCard key="details" content={content} />],
    rooms: content.rooms.map((room) => (
      <RoomSummary key={room.id} handover={handover} room={room} />
    )),
    meters: content.meters.map((meter) => (
      <MeterSummary key={meter.id} handover={handover} meter={meter} />
    )),
    keys: content.keys.map((keySet) => <KeySummary key={keySet.id} keySet={keySet} />),
    agreements: agreements
      ? [
          <AppText key="agreements" selectable>
            {agreements}
          </AppText>,
        ]
      : [],
  };
  return HANDOVER_STEPS.map((step) => (
    <Fragment key={step}>
      <SectionHeader
        title={t(`handover.steps.${step}`)}
        action={
          onEdit && { label: t("common.edit"), icon: "create-outline", onPress: () => onEdit(step) }
        }
      />
      {rowsByStep[step].length > 0 ? (
        rowsByStep[step]
      ) : (
        <AppText color="muted">{t("handover.review.nothingRecorded")}</AppText>
      )}
    </Fragment>
  ));
}
