import { useTranslation } from "react-i18next";
import { ImageScreen } from "@/components/ui/image-screen";
import type { Handover } from "@/database/handovers";
import { hasAnySignature } from "@/domain/handover/signatures";
import { getPhotoSubjectName } from "@/domain/handover/texts";
import type { HandoverPhoto } from "@/domain/handover/types";
import { joinLabels } from "@/domain/labels";
import { useAction } from "@/hooks/use-action";
import { useConfirm } from "@/hooks/use-confirm";
import { useFormatters } from "@/hooks/use-formatters";
import { useGoBack } from "@/hooks/use-go-back";
import { useServices } from "@/hooks/use-services";
import { deleteHandoverPhoto } from "@/services/handover/handover-photos";

export default function HandoverPhotoViewer({
  handover,
  photo,
}: {
  handover: Handover;
  photo: HandoverPhoto;
}) {
  const { t } = useTranslation();
  const services = useServices();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const { formatDateTime } = useFormatters();
  const title = joinLabels(
    t(`handover.kinds.${handover.kind}`),
    getPhotoSubjectName(t, handover.content, photo.subjectId),
  );

  const [confirmDeletion] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t("handover.photos.deleteTitle"),
      message: hasAnySignature(handover.signatures)
        ? t("handover.form.signatureWarning")
        : undefined,
    });
    if (!isConfirmed) return;
    deleteHandoverPhoto(services, handover.id, photo.id);
    goBack();
  });

  return (
    <ImageScreen
      path={photo.path}
      title={title}
      subtitle={formatDateTime(photo.takenAt)}
      actions={
        handover.finishedAt
          ? []
          : [{ icon: "trash-outline", label: t("common.delete"), onPress: confirmDeletion }]
      }
    />
  );
}
