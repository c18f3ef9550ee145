import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import AutosaveTextInput from "@/components/handover/autosave-text-input";
import { AppText } from "@/components/ui/app-text";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { OptionCard } from "@/components/ui/option-card";
import { computeConsumption } from "@/domain/handover/findings";
import {
  formatReading,
  METER_UNITS,
  parseReading,
  parseUnambiguousReading,
  READING_SCALE,
} from "@/domain/handover/meter-reading";
import type { Meter } from "@/domain/handover/types";
import { useFormatters } from "@/hooks/use-formatters";

interface ReadingFieldProps {
  meter: Meter;
  error?: string;
  onSave: (changes: Partial<Meter>) => boolean;
}

/** Asks whether text such as "18.204" has a decimal mark or a group mark. */
function ReadingQuestion({
  meter,
  candidates,
  onSave,
}: ReadingFieldProps & { candidates: number[] }) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const hints = [
    t("handover.meters.decimalHint", { value: Math.round(candidates[0] / READING_SCALE) }),
    t("handover.meters.integerHint"),
  ];

  function chooseReading(reading: number): void {
    Keyboard.dismiss();
    onSave({ reading });
  }

  return (
    <View role="radiogroup" aria-label={t("handover.meters.question")} className="gap-2">
      <AppText variant="action" aria-live="polite">
        {t("handover.meters.question")}
      </AppText>
      {candidates.map((reading, index) => (
        <OptionCard
          key={reading}
          title={formatReading(reading, meter.kind, language)}
          subtitle={hints[index]}
          isSelected={meter.reading === reading}
          onPress={() => chooseReading(reading)}
        />
      ))}
    </View>
  );
}

export default function ReadingField({ meter, error, onSave }: ReadingFieldProps) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  const { candidates, error: parseError } = parseReading(meter.readingText);
  const consumption = computeConsumption(meter);
  return (
    <>
      <AutosaveTextInput
        label={t("handover.meters.reading")}
        keyboardType="decimal-pad"
        initialText={meter.readingText}
        error={parseError && !isEditing ? t(`handover.readingErrors.${parseError}`) : error}
        unit={METER_UNITS[meter.kind]}
        onFocus={() => setIsEditing(true)}
        onBlur={() => setIsEditing(false)}
        onSave={(readingText) =>
          onSave({ readingText, reading: parseUnambiguousReading(readingText) })
        }
      />
      {candidates.length > 1 && (
        <ReadingQuestion meter={meter} candidates={candidates} onSave={onSave} />
      )}
      {consumption !== null && consumption >= 0 && (
        <NoticeBanner
          tone="info"
          icon="trending-up"
          message={t("handover.meters.consumptionValue", {
            value: formatReading(consumption, meter.kind, language),
          })}
        />
      )}
      {consumption !== null && consumption < 0 && !isEditing && (
        <NoticeBanner
          tone="warning"
          icon="warning-outline"
          message={t("handover.meters.belowMoveInHint")}
        />
      )}
    </>
  );
}
