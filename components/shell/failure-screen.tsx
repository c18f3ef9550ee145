import { useTranslation } from "react-i18next";
import { MessageScreen } from "@/components/ui/message-screen";
import { PillButton } from "@/components/ui/pill-button";

interface FailureScreenProps {
  phase: "startup" | "render";
  onRetry: () => void;
}

export default function FailureScreen({ phase, onRetry }: FailureScreenProps) {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon="alert-circle-outline"
      title={t(`common.errors.${phase}Title`)}
      message={t(`common.errors.${phase}Message`)}
    >
      <PillButton label={t("common.retry")} onPress={onRetry} />
    </MessageScreen>
  );
}
