import { useTranslation } from "react-i18next";
import type { Handover } from "@/database/handovers";
import type { ContentUpdate } from "@/domain/handover/content";
import { useConfirm } from "@/hooks/use-confirm";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { updateHandover } from "@/services/handover/drafts";

interface HandoverUpdater {
  /** Saves at once. On failure it shows the error and returns false. */
  saveUpdate(update: ContentUpdate): boolean;
  /** Saves an update that removes an item, and asks first if the user has entered data for it. */
  saveRemoval(update: ContentUpdate, item: { name: string; hasInput: boolean }): Promise<void>;
}

export function useUpdateHandover({ id: handoverId }: Handover): HandoverUpdater {
  const { t } = useTranslation();
  const services = useServices();
  const confirm = useConfirm();
  const { showError } = useToast();

  // useAction would drop a keystroke that arrives before the next render.
  function saveUpdate(update: ContentUpdate): boolean {
    try {
      updateHandover(services, handoverId, update);
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  return {
    saveUpdate,
    async saveRemoval(update, { name, hasInput }) {
      const confirmation = {
        title: t("handover.form.removeTitle", { name }),
        message: t("handover.form.removeMessage"),
        confirmLabel: t("handover.form.remove"),
      };
      if (!hasInput || (await confirm(confirmation))) saveUpdate(update);
    },
  };
}
