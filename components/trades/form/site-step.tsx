import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { InquiryStepProps } from "@/components/trades/form/step-props";
import { DropdownInput, NO_SELECTION } from "@/components/ui/dropdown-input";
import { FormTextInput } from "@/components/ui/labeled-text-input";
import { listBuildings } from "@/database/buildings";
import { offersTrade } from "@/database/companies";
import { listFloors } from "@/database/floors";
import { TRADE_CATEGORIES, type TradeCategory } from "@/domain/trades/companies";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useServices } from "@/hooks/use-services";
import { getSiteDefaults } from "@/services/trades/inquiry-prefill";

export default function SiteStep({
  form: { control, getValues, setValue },
}: Pick<InquiryStepProps, "form">) {
  const { t } = useTranslation();
  const { database } = useServices();
  const trade = useController({ control, name: "tradeCategory" });
  const building = useController({ control, name: "buildingId" });
  const floor = useController({ control, name: "floorId" });
  const buildings = useDatabaseQuery(listBuildings);
  const floors = useDatabaseQuery(listFloors, building.field.value);

  /** Also clears a company that does not offer tradeCategory. */
  function selectTrade(tradeCategory: TradeCategory): void {
    trade.field.onChange(tradeCategory);
    const companyId = getValues("companyId");
    if (!companyId || offersTrade(database, companyId, tradeCategory)) return;
    setValue("companyId", null);
    setValue("companyName", null);
  }

  /** Also replaces the floor and the address, which belong to the previous building. */
  function selectBuilding(buildingId: string): void {
    if (buildingId === building.field.value) return;
    const { siteAddress, postalCode } = getSiteDefaults(database, buildingId);
    building.field.onChange(buildingId);
    setValue("floorId", null);
    setValue("siteAddress", siteAddress);
    setValue("postalCode", postalCode);
  }

  return (
    <>
      <DropdownInput
        label={t("inquiries.fields.tradeCategory")}
        options={TRADE_CATEGORIES.map((value) => ({
          value,
          label: t(`trades.categories.${value}`),
        }))}
        value={trade.field.value}
        onChange={selectTrade}
        error={trade.fieldState.error?.message}
      />
      <DropdownInput
        label={t("inquiries.fields.building")}
        options={buildings.map(({ id, name }) => ({ value: id, label: name }))}
        value={building.field.value}
        onChange={selectBuilding}
        error={building.fieldState.error?.message}
      />
      {floors.length > 0 && (
        <DropdownInput
          label={t("inquiries.fields.floorLabel")}
          options={[
            { value: NO_SELECTION, label: t("inquiries.form.wholeBuilding") },
            ...floors.map(({ id, label }) => ({ value: id, label })),
          ]}
          value={floor.field.value ?? NO_SELECTION}
          onChange={(floorId) => floor.field.onChange(floorId === NO_SELECTION ? null : floorId)}
        />
      )}
      <FormTextInput
        control={control}
        name="siteAddress"
        label={t("inquiries.fields.siteAddress")}
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <FormTextInput
        control={control}
        name="postalCode"
        label={t("inquiries.fields.postalCode")}
        autoComplete="postal-code"
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
      />
    </>
  );
}
