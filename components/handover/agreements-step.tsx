import { useTranslation } from "react-i18next";
import AutosaveTextInput from "@/components/handover/autosave-text-input";
import type { HandoverStepProps } from "@/components/handover/step-props";
import { useUpdateHandover } from "@/components/handover/use-update-handover";
import { setFields } from "@/domain/handover/content";

export default function AgreementsStep({ handover, errors }: HandoverStepProps) {
  const { t } = useTranslation();
  const { saveUpdate } = useUpdateHandover(handover);
  return (
    <AutosaveTextInput
      label={t("handover.agreements.label")}
      placeholder={t("handover.agreements.placeholder")}
      hint={t("handover.agreements.hint")}
      multiline
      style={{ minHeight: 160 }}
      initialText={handover.content.agreements}
      error={errors.agreements}
      onSave={(agreements) => saveUpdate(setFields({ agreements }))}
    />
  );
}
