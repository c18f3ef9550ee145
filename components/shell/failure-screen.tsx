import { useTranslation } from "react-i18next";
import { MessageScreen } from "@/components/ui/message-screen";
import { PillButton } from "@/components/ui/pill-button";

/** Shown when rendering throws. */
export default function FailureScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon="alert-circle-outline"
      title={t("common.errors.renderTitle")}
      message={t("common.errors.renderMessage")}
    >
      <PillButton label={t("common.retry")} onPress={onRetry} />
    </MessageScreen>
  );
}
