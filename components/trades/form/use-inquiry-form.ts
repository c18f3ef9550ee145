import { zodResolver } from "@hookform/resolvers/zod";
import type { TFunction } from "i18next";
import { useEffect, useState } from "react";
import { useForm, type FieldErrors, type FieldPath, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { offersTrade } from "@/database/companies";
import type { Inquiry } from "@/database/schema/inquiries";
import type { RejectionReason } from "@/domain/trades/inquiries";
import { describeRejection, type InquiryFormValues } from "@/domain/trades/inquiry-form";
import { createInquirySchema } from "@/domain/trades/inquiry-schema";
import { useServices } from "@/hooks/use-services";

function createServerErrors(
  t: TFunction,
  reasons: RejectionReason[],
): FieldErrors<InquiryFormValues> {
  return Object.fromEntries(
    reasons
      .filter(({ field }) => field !== null)
      .map((reason) => [reason.field, { type: "server", message: describeRejection(t, reason) }]),
  );
}

/** Returns the form state. It starts with the errors for which the server refused draft. */
export function useInquiryForm(
  initialValues: InquiryFormValues,
  draft: Inquiry | undefined,
): UseFormReturn<InquiryFormValues> {
  const { t } = useTranslation();
  const { database } = useServices();
  const [serverErrors] = useState(() => createServerErrors(t, draft?.rejectionReasons ?? []));
  const schema = createInquirySchema(t, {
    isCompanyRequired: Boolean(draft?.declinedCompanyIds.length),
    isCompanyListed: (companyId) => !draft || offersTrade(database, companyId, draft.tradeCategory),
  });
  const form = useForm<InquiryFormValues>({
    resolver: zodResolver(schema),
    defaultValues: initialValues,
    errors: serverErrors,
  });

  // The library revalidates on change only after a submit, and a step is not submitted.
  const { subscribe, getFieldState, trigger } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name }) {
          const fieldName = name as FieldPath<InquiryFormValues> | undefined;
          if (fieldName && getFieldState(fieldName).invalid) void trigger(fieldName);
        },
      }),
    [subscribe, getFieldState, trigger],
  );

  return form;
}
