import { useTranslation } from "react-i18next";
import type { StoredDocument } from "@/database/schema/documents";
import { useCamera } from "@/hooks/use-camera";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import {
  importCameraPages,
  MAX_CAMERA_PAGE_COUNT,
  type ImportTarget,
} from "@/services/documents/import-documents";
import {
  addCapturedPage,
  clearPageCapture,
  listCapturedPages,
  recoverPageCapture,
  startPageCapture,
} from "@/services/documents/page-capture";
import { describeError } from "@/services/errors";

/** Both functions resolve to null if no document was stored. */
interface CameraDocumentActions {
  /** Photographs pages and stores them as one document. */
  captureDocument(target: ImportTarget): Promise<StoredDocument | null>;
  /** Continues a capture that was running when the app last ended. */
  resumeCapture(): Promise<StoredDocument | null>;
}

export function useCameraDocument(): CameraDocumentActions {
  const { t } = useTranslation();
  const services = useServices();
  const takePhoto = useCamera();
  const { showError } = useToast();
  const { dialogPresenter } = services;
  const discardAction = {
    id: "discard",
    label: t("documents.camera.discard"),
    style: "destructive",
  } as const;

  function askForNextStep(pageCount: number): Promise<"discard" | "addPage" | "done" | null> {
    const canAddPage = pageCount < MAX_CAMERA_PAGE_COUNT;
    const addPageAction = { id: "addPage", label: t("documents.camera.addPage") } as const;
    return dialogPresenter.showDialog({
      title: t("documents.camera.pageCount", { count: pageCount }),
      message: t(canAddPage ? "documents.camera.question" : "documents.camera.limitReached"),
      actions: [
        discardAction,
        ...(canAddPage ? [addPageAction] : []),
        { id: "done", label: t("common.done") },
      ],
    });
  }

  /** A canceled or failed camera adds no page, and keeps the earlier ones. */
  async function capturePage(): Promise<void> {
    try {
      const page = await takePhoto();
      if (page) addCapturedPage(services, page);
    } catch (error) {
      showError(error);
    }
  }

  async function importWithRetry(target: ImportTarget): Promise<StoredDocument | null> {
    try {
      return await importCameraPages(services, target, listCapturedPages(services));
    } catch (error) {
      const actionId = await dialogPresenter.showDialog({
        title: t("documents.camera.saveFailed"),
        message: describeError(t, error),
        actions: [discardAction, { id: "retry", label: t("common.retry") }],
      });
      return actionId === "discard" ? null : importWithRetry(target);
    }
  }

  /** Offers further pages, then stores or discards all of them. */
  async function completeCapture(target: ImportTarget): Promise<StoredDocument | null> {
    const pageCount = listCapturedPages(services).length;
    const nextStep = pageCount > 0 ? await askForNextStep(pageCount) : "discard";
    if (nextStep === "addPage") {
      await capturePage();
      return completeCapture(target);
    }
    const document = nextStep === "discard" ? null : await importWithRetry(target);
    clearPageCapture(services);
    return document;
  }

  return {
    async captureDocument(target) {
      startPageCapture(services, target);
      await capturePage();
      return completeCapture(target);
    },
    async resumeCapture() {
      const target = await recoverPageCapture(services);
      return target && completeCapture(target);
    },
  };
}
