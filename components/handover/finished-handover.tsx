import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import HandoverCard from "@/components/handover/handover-card";
import { HANDOVER_ICONS } from "@/components/handover/handover-icons";
import HandoverScreenContainer from "@/components/handover/handover-screen-container";
import HandoverSummary from "@/components/handover/handover-summary";
import SignatureSection from "@/components/handover/signature-section";
import { ButtonPair } from "@/components/ui/button-pair";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { PillButton } from "@/components/ui/pill-button";
import { SectionHeader } from "@/components/ui/section-header";
import { findMoveIn, findMoveOut, type Handover } from "@/database/handovers";
import type { Instant } from "@/domain/dates";
import { describeLock, getProtocolTitle } from "@/domain/handover/texts";
import { useAction } from "@/hooks/use-action";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useFormatters } from "@/hooks/use-formatters";
import { useServices } from "@/hooks/use-services";
import { useShareFile } from "@/hooks/use-share-file";
import { createNamedCopy, previewDocument } from "@/services/documents/documents";
import { startMoveOut } from "@/services/handover/drafts";

interface FinishedHandoverProps {
  handover: Handover;
  finishedAt: Instant;
  pdfPath: string;
}

export default function FinishedHandover({ handover, finishedAt, pdfPath }: FinishedHandoverProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const shareFile = useShareFile();
  const { formatDateTime } = useFormatters();
  const moveOut = useDatabaseQuery(findMoveOut, handover.id);
  const relatedHandover = useDatabaseQuery(findMoveIn, handover.moveInId) ?? moveOut;
  const pdfFile = {
    title: getProtocolTitle(t, handover),
    mimeType: "application/pdf",
    filePath: pdfPath,
  } as const;

  const [openPdf] = useAction(() => previewDocument(services, pdfFile));
  const [sharePdf] = useAction(async () => shareFile(await createNamedCopy(services, pdfFile)));
  const [createMoveOut] = useAction(() =>
    router.navigate(`/handovers/${startMoveOut(services, handover.id).id}/edit`),
  );

  return (
    <HandoverScreenContainer
      handover={handover}
      footer={
        <ButtonPair
          secondary={{
            icon: "document-text-outline",
            label: t("handover.openPdf"),
            onPress: openPdf,
          }}
          primary={{ icon: "share-outline", label: t("handover.sharePdf"), onPress: sharePdf }}
        />
      }
    >
      <NoticeBanner
        icon="lock-closed-outline"
        message={describeLock(t, handover, formatDateTime(finishedAt))}
      />
      {handover.kind === "moveIn" && !moveOut && (
        <PillButton
          variant="secondary"
          icon={HANDOVER_ICONS.moveOut}
          label={t("handover.startMoveOut")}
          onPress={createMoveOut}
          className="mt-3"
        />
      )}
      <HandoverSummary handover={handover} />
      <SignatureSection handover={handover} />
      {relatedHandover && (
        <>
          <SectionHeader title={t("handover.review.related")} />
          <HandoverCard handover={relatedHandover} />
        </>
      )}
    </HandoverScreenContainer>
  );
}
