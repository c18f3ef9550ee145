import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { InquiryStepProps } from "@/components/trades/form/step-props";
import { useCompanyDirectory } from "@/components/trades/use-company-directory";
import { AppText } from "@/components/ui/app-text";
import { DropdownInput, NO_SELECTION } from "@/components/ui/dropdown-input";
import { FormTextInput } from "@/components/ui/labeled-text-input";
import { NoticeBanner } from "@/components/ui/notice-banner";

function CompanyField({
  form: { control, setValue },
  draft,
}: Pick<InquiryStepProps, "form" | "draft">) {
  const { t } = useTranslation();
  const directory = useCompanyDirectory(draft.tradeCategory);
  const {
    field: { value: companyId, onChange },
    fieldState: { error },
  } = useController({ control, name: "companyId" });
  const companyName = useWatch({ control, name: "companyName" });

  const companies = directory.companies.filter(({ id }) => !draft.declinedCompanyIds.includes(id));
  const selectedCompany = companies.find(({ id }) => id === companyId);
  const isAnyCompanyAllowed = draft.declinedCompanyIds.length === 0;
  const options = [
    ...(isAnyCompanyAllowed ? [{ value: NO_SELECTION, label: t("inquiries.anyCompany") }] : []),
    // A chosen company that has left the directory stays visible until the user replaces it.
    ...(companyId && companyName && !selectedCompany
      ? [{ value: companyId, label: companyName }]
      : []),
    ...companies.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const hint =
    isAnyCompanyAllowed && !companyId
      ? t("inquiries.form.anyCompanyHint")
      : selectedCompany?.serviceArea;

  function selectCompany(selectedId: string): void {
    if (selectedId === companyId) return;
    const company = companies.find(({ id }) => id === selectedId);
    setValue("companyName", company?.name ?? null);
    onChange(company?.id ?? null);
  }

  return (
    <View className="gap-1.5">
      <DropdownInput
        label={t("inquiries.fields.company")}
        options={options}
        value={companyId ?? NO_SELECTION}
        onChange={selectCompany}
        error={error?.message}
      />
      {hint && !error && <AppText variant="secondary">{hint}</AppText>}
      {directory.failure && (
        <NoticeBanner
          icon="cloud-offline-outline"
          message={t("inquiries.form.directoryUnavailable")}
        />
      )}
      {directory.fetchedAt && options.length === 0 && (
        <NoticeBanner message={t("inquiries.form.noOtherCompany")} />
      )}
    </View>
  );
}

export default function ContactStep({ form, draft }: InquiryStepProps) {
  const { t } = useTranslation();
  return (
    <>
      <CompanyField form={form} draft={draft} />
      <FormTextInput
        control={form.control}
        name="contactName"
        label={t("inquiries.fields.contactName")}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("contactPhone")}
      />
      <FormTextInput
        control={form.control}
        name="contactPhone"
        label={t("inquiries.fields.contactPhone")}
        hint={t("inquiries.form.phoneHint")}
        autoComplete="tel"
        inputMode="tel"
      />
    </>
  );
}
