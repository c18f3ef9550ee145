import { useTranslation } from "react-i18next";
import type { Attachment } from "@/database/attachments";
import { deleteNote } from "@/database/notes";
import { useConfirm } from "@/hooks/use-confirm";
import { useServices } from "@/hooks/use-services";
import { deletePhoto } from "@/services/photos/photos";

/** Returns a function that asks, deletes the note or photo, and resolves to true if it did. */
export function useDeleteAttachment(): (kind: Attachment["kind"], id: string) => Promise<boolean> {
  const { t } = useTranslation();
  const services = useServices();
  const confirm = useConfirm();

  return async (kind, id) => {
    const isConfirmed = await confirm({
      title: t(`${kind}s.deleteTitle`),
      message: t(`${kind}s.deleteMessage`),
    });
    if (!isConfirmed) return false;
    if (kind === "note") deleteNote(services.database, id);
    else deletePhoto(services, id);
    return true;
  };
}
