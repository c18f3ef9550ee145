import { zodResolver } from "@hookform/resolvers/zod";
import { useRouter } from "expo-router";
import { Controller, useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LabeledChips } from "@/components/ui/choice-chips";
import { FormTextInput } from "@/components/ui/labeled-text-input";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import { createBuilding, updateBuilding } from "@/database/buildings";
import type { Building } from "@/database/schema/buildings";
import { BUILDING_TYPES, createBuildingSchema, type BuildingInput } from "@/domain/buildings";
import { useAction } from "@/hooks/use-action";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useServices } from "@/hooks/use-services";

/** Edits building, or adds a new one if it is omitted. */
export default function BuildingForm({ building }: { building?: Building }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { database, haptics } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createBuildingSchema(t)),
    defaultValues: {
      name: building?.name ?? "",
      addressLabel: building?.addressLabel ?? "",
      type: building?.type ?? "house",
      yearBuilt: building?.yearBuilt?.toString() ?? "",
    },
  });
  const { leaveScreen, isLeaving } = useDiscardGuard(useFormState({ control }).isDirty);

  const [saveBuilding, isSaving] = useAction((input: BuildingInput) => {
    if (building) {
      updateBuilding(database, building.id, input);
      leaveScreen();
    } else {
      const { id } = createBuilding(database, input);
      leaveScreen(() => router.replace(`/buildings/${id}`));
    }
    haptics.playEffect("save");
  });

  return (
    <ScreenContainer
      navigation="close"
      overline={building?.name}
      title={t(building ? "buildings.edit" : "buildings.form.newTitle")}
      footer={
        <PillButton
          label={t("buildings.form.save")}
          isBusy={isSaving || isLeaving}
          onPress={handleSubmit(saveBuilding)}
        />
      }
    >
      <View className="gap-6 pt-3">
        <FormTextInput
          control={control}
          name="name"
          label={t("buildings.form.name")}
          placeholder={t("buildings.form.namePlaceholder")}
          autoCapitalize="words"
          autoFocus={!building}
        />
        <FormTextInput
          control={control}
          name="addressLabel"
          label={t("buildings.form.address")}
          placeholder={t("buildings.form.addressPlaceholder")}
          autoComplete="street-address"
          autoCapitalize="words"
        />
        <Controller
          control={control}
          name="type"
          render={({ field }) => (
            <LabeledChips
              label={t("buildings.form.type")}
              options={BUILDING_TYPES.map((value) => ({
                value,
                label: t(`buildings.types.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextInput
          control={control}
          name="yearBuilt"
          label={t("buildings.form.yearBuilt")}
          placeholder={t("buildings.form.yearPlaceholder")}
          inputMode="numeric"
        />
      </View>
    </ScreenContainer>
  );
}
