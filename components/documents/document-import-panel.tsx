import { useTranslation } from "react-i18next";
import { MenuPanel, type MenuItem } from "@/components/ui/menu-panel";
import { NoticeBanner } from "@/components/ui/notice-banner";
import type { StoredDocument } from "@/database/schema/documents";
import { MAX_DOCUMENT_MEGABYTES } from "@/domain/documents";
import { useAction } from "@/hooks/use-action";
import { useCameraDocument } from "@/hooks/use-camera-document";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import type { PickedFile } from "@/services/device/media-picker";
import { importDocumentFiles, type ImportTarget } from "@/services/documents/import-documents";
import { describeError } from "@/services/errors";

interface DocumentImportPanelProps {
  target: ImportTarget;
  isOpen: boolean;
  onClose: () => void;
  /** Called with at least one document. */
  onImported: (documents: StoredDocument[]) => void;
}

const SOURCES = [
  { source: "camera", icon: "camera-outline" },
  { source: "library", icon: "images-outline" },
  { source: "files", icon: "folder-open-outline" },
] as const;

/** Offers the sources of a new document, and shows a notice in place while the import runs. */
export default function DocumentImportPanel({
  target,
  onImported,
  ...panelProps
}: DocumentImportPanelProps) {
  const { t } = useTranslation();
  const services = useServices();
  const { showSuccess } = useToast();
  const captureDocument = useCameraDocument();
  const { dialogPresenter, haptics, mediaPicker } = services;

  async function importFiles(files: PickedFile[]): Promise<StoredDocument[]> {
    const { documents, failures } = await importDocumentFiles(services, target, files);
    if (failures.length > 0) {
      await dialogPresenter.showDialog({
        title: t("documents.import.failed", { count: failures.length }),
        message: failures
          .map(({ fileName, error }) => `${fileName}\n${describeError(t, error)}`)
          .join("\n\n"),
        actions: [{ id: "close", label: t("common.close") }],
      });
    }
    return documents;
  }

  const importers = {
    camera: () => captureDocument(target).then((document) => (document ? [document] : [])),
    library: () => mediaPicker.pickLibraryImages().then(importFiles),
    // No type filter: pickers go by the extension and would hide a JPEG that has none.
    files: () => mediaPicker.pickFiles({ allowsMultiple: true }).then(importFiles),
  };

  const [importFromSource, isImporting] = useAction(async (source: keyof typeof importers) => {
    const documents = await importers[source]();
    if (documents.length === 0) return;
    haptics.playEffect("save");
    showSuccess(t("documents.import.added", { count: documents.length }));
    onImported(documents);
  });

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
