import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import DefectSummary from "@/components/handover/defect-summary";
import PhotoThumbnails from "@/components/handover/photo-thumbnails";
import { AppText } from "@/components/ui/app-text";
import { StatusBadge } from "@/components/ui/status-badge";
import type { Handover } from "@/database/handovers";
import { CONDITION_TONES, countMissingKeys, getRoomCondition } from "@/domain/handover/findings";
import {
  describeCondition,
  describeConsumption,
  describeMoveInCount,
  describeMoveInFindings,
  describeMoveInReading,
  describeReading,
  getMeterName,
} from "@/domain/handover/texts";
import type { HandoverRoom, KeySet, Meter } from "@/domain/handover/types";
import { useFormatters } from "@/hooks/use-formatters";

/** Unlike ListRow, it never truncates: the parties sign this text. */
function SummaryRow({
  title,
  subtitle,
  trailing,
  children,
}: PropsWithChildren<{ title: string; subtitle: string; trailing: ReactNode }>) {
  return (
    <View className="gap-2 border-b border-border py-3">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <AppText variant="rowTitle" className="max-w-full">
            {title}
          </AppText>
          {trailing}
        </View>
        {subtitle !== "" && (
          <AppText variant="secondary" className="mt-0.5">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

export function RoomSummary({ handover, room }: { handover: Handover; room: HandoverRoom }) {
  const { t } = useTranslation();
  return (
    <SummaryRow
      title={room.name}
      subtitle={describeMoveInFindings(t, handover.content, room)}
      trailing={
        <StatusBadge
          label={describeCondition(t, room)}
          tone={CONDITION_TONES[getRoomCondition(room)]}
        />
      }
    >
      {room.defects.map((defect) => (
        <DefectSummary key={defect.id} handover={handover} room={room} defect={defect} />
      ))}
    </SummaryRow>
  );
}

export function MeterSummary({ handover, meter }: { handover: Handover; meter: Meter }) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const reading = describeReading(t, meter.reading, meter.kind, language);
  const consumption = describeConsumption(t, meter, language);
  return (
    <SummaryRow
      title={getMeterName(t, meter)}
      subtitle={describeMoveInReading(t, meter, language)}
      trailing={
        meter.reading === null ? (
          <StatusBadge label={reading} />
        ) : (
          <AppText variant="rowTitle" isTabular>
            {reading}
          </AppText>
        )
      }
    >
      {consumption !== null && (
        <AppText variant="action" color="info-text" className="-mt-2">
          {t("handover.meters.consumptionValue", { value: consumption })}
        </AppText>
      )}
      <PhotoThumbnails handover={handover} subjectId={meter.id} />
    </SummaryRow>
  );
}

export function KeySummary({ keySet }: { keySet: KeySet }) {
  const { t } = useTranslation();
  const missingCount = countMissingKeys(keySet) ?? 0;
  return (
    <SummaryRow
      title={keySet.name}
      subtitle={describeMoveInCount(t, keySet)}
      trailing={
        <View className="flex-row items-center gap-3">
          {missingCount > 0 && (
            <StatusBadge
              tone="danger"
              label={t("handover.keys.missing", { count: missingCount })}
            />
          )}
          {keySet.count === null ? (
            <StatusBadge label={t("handover.keys.notCounted")} />
          ) : (
            <AppText variant="rowTitle" isTabular>
              {keySet.count}
            </AppText>
          )}
        </View>
      }
    />
  );
}
