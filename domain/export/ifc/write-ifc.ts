import type { ExportBuilding, WriterOptions } from "@/domain/export/export-model";
import { createIfcModel, finishIfcModel } from "@/domain/export/ifc/ifc-model";
import { addStorey } from "@/domain/export/ifc/ifc-storey";
import { forEachStorey } from "@/domain/export/storeys";

/** Returns an IFC4 file in meters. A storey has the same elevation alone as in its building. */
export async function writeIfc(building: ExportBuilding, options: WriterOptions): Promise<string> {
  const model = createIfcModel(building, options.texts);
  await forEachStorey(building, options.onProgress, (storey) =>
    addStorey(model, { ...storey, elevationM: building.baseElevationM + storey.elevationM }),
  );
  return finishIfcModel(model, options.exportedAt);
}
