import { useTranslation } from "react-i18next";
import type { StoredDocument } from "@/database/schema/documents";
import { useCamera } from "@/hooks/use-camera";
import { useServices } from "@/hooks/use-services";
import { discardFile } from "@/services/device/file-store";
import type { PickedFile } from "@/services/device/media-picker";
import {
  importCameraPages,
  MAX_CAMERA_PAGE_COUNT,
  type ImportTarget,
} from "@/services/documents/import-documents";
import { describeError } from "@/services/errors";

/** Returns a function that photographs pages and stores them as one document. It resolves to null if the user cancels. */
export function useCameraDocument(): (target: ImportTarget) => Promise<StoredDocument | null> {
  const { t } = useTranslation();
  const services = useServices();
  const takePhoto = useCamera();
  const { dialogPresenter, fileStore } = services;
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

  /** Closing the camera after the first page returns to the question, so no page is lost. */
  async function capturePages(): Promise<{ pages: PickedFile[]; isConfirmed: boolean }> {
    const pages: PickedFile[] = [];
    let nextStep;
    do {
      const page = await takePhoto();
      if (page) pages.push(page);
      nextStep = pages.length > 0 ? await askForNextStep(pages.length) : "discard";
    } while (nextStep === "addPage");
    return { pages, isConfirmed: nextStep !== "discard" };
  }

  async function importWithRetry(
    target: ImportTarget,
    pages: PickedFile[],
  ): Promise<StoredDocument | null> {
    try {
      return await importCameraPages(services, target, pages);
    } catch (error) {
      const actionId = await dialogPresenter.showDialog({
        title: t("documents.camera.saveFailed"),
        message: describeError(t, error),
        actions: [discardAction, { id: "retry", label: t("common.retry") }],
      });
      return actionId === "discard" ? null : importWithRetry(target, pages);
    }
  }

  return async (target) => {
    const { pages, isConfirmed } = await capturePages();
    const document = isConfirmed ? await importWithRetry(target, pages) : null;
    for (const page of pages) discardFile(fileStore, page.uri);
    return document;
  };
}
