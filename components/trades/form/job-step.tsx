import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { InquiryStepProps } from "@/components/trades/form/step-props";
import { AppText } from "@/components/ui/app-text";
import { FormTextInput } from "@/components/ui/labeled-text-input";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { OptionCard } from "@/components/ui/option-card";
import { URGENCIES } from "@/domain/trades/inquiries";

export default function JobStep({ form: { control } }: Pick<InquiryStepProps, "form">) {
  const { t } = useTranslation();
  const { value: selectedUrgency, onChange } = useController({ control, name: "urgency" }).field;
  return (
    <>
      <FormTextInput
        control={control}
        name="description"
        label={t("inquiries.fields.description")}
        placeholder={t("inquiries.form.descriptionPlaceholder")}
        multiline
      />
      <View role="radiogroup" aria-label={t("inquiries.fields.urgency")} className="gap-2.5">
        <AppText variant="label">{t("inquiries.fields.urgency")}</AppText>
        {URGENCIES.map((urgency) => (
          <OptionCard
            key={urgency}
            title={t(`inquiries.urgencies.${urgency}.title`)}
            subtitle={t(`inquiries.urgencies.${urgency}.hint`)}
            isSelected={urgency === selectedUrgency}
            onPress={() => onChange(urgency)}
          />
        ))}
      </View>
      {selectedUrgency === "urgent" && (
        <NoticeBanner
          tone="warning"
          icon="warning-outline"
          message={t("inquiries.form.emergencyHint")}
        />
      )}
    </>
  );
}
