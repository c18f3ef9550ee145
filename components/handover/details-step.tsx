import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AutosaveTextInput from "@/components/handover/autosave-text-input";
import type { HandoverStepProps } from "@/components/handover/step-props";
import { useUpdateHandover } from "@/components/handover/use-update-handover";
import { DateInput } from "@/components/ui/date-input";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { setFields } from "@/domain/handover/content";
import { PARTIES } from "@/domain/handover/types";

export default function DetailsStep({ handover, errors }: HandoverStepProps) {
  const { t } = useTranslation();
  const { saveUpdate } = useUpdateHandover(handover);
  const { content } = handover;
  return (
    <View className="gap-6">
      {PARTIES.map((party) => (
        <AutosaveTextInput
          key={party}
          label={t(`handover.parties.${party}`)}
          placeholder={t("handover.details.namePlaceholder")}
          autoCapitalize="words"
          autoCorrect={false}
          initialText={content[`${party}Name`]}
          error={errors[`${party}Name`]}
          onSave={(name) => saveUpdate(setFields({ [`${party}Name`]: name }))}
        />
      ))}
      <AutosaveTextInput
        label={t("handover.details.unitLabel")}
        placeholder={t("handover.details.unitPlaceholder")}
        initialText={content.unitLabel}
        error={errors.unitLabel}
        onSave={(unitLabel) => saveUpdate(setFields({ unitLabel }))}
      />
      <AutosaveTextInput
        label={t("handover.details.address")}
        autoCapitalize="words"
        initialText={content.address}
        error={errors.address}
        onSave={(address) => saveUpdate(setFields({ address }))}
      />
      <DateInput
        label={t("handover.details.date")}
        value={content.date}
        minimumDate={content.moveInDate ?? undefined}
        error={errors.date}
        onChange={(date) => saveUpdate(setFields({ date }))}
      />
      <NoticeBanner icon="checkmark-circle-outline" message={t("handover.form.autosave")} />
    </View>
  );
}
