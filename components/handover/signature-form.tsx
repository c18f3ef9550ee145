import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import SignaturePad from "@/components/handover/signature-pad";
import { AppText } from "@/components/ui/app-text";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import type { Handover } from "@/database/handovers";
import { summarizeFindings } from "@/domain/handover/texts";
import type { Party, SignatureInput, Stroke } from "@/domain/handover/types";
import { joinLabels } from "@/domain/labels";
import { useAction } from "@/hooks/use-action";
import { useConfirm } from "@/hooks/use-confirm";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useServices } from "@/hooks/use-services";
import { recordSignature } from "@/services/handover/drafts";

export default function SignatureForm({ handover, party }: { handover: Handover; party: Party }) {
  const { t } = useTranslation();
  const services = useServices();
  const confirm = useConfirm();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const { leaveScreen, isLeaving } = useDiscardGuard(strokes.length > 0);
  const name = handover.content[`${party}Name`].trim();
  const summary = summarizeFindings(t, handover.content);

  function saveAndClose(signature: SignatureInput): void {
    recordSignature(services, handover.id, party, signature);
    services.haptics.playEffect("save");
    leaveScreen();
  }

  const [confirmSignature] = useAction(() => saveAndClose({ status: "signed", strokes }));
  const [confirmDecline] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t("handover.signing.declineTitle", { name }),
      message: t("handover.signing.declineMessage"),
      confirmLabel: t("handover.signing.declineConfirm"),
    });
    if (isConfirmed) saveAndClose({ status: "declined" });
  });

  return (
    <ScreenContainer
      navigation="close"
      overline={joinLabels(
        t(`handover.parties.${party}`),
        t(`handover.protocolTitles.${handover.kind}`),
      )}
      title={name}
      actions={[
        {
          icon: "refresh-outline",
          label: t("handover.signing.clear"),
          disabled: strokes.length === 0,
          onPress: () => setStrokes([]),
        },
      ]}
      footer={
        // In the footer, the pad is always fully visible and no scroll view competes for a stroke.
        <>
          <SignaturePad strokes={strokes} setStrokes={setStrokes} />
          <PillButton
            label={t("handover.signing.confirm")}
            isBusy={isLeaving}
            onPress={confirmSignature}
          />
        </>
      }
    >
      <View className="gap-3">
        <AppText>{t("handover.signing.statement")}</AppText>
        {summary !== "" && <NoticeBanner icon="clipboard-outline" message={summary} />}
        <PillButton
          variant="secondary"
          label={t("handover.signing.decline")}
          disabled={isLeaving}
          onPress={confirmDecline}
          className="mt-2"
        />
      </View>
    </ScreenContainer>
  );
}
