import { useTranslation } from "react-i18next";
import type { ListingStepProps } from "@/components/listing/step-props";
import { FormTextInput } from "@/components/ui/labeled-text-input";
import { NoticeBanner } from "@/components/ui/notice-banner";

export default function ContactStep({ control }: ListingStepProps) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextInput
        control={control}
        name="contact.contactName"
        label={t("listing.fields.contactName")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextInput
        control={control}
        name="contact.contactPhone"
        label={t("listing.fields.contactPhone")}
        autoComplete="tel"
        inputMode="tel"
      />
      <FormTextInput
        control={control}
        name="contact.contactEmail"
        label={t("listing.fields.contactEmail")}
        autoComplete="email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <NoticeBanner message={t("listing.hints.contact")} />
    </>
  );
}
