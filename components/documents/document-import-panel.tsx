import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { MenuPanel, type MenuItem } from "@/components/ui/menu-panel";
import { NoticeBanner } from "@/components/ui/notice-banner";
import type { StoredDocument } from "@/database/schema/documents";
import { MAX_DOCUMENT_MEGABYTES } from "@/domain/documents";
import { useAction } from "@/hooks/use-action";
import { useCameraDocument } from "@/hooks/use-camera-document";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import {
  importDocumentFiles,
  importLibraryImages,
  type ImportResult,
  type ImportTarget,
} from "@/services/documents/import-documents";
import { describeError } from "@/services/errors";

interface DocumentImportPanelProps {
  target: ImportTarget;
  isOpen: boolean;
  onClose: () => void;
  /** Called with at least one document. */
  onImported: (documents: StoredDocument[]) => void;
  onBusyChange?: (isBusy: boolean) => void;
}

const SOURCES = [
  { source: "camera", icon: "camera-outline" },
  { source: "library", icon: "images-outline" },
  { source: "files", icon: "folder-open-outline" },
] as const;

type Source = (typeof SOURCES)[number]["source"];

/** Offers the sources of a new document, and shows a notice in place while the import runs. */
export default function DocumentImportPanel({
  target,
  onImported,
  onBusyChange,
  ...panelProps
}: DocumentImportPanelProps) {
  const { t } = useTranslation();
  const services = useServices();
  const { showSuccess } = useToast();
  const { captureDocument } = useCameraDocument();
  const { dialogPresenter, haptics, mediaPicker } = services;

  async function pickAndImport(source: Source): Promise<ImportResult> {
    switch (source) {
      case "camera": {
        const document = await captureDocument(target);
        return { documents: document ? [document] : [], failures: [] };
      }
      case "library":
        return importLibraryImages(services, target, await mediaPicker.pickLibraryImages());
      case "files": {
        // No type filter: pickers go by the extension and would hide a JPEG that has none.
        const files = await mediaPicker.pickFiles({ allowsMultiple: true });
        return importDocumentFiles(services, target, files);
      }
    }
  }

  async function showFailures(failures: ImportResult["failures"]): Promise<void> {
    await dialogPresenter.showDialog({
      title: t("documents.import.failed", { count: failures.length }),
      message: failures
        .map(({ fileName, error }) => `${fileName}\n${describeError(t, error)}`)
        .join("\n\n"),
      actions: [{ id: "close", label: t("common.close") }],
    });
  }

  const [importFromSource, isImporting] = useAction(async (source: Source) => {
    const { documents, failures } = await pickAndImport(source);
    if (failures.length > 0) await showFailures(failures);
    if (documents.length === 0) return;
    haptics.playEffect("save");
    showSuccess(t("documents.import.added", { count: documents.length }));
    onImported(documents);
  });

  useEffect(() => {
    onBusyChange?.(isImporting);
  }, [isImporting, onBusyChange]);

  const items = SOURCES.map(({ source, icon }): MenuItem => ({
    icon,
    title: t(`documents.sources.${source}`),
    subtitle: t(`documents.sources.${source}Hint`, { maxMegabytes: MAX_DOCUMENT_MEGABYTES }),
    onPress: () => importFromSource(source),
  }));

  return (
    <>
      {isImporting && (
        <NoticeBanner
          tone="info"
          icon="hourglass-outline"
          message={t("documents.import.inProgress")}
        />
      )}
      <MenuPanel title={t("documents.add")} items={items} {...panelProps} />
    </>
  );
}
