import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ListingStepProps } from "@/components/listing/step-props";
import { LabeledChips } from "@/components/ui/choice-chips";
import { FormDateInput } from "@/components/ui/date-input";
import { FormTextInput } from "@/components/ui/labeled-text-input";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { CERTIFICATE_TYPES } from "@/domain/listing/listing";
import { ENERGY_UNIT } from "@/domain/listing/quantities";

function CertificateFields({ control }: Pick<ListingStepProps, "control">) {
  const { t } = useTranslation();
  return (
    <>
      <FormDateInput
        control={control}
        name="energy.certificateDate"
        label={t("listing.fields.certificateDate")}
        isOptional
      />
      <FormTextInput
        control={control}
        name="energy.finalEnergy"
        label={t("listing.fields.finalEnergy")}
        inputMode="decimal"
        unit={ENERGY_UNIT}
      />
      <FormTextInput
        control={control}
        name="energy.primaryEnergy"
        label={t("listing.fields.primaryEnergy")}
        inputMode="decimal"
        unit={ENERGY_UNIT}
      />
      <FormTextInput
        control={control}
        name="energy.energySource"
        label={t("listing.fields.energySource")}
        placeholder={t("listing.hints.energySource")}
      />
      <FormTextInput
        control={control}
        name="energy.energyClass"
        label={t("listing.fields.energyClass")}
        hint={t("listing.hints.energyClass")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}

export default function EnergyStep({ control }: ListingStepProps) {
  const { t } = useTranslation();
  const { field: typeField } = useController({ control, name: "energy.certificateType" });
  return (
    <>
      <LabeledChips
        label={t("listing.fields.certificateType")}
        options={CERTIFICATE_TYPES.map((value) => ({
          value,
          label: t(`listing.certificateTypes.${value}`),
        }))}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      {typeField.value !== "unavailable" && <CertificateFields control={control} />}
      <FormTextInput
        control={control}
        name="energy.yearBuilt"
        label={t("listing.fields.yearBuilt")}
        inputMode="numeric"
      />
      <NoticeBanner message={t("listing.legalNotice")} />
    </>
  );
}
