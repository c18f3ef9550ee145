import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { Controller, useForm, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import DocumentSelectionField from "@/components/documents/document-selection-field";
import { FormAmountInput } from "@/components/ui/amount-input";
import { FormDateInput } from "@/components/ui/date-input";
import { FormDropdownInput } from "@/components/ui/dropdown-input";
import { FormTextInput } from "@/components/ui/labeled-text-input";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import {
  completeMaintenanceTask,
  listTaskCompletions,
  type TaskSummary,
} from "@/database/maintenance-tasks";
import { createAmountFieldValue } from "@/domain/amount-field";
import { getToday } from "@/domain/dates";
import { EVENT_CATEGORIES, type EventInput } from "@/domain/timeline-events";
import { createCompletionSchema } from "@/domain/upkeep/maintenance-tasks";
import { computeNextDueDate } from "@/domain/upkeep/schedule";
import { useAction } from "@/hooks/use-action";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useFormatters } from "@/hooks/use-formatters";
import { useInvalidFormToast } from "@/hooks/use-invalid-form-toast";
import { useServices } from "@/hooks/use-services";
import { useSettings } from "@/hooks/use-settings";
import { useToast } from "@/hooks/use-toast";

export default function CompletionForm({ task }: { task: TaskSummary }) {
  const { t } = useTranslation();
  const { database, haptics } = useServices();
  const { formatDate, language } = useFormatters();
  const { currency } = useSettings();
  const { showSuccess } = useToast();
  const showInvalidFormToast = useInvalidFormToast();
  const [isAddingDocuments, setIsAddingDocuments] = useState(false);
  const previousEvent = useDatabaseQuery(listTaskCompletions, task.id).at(0);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createCompletionSchema(t, language)),
    defaultValues: {
      buildingId: task.buildingId,
      title: task.title,
      date: getToday(),
      category: previousEvent?.category ?? "inspection",
      cost: createAmountFieldValue(null, previousEvent?.currency ?? currency, language),
      // A task that does not repeat is deleted, so its event takes over the notes.
      description: task.repeatMonths === null ? (task.notes ?? "") : "",
      linkedDocIds: [],
      linkedPhotoIds: [],
    },
  });
  const nextDueDate = computeNextDueDate(task, useWatch({ control, name: "date" }));
  const { leaveScreen, isLeaving } = useDiscardGuard(useFormState({ control }).isDirty);

  const [completeTask, isSaving] = useAction((input: EventInput) => {
    const dueDate = completeMaintenanceTask(database, task.id, input);
    haptics.playEffect("save");
    showSuccess(
      dueDate
        ? t("upkeep.completion.savedWithNextDate", { date: formatDate(dueDate) })
        : t("upkeep.completion.saved"),
    );
    leaveScreen();
  });

  return (
    <ScreenContainer
      navigation="close"
      overline={task.buildingName}
      title={task.title}
      footer={
        <PillButton
          icon="checkmark"
          label={t("upkeep.completion.save")}
          isBusy={isSaving || isLeaving || isAddingDocuments}
          onPress={handleSubmit(completeTask, showInvalidFormToast)}
        />
      }
    >
      <View className="gap-6">
        <NoticeBanner
          tone="success"
          icon="checkmark-circle-outline"
          message={
            nextDueDate
              ? t("upkeep.completion.repeats", { date: formatDate(nextDueDate) })
              : t("upkeep.completion.ends")
          }
        />
        <FormDateInput control={control} name="date" label={t("upkeep.completion.date")} />
        <FormAmountInput control={control} name="cost" label={t("timeline.form.cost")} />
        <FormDropdownInput
          control={control}
          name="category"
          label={t("timeline.form.category")}
          options={EVENT_CATEGORIES.map((value) => ({
            value,
            label: t(`timeline.categories.${value}`),
          }))}
        />
        <FormTextInput
          control={control}
          name="description"
          label={t("timeline.form.description")}
          multiline
        />
        <Controller
          control={control}
          name="linkedDocIds"
          render={({ field }) => (
            <DocumentSelectionField
              buildingId={task.buildingId}
              selectedIds={field.value}
              onChange={field.onChange}
              onBusyChange={setIsAddingDocuments}
            />
          )}
        />
      </View>
    </ScreenContainer>
  );
}
