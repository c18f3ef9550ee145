import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import DocumentFileCard from "@/components/documents/document-file-card";
import { FormAmountInput } from "@/components/ui/amount-input";
import { FormDateInput } from "@/components/ui/date-input";
import { DropdownInput, FormDropdownInput, NO_SELECTION } from "@/components/ui/dropdown-input";
import { FormTextInput } from "@/components/ui/labeled-text-input";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import { findBuilding } from "@/database/buildings";
import { updateDocument } from "@/database/documents";
import { listFloors } from "@/database/floors";
import type { StoredDocument } from "@/database/schema/documents";
import { createAmountFieldValue } from "@/domain/amount-field";
import { getToday } from "@/domain/dates";
import { createDocumentSchema, DOCUMENT_CATEGORIES, type DocumentInput } from "@/domain/documents";
import { useAction } from "@/hooks/use-action";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useFormatters } from "@/hooks/use-formatters";
import { useInvalidFormToast } from "@/hooks/use-invalid-form-toast";
import { useRequestReminderPermission } from "@/hooks/use-reminders";
import { useServices } from "@/hooks/use-services";
import { useSettings } from "@/hooks/use-settings";

export default function DocumentForm({ document }: { document: StoredDocument }) {
  const { t } = useTranslation();
  const { database, haptics } = useServices();
  const { language } = useFormatters();
  const settings = useSettings();
  const showInvalidFormToast = useInvalidFormToast();
  const requestReminderPermission = useRequestReminderPermission();
  const building = useDatabaseQuery(findBuilding, document.buildingId);
  const floors = useDatabaseQuery(listFloors, document.buildingId);
  const { title, category, date, validUntil, floorId } = document;
  const amount = createAmountFieldValue(
    document.amountMinor,
    document.currency ?? settings.currency,
    language,
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createDocumentSchema(t, language)),
    defaultValues: { title, category, date, validUntil, floorId, amount },
  });
  const { leaveScreen, isLeaving } = useDiscardGuard(useFormState({ control }).isDirty);

  const [saveDocument, isSaving] = useAction(async (input: DocumentInput) => {
    updateDocument(database, document.id, input);
    haptics.playEffect("save");
    if (input.validUntil && input.validUntil > getToday()) await requestReminderPermission();
    leaveScreen();
  });

  const categoryOptions = DOCUMENT_CATEGORIES.map((value) => ({
    value,
    label: t(`documents.categories.${value}`),
  }));
  const floorOptions = [
    { value: NO_SELECTION, label: t("documents.form.wholeBuilding") },
    ...floors.map(({ id, label }) => ({ value: id, label })),
  ];

  return (
    <ScreenContainer
      navigation="close"
      overline={building?.name}
      title={t("documents.form.heading")}
      footer={
        <PillButton
          label={t("common.save")}
          isBusy={isSaving || isLeaving}
          onPress={handleSubmit(saveDocument, showInvalidFormToast)}
        />
      }
    >
      <View className="gap-6">
        <DocumentFileCard document={document} />
        <FormTextInput control={control} name="title" label={t("documents.form.title")} />
        <FormDropdownInput
          control={control}
          name="category"
          label={t("documents.form.category")}
          options={categoryOptions}
        />
        <FormDateInput control={control} name="date" label={t("documents.form.date")} />
        <FormAmountInput control={control} name="amount" label={t("documents.form.amount")} />
        {floors.length > 0 && (
          <Controller
            control={control}
            name="floorId"
            render={({ field }) => (
              <DropdownInput
                label={t("documents.form.floor")}
                options={floorOptions}
                value={field.value ?? NO_SELECTION}
                onChange={(value) => field.onChange(value === NO_SELECTION ? null : value)}
              />
            )}
          />
        )}
        <FormDateInput
          control={control}
          name="validUntil"
          label={t("documents.form.validUntil")}
          isOptional
        />
      </View>
    </ScreenContainer>
  );
}
