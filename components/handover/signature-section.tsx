import { useTranslation } from "react-i18next";
import { View } from "react-native";
import SignatureDrawing from "@/components/handover/signature-drawing";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { SectionHeader } from "@/components/ui/section-header";
import { StatusBadge } from "@/components/ui/status-badge";
import { computeSignatureViewBox } from "@/domain/handover/signatures";
import { PARTIES, type HandoverRecord, type Party } from "@/domain/handover/types";
import { joinLabels } from "@/domain/labels";
import { useFormatters } from "@/hooks/use-formatters";

interface SignatureSectionProps {
  handover: HandoverRecord;
  /** Makes each card a button. */
  onSign?: (party: Party) => void;
}

function SignatureCard({ handover, party, onSign }: SignatureSectionProps & { party: Party }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const signature = handover.signatures[party];
  const name = handover.content[`${party}Name`];
  return (
    <Card onPress={onSign && (() => onSign(party))} className="px-5 py-4">
      <View className="mb-2 min-h-12 flex-row items-end border-b border-muted pb-2">
        {!signature && (
          <AppText color="muted">
            {t(onSign ? "handover.signing.tapToSign" : "handover.signing.pending")}
          </AppText>
        )}
        {signature?.status === "declined" && (
          <StatusBadge tone="warning" label={t("handover.statuses.declined")} />
        )}
        {signature?.status === "signed" && (
          <View
            accessible
            role="img"
            aria-label={t("handover.signing.image", { name })}
            className="h-[72px] flex-1"
          >
            <SignatureDrawing
              strokes={signature.strokes}
              viewBox={computeSignatureViewBox(signature.strokes)}
              preserveAspectRatio="xMinYMax meet"
            />
          </View>
        )}
      </View>
      <AppText variant="label">
        {joinLabels(
          t(`handover.parties.${party}`),
          signature && formatDateTime(signature.recordedAt),
        )}
      </AppText>
      <AppText variant="rowTitle">{name}</AppText>
    </Card>
  );
}

export default function SignatureSection(props: SignatureSectionProps) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t("handover.signing.title")} />
      <View className="gap-3">
        {PARTIES.map((party) => (
          <SignatureCard key={party} party={party} {...props} />
        ))}
        <AppText variant="secondary">{t("handover.disclaimer")}</AppText>
      </View>
    </>
  );
}
