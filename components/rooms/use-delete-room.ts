import { useTranslation } from "react-i18next";
import type { Room } from "@/database/schema/rooms";
import { useAction } from "@/hooks/use-action";
import { useConfirm } from "@/hooks/use-confirm";
import { useServices } from "@/hooks/use-services";
import { deleteRoom } from "@/services/rooms/edit-room";

/** Returns a function that deletes a room after confirmation. */
export function useDeleteRoom(onDeleted?: () => void): (room: Room) => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const confirm = useConfirm();
  const [confirmAndDelete] = useAction(async ({ id, name }: Room) => {
    const title = t("buildings.deletion.title", { name });
    if (!(await confirm({ title, message: t("rooms.deleteMessage") }))) return;
    deleteRoom(services, id);
    onDeleted?.();
  });
  return confirmAndDelete;
}
