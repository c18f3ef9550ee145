import { useTranslation } from "react-i18next";
import AutosaveTextInput from "@/components/handover/autosave-text-input";
import { METER_ICONS } from "@/components/handover/handover-icons";
import ItemCard from "@/components/handover/item-card";
import ItemChips from "@/components/handover/item-chips";
import PhotoField from "@/components/handover/photo-field";
import ReadingField from "@/components/handover/reading-field";
import type { HandoverStepProps } from "@/components/handover/step-props";
import { useUpdateHandover } from "@/components/handover/use-update-handover";
import { AppText } from "@/components/ui/app-text";
import { createId } from "@/database/ids";
import {
  addItems,
  createMeter,
  filterPhotos,
  removeItem,
  updateItem,
} from "@/domain/handover/content";
import { describeMoveInReading, getMeterName } from "@/domain/handover/texts";
import { METER_KINDS, type Meter } from "@/domain/handover/types";
import { useFormatters } from "@/hooks/use-formatters";

function MeterCard({ handover, errors, meter }: HandoverStepProps & { meter: Meter }) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { saveUpdate, saveRemoval } = useUpdateHandover(handover);
  const name = getMeterName(t, meter);
  const hasInput =
    meter.serialNumber !== "" ||
    meter.readingText !== "" ||
    filterPhotos(handover.photos, meter.id).length > 0;
  const saveChanges = (changes: Partial<Meter>): boolean =>
    saveUpdate(updateItem("meters", meter.id, changes));

  return (
    <ItemCard
      icon={METER_ICONS[meter.kind]}
      title={name}
      subtitle={describeMoveInReading(t, meter, language)}
      isRemovable={!meter.moveIn}
      onRemove={() => saveRemoval(removeItem("meters", meter.id), { name, hasInput })}
    >
      {!meter.moveIn && (
        <AutosaveTextInput
          label={t("handover.meters.serialNumber")}
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus={!hasInput}
          initialText={meter.serialNumber}
          error={errors[`${meter.id}.serialNumber`]}
          onSave={(serialNumber) => saveChanges({ serialNumber })}
        />
      )}
      <ReadingField meter={meter} error={errors[`${meter.id}.reading`]} onSave={saveChanges} />
      <PhotoField handover={handover} subjectId={meter.id} />
    </ItemCard>
  );
}

export default function MetersStep({ handover, errors }: HandoverStepProps) {
  const { t } = useTranslation();
  const { saveUpdate } = useUpdateHandover(handover);
  return (
    <>
      <AppText variant="secondary">{t("handover.meters.hint")}</AppText>
      {handover.content.meters.map((meter) => (
        <MeterCard key={meter.id} handover={handover} errors={errors} meter={meter} />
      ))}
      <ItemChips
        title={t("handover.meters.add")}
        actions={METER_KINDS.map((kind) => ({
          icon: METER_ICONS[kind],
          label: t(`handover.meterKinds.${kind}`),
          onPress: () => saveUpdate(addItems("meters", [createMeter(createId(), kind)])),
        }))}
      />
    </>
  );
}
