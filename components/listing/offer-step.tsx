import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ListingStepProps } from "@/components/listing/step-props";
import { FormAmountInput } from "@/components/ui/amount-input";
import { FormTextInput } from "@/components/ui/labeled-text-input";
import { SwitchRow } from "@/components/ui/list-row";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { OFFER_TYPES } from "@/domain/listing/listing";
import { AREA_UNITS } from "@/domain/units";
import { useFormatters } from "@/hooks/use-formatters";

export default function OfferStep({ control, building }: ListingStepProps) {
  const { t } = useTranslation();
  const { unitSystem } = useFormatters();
  const { field: offerTypeField } = useController({ control, name: "offer.offerType" });
  const { field: streetField } = useController({ control, name: "offer.isStreetShown" });
  return (
    <>
      <SegmentedControl
        label={t("listing.fields.offerType")}
        options={OFFER_TYPES.map((value) => ({ value, label: t(`listing.offerTypes.${value}`) }))}
        value={offerTypeField.value}
        onChange={offerTypeField.onChange}
      />
      <FormTextInput
        control={control}
        name="offer.headline"
        label={t("listing.fields.headline")}
        placeholder={t("listing.hints.headline")}
      />
      <FormTextInput
        control={control}
        name="offer.description"
        label={t("listing.fields.description")}
        placeholder={t("listing.hints.description")}
        multiline
      />
      <FormAmountInput
        control={control}
        name="offer.price"
        label={t(`listing.prices.${offerTypeField.value}`)}
      />
      <FormTextInput
        control={control}
        name="offer.livingArea"
        label={t("listing.fields.livingArea")}
        hint={t("listing.hints.livingArea")}
        inputMode="decimal"
        unit={AREA_UNITS[unitSystem]}
      />
      <FormTextInput
        control={control}
        name="offer.roomCount"
        label={t("listing.fields.roomCount")}
        inputMode="decimal"
      />
      <View className="gap-2">
        <FormTextInput
          control={control}
          name="offer.locality"
          label={t("listing.fields.location")}
          autoCapitalize="words"
          textContentType="addressCity"
        />
        <SwitchRow
          title={t("listing.fields.isStreetShown")}
          subtitle={building.addressLabel ?? t("listing.hints.noAddress")}
          isChecked={streetField.value}
          onChange={streetField.onChange}
        />
      </View>
    </>
  );
}
