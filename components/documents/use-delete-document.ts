import { useTranslation } from "react-i18next";
import type { StoredDocument } from "@/database/schema/documents";
import { useAction } from "@/hooks/use-action";
import { useConfirm } from "@/hooks/use-confirm";
import { useServices } from "@/hooks/use-services";
import { deleteDocument } from "@/services/documents/documents";

/** Returns a function that deletes a document after confirmation. */
export function useDeleteDocument(
  onDeleted?: () => void,
): (document: StoredDocument) => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const confirm = useConfirm();
  const [confirmAndDelete] = useAction(async ({ id, title }: StoredDocument) => {
    const isConfirmed = await confirm({
      title: t("documents.delete.title", { title }),
      message: t("documents.delete.message"),
    });
    if (!isConfirmed) return;
    deleteDocument(services, id);
    onDeleted?.();
  });
  return confirmAndDelete;
}
