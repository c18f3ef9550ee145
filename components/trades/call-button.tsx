import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { createPhoneUri } from "@/domain/trades/companies";
import { useToast } from "@/hooks/use-toast";
import { UserFacingError } from "@/services/errors";

export default function CallButton({ name, phone }: { name: string; phone: string }) {
  const { t } = useTranslation();
  const { showError } = useToast();

  function startCall(): void {
    // A tablet may have no phone app, so the message shows the number.
    Linking.openURL(createPhoneUri(phone)).catch(() =>
      showError(new UserFacingError("trades.callFailed", { phone })),
    );
  }

  return <IconButton icon="call-outline" label={t("trades.call", { name })} onPress={startCall} />;
}
