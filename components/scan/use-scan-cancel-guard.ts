import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { listAttachments } from "@/database/attachments";
import { useAction } from "@/hooks/use-action";
import { useConfirm } from "@/hooks/use-confirm";
import { useServices } from "@/hooks/use-services";
import type { ScanStore } from "@/services/scan/scan-store";
import { discardScanAttachments } from "@/services/scan/scanned-rooms";

/** Before any exit from an unfinished scan, asks what becomes of its notes and photos. */
export function useScanCancelGuard(store: ScanStore): void {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isUnfinished = useStore(store, ({ step }) => step.name !== "naming");

  async function confirmWithAttachments(): Promise<boolean> {
    const actionId = await services.dialogPresenter.showDialog({
      title: t("scan.cancel.title"),
      message: t("scan.cancel.attachmentsMessage"),
      actions: [
        { id: "resume", label: t("scan.cancel.resume"), style: "cancel" },
        { id: "discard", label: t("scan.cancel.discardAttachments"), style: "destructive" },
        { id: "keep", label: t("scan.cancel.keepAttachments") },
      ],
    });
    const { scope, saveDraft } = store.getState();
    if (actionId === "keep") return saveDraft();
    if (actionId === "discard") discardScanAttachments(services, scope.scanSessionId);
    return actionId === "discard";
  }

  async function confirmCancel(): Promise<boolean> {
    const { step, scope, counts, draft } = store.getState();
    if (draft?.text.trim() || listAttachments(services.database, scope, 1).length > 0) {
      return confirmWithAttachments();
    }
    const hasCapture = step.name === "failed" ? step.hasCapture : Boolean(counts?.wallCount);
    if (!hasCapture) return true;
    return confirm({
      title: t("scan.cancel.title"),
      message: t("scan.cancel.message"),
      confirmLabel: t("scan.cancel.discardScan"),
      cancelLabel: t("scan.cancel.resume"),
    });
  }

  const [requestExit] = useAction(async (action: NavigationAction) => {
    if (await confirmCancel()) navigation.dispatch(action);
  });

  usePreventRemove(isUnfinished, ({ data }) => requestExit(data.action));
}
