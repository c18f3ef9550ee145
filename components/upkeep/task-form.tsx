import { zodResolver } from "@hookform/resolvers/zod";
import type { TFunction } from "i18next";
import { useController, useForm, useFormState, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FilterChips } from "@/components/ui/choice-chips";
import { FormDateInput } from "@/components/ui/date-input";
import { DropdownInput, FormDropdownInput } from "@/components/ui/dropdown-input";
import { FormTextInput } from "@/components/ui/labeled-text-input";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import { listBuildings } from "@/database/buildings";
import {
  createTaskSchema,
  describeReminder,
  describeRepeat,
  getSuggestedFields,
  REMINDER_LEAD_DAYS_OPTIONS,
  REPEAT_MONTHS_OPTIONS,
  TASK_SUGGESTIONS,
  type TaskFormValues,
  type TaskInput,
} from "@/domain/upkeep/maintenance-tasks";
import { useAction } from "@/hooks/use-action";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useInvalidFormToast } from "@/hooks/use-invalid-form-toast";
import { useRequestReminderPermission } from "@/hooks/use-reminders";
import { useServices } from "@/hooks/use-services";

interface NumberDropdownProps {
  control: Control<TaskFormValues, unknown, TaskInput>;
  name: "repeatMonths" | "reminderLeadDays";
  label: string;
  values: (number | null)[];
  describeValue: (t: TFunction, value: number | null) => string;
}

/** DropdownInput takes string values, so each number or null passes through it as JSON. */
function NumberDropdown({ control, name, label, values, describeValue }: NumberDropdownProps) {
  const { t } = useTranslation();
  const {
    field: { value: selectedValue, onChange },
  } = useController({ control, name });
  return (
    <DropdownInput
      label={label}
      options={values.map((value) => ({
        value: JSON.stringify(value),
        label: describeValue(t, value),
      }))}
      value={JSON.stringify(selectedValue)}
      onChange={(json) => onChange(JSON.parse(json))}
    />
  );
}

interface TaskFormProps {
  initialTask: TaskInput;
  isNew?: boolean;
  onSave: (input: TaskInput) => void;
}

export default function TaskForm({ initialTask, isNew = false, onSave }: TaskFormProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const requestReminderPermission = useRequestReminderPermission();
  const showInvalidFormToast = useInvalidFormToast();
  const buildings = useDatabaseQuery(listBuildings);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createTaskSchema(t)),
    defaultValues: { ...initialTask, notes: initialTask.notes ?? "" },
  });
  const [buildingId, title] = useWatch({ control, name: ["buildingId", "title"] });
  const { leaveScreen, isLeaving } = useDiscardGuard(useFormState({ control }).isDirty);

  const [saveTask, isSaving] = useAction(async (input: TaskInput) => {
    onSave(input);
    haptics.playEffect("save");
    if (input.reminderLeadDays !== null) await requestReminderPermission();
    leaveScreen();
  });

  function applySuggestion(suggestionName: string | undefined): void {
    const fields = getSuggestedFields(t, suggestionName);
    setValue("title", fields.title, { shouldDirty: true, shouldValidate: true });
    setValue("repeatMonths", fields.repeatMonths, { shouldDirty: true });
  }

  const suggestionOptions = TASK_SUGGESTIONS.map(({ name }) => ({
    value: name,
    label: t(`upkeep.suggestions.${name}`),
  }));

  return (
    <ScreenContainer
      navigation="close"
      overline={buildings.find(({ id }) => id === buildingId)?.name}
      title={t(isNew ? "upkeep.form.newHeading" : "upkeep.form.editHeading")}
      footer={
        <PillButton
          label={t("common.save")}
          isBusy={isSaving || isLeaving}
          onPress={handleSubmit(saveTask, showInvalidFormToast)}
        />
      }
    >
      <View className="gap-6 pt-3">
        <View className="gap-3">
          <FormTextInput control={control} name="title" label={t("timeline.form.title")} />
          {isNew && (
            <FilterChips
              label={t("upkeep.suggestions.title")}
              options={suggestionOptions}
              value={suggestionOptions.find(({ label }) => label === title)?.value}
              onChange={applySuggestion}
            />
          )}
        </View>
        {buildings.length > 1 && (
          <FormDropdownInput
            control={control}
            name="buildingId"
            label={t("timeline.form.building")}
            options={buildings.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
        <FormDateInput control={control} name="dueDate" label={t("upkeep.form.dueDate")} />
        <NumberDropdown
          control={control}
          name="repeatMonths"
          label={t("upkeep.form.repeat")}
          values={REPEAT_MONTHS_OPTIONS}
          describeValue={describeRepeat}
        />
        <NumberDropdown
          control={control}
          name="reminderLeadDays"
          label={t("upkeep.form.reminder")}
          values={REMINDER_LEAD_DAYS_OPTIONS}
          describeValue={describeReminder}
        />
        <FormTextInput control={control} name="notes" label={t("upkeep.form.notes")} multiline />
      </View>
    </ScreenContainer>
  );
}
