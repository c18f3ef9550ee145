import { useTranslation } from "react-i18next";
import { renderPlanPng } from "@/components/listing/render-plan-png";
import { listRooms } from "@/database/rooms";
import type { Floor } from "@/database/schema/floors";
import { createFileName } from "@/domain/file-names";
import { joinLabels } from "@/domain/labels";
import { useAction } from "@/hooks/use-action";
import { useFormatters } from "@/hooks/use-formatters";
import { useServices } from "@/hooks/use-services";
import { useShareFile } from "@/hooks/use-share-file";
import { createExportFile } from "@/services/export/export-cache";

/** Returns a function that shares a floor's plan as a PNG. Neither it nor its name gives the address. */
export function useSharePlanImage(): (floor: Floor) => Promise<void> {
  const { t } = useTranslation();
  const { database, fileStore, pdfRenderer } = useServices();
  const formatters = useFormatters();
  const shareFile = useShareFile();

  const [sharePlanImage] = useAction(async (floor: Floor) => {
    const rooms = listRooms(database, floor.id);
    const isEstimate = rooms.some((room) => room.isEstimate);
    const caption = joinLabels(
      floor.label,
      `${t("report.floorArea")} ${formatters.formatTotalArea(rooms)}`,
      isEstimate && t("export.estimateRemark"),
    );
    const png = renderPlanPng(rooms, { caption, formatters, fonts: await pdfRenderer.readFonts() });
    const file = {
      fileName: createFileName([t("listing.pdf.floorPlan"), floor.label], "png"),
      mimeType: "image/png",
    };
    shareFile(await createExportFile(fileStore, file, (uri) => fileStore.write(uri, png)));
  });
  return sharePlanImage;
}
