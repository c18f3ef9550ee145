import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { Controller, useForm, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import DocumentSelectionField from "@/components/documents/document-selection-field";
import PhotoSelectionField from "@/components/photos/photo-selection-field";
import { FormAmountInput } from "@/components/ui/amount-input";
import { FormDateInput } from "@/components/ui/date-input";
import { DropdownInput, FormDropdownInput } from "@/components/ui/dropdown-input";
import { FormTextInput } from "@/components/ui/labeled-text-input";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import { listBuildings } from "@/database/buildings";
import { createAmountFieldValue } from "@/domain/amount-field";
import { createEventSchema, EVENT_CATEGORIES, type EventInput } from "@/domain/timeline-events";
import { useAction } from "@/hooks/use-action";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useFormatters } from "@/hooks/use-formatters";
import { useInvalidFormToast } from "@/hooks/use-invalid-form-toast";
import { useServices } from "@/hooks/use-services";
import { useSettings } from "@/hooks/use-settings";

interface EventFormProps {
  heading: string;
  initialEvent: EventInput;
  onSave: (input: EventInput) => void;
}

export default function EventForm({ heading, initialEvent, onSave }: EventFormProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { language } = useFormatters();
  const settings = useSettings();
  const showInvalidFormToast = useInvalidFormToast();
  const buildings = useDatabaseQuery(listBuildings);
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
  const [isAddingDocuments, setIsAddingDocuments] = useState(false);
  const { costMinor, currency, ...initialFields } = initialEvent;
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createEventSchema(t, language)),
    defaultValues: {
      ...initialFields,
      cost: createAmountFieldValue(costMinor, currency ?? settings.currency, language),
    },
  });
  const buildingId = useWatch({ control, name: "buildingId" });
  const building = buildings.find(({ id }) => id === buildingId);
  const { isDirty, errors } = useFormState({ control });
  const { leaveScreen, isLeaving } = useDiscardGuard(isDirty);

  const [saveEvent, isSaving] = useAction((input: EventInput) => {
    onSave(input);
    haptics.playEffect("save");
    leaveScreen();
  });

  /** Also clears the links, which belong to the previous building. */
  function selectBuilding(selectedId: string): void {
    if (selectedId === buildingId) return;
    setValue("buildingId", selectedId, { shouldDirty: true, shouldValidate: true });
    setValue("linkedDocIds", []);
    setValue("linkedPhotoIds", []);
  }

  const buildingOptions = buildings.map(({ id, name }) => ({ value: id, label: name }));
  const categoryOptions = EVENT_CATEGORIES.map((value) => ({
    value,
    label: t(`timeline.categories.${value}`),
  }));

  return (
    <ScreenContainer
      navigation="close"
      overline={building?.name}
      title={heading}
      footer={
        <PillButton
          label={t("common.save")}
          isBusy={isSaving || isLeaving || isAddingPhotos || isAddingDocuments}
          onPress={handleSubmit(saveEvent, showInvalidFormToast)}
        />
      }
    >
      <View className="gap-6 pt-3">
        <FormTextInput
          control={control}
          name="title"
          label={t("timeline.form.title")}
          autoFocus={initialEvent.title === ""}
        />
        {buildings.length > 1 && (
          <DropdownInput
            value={buildingId}
            onChange={selectBuilding}
            error={errors.buildingId?.message}
            label={t("timeline.form.building")}
            options={buildingOptions}
          />
        )}
        <FormDropdownInput
          control={control}
          name="category"
          label={t("timeline.form.category")}
          options={categoryOptions}
        />
        <FormDateInput control={control} name="date" label={t("timeline.form.date")} />
        <FormAmountInput control={control} name="cost" label={t("timeline.form.cost")} />
        <FormTextInput
          control={control}
          name="description"
          label={t("timeline.form.description")}
          multiline
        />
        {building && (
          <>
            <Controller
              control={control}
              name="linkedPhotoIds"
              render={({ field }) => (
                <PhotoSelectionField
                  onBusyChange={setIsAddingPhotos}
                  buildingId={buildingId}
                  selectedIds={field.value}
                  onChange={field.onChange}
                />
              )}
            />
            <Controller
              control={control}
              name="linkedDocIds"
              render={({ field }) => (
                <DocumentSelectionField
                  onBusyChange={setIsAddingDocuments}
                  buildingId={buildingId}
                  selectedIds={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </>
        )}
      </View>
    </ScreenContainer>
  );
}
