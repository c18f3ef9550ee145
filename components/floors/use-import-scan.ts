import { useTranslation } from "react-i18next";
import { useAction } from "@/hooks/use-action";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { UserFacingError } from "@/services/errors";
import { importCaptures, readCaptureFiles } from "@/services/rooms/import-captures";

/** Returns an action that lets the user pick RoomPlan files and adds their rooms to floorId. */
export function useImportScan(
  floorId: string,
): [importScan: () => Promise<void>, isImporting: boolean] {
  const { t } = useTranslation();
  const services = useServices();
  const { showSuccess, showError } = useToast();

  async function askToKeepEstimates(count: number): Promise<boolean> {
    const actionId = await services.dialogPresenter.showDialog({
      title: t("capture.incomplete"),
      message: t("capture.import.lowCoverage", { count }),
      actions: [
        { id: "skip", label: t("capture.import.skip"), style: "cancel" },
        { id: "keep", label: t("capture.keepEstimate") },
      ],
    });
    return actionId === "keep";
  }

  return useAction(async () => {
    // No type filter: many Android file providers report JSON as a generic binary type.
    const files = await services.mediaPicker.pickFiles({ allowsMultiple: true });
    if (files.length === 0) return;
    const captures = await readCaptureFiles(services, files).finally(() => {
      for (const { uri } of files) services.fileStore.remove(uri);
    });

    const rooms = captures.flatMap((capture) => capture.rooms);
    const estimateCount = rooms.filter((room) => room.quality === "lowCoverage").length;
    const keepEstimates = estimateCount > 0 && (await askToKeepEstimates(estimateCount));
    const importedCount = importCaptures(services, floorId, captures, { keepEstimates }).length;
    if (importedCount === 0) throw new UserFacingError("capture.incomplete");

    services.haptics.playEffect("save");
    if (importedCount === rooms.length) {
      showSuccess(t("capture.import.imported", { count: importedCount }));
    } else {
      showError(
        new UserFacingError("capture.import.partlyImported", {
          importedCount,
          roomCount: rooms.length,
        }),
      );
    }
  });
}
