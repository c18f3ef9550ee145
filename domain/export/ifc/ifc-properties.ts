import {
  createGlobalIdPrefix,
  formatGlobalId,
  type GlobalIdPrefix,
} from "@/domain/export/ifc/global-id";
import type { IfcModel } from "@/domain/export/ifc/ifc-model";
import { formatReal, formatString, type StepReference } from "@/domain/export/ifc/step";
import type { FloorRoom } from "@/domain/floor-plan/types";

export function addSpaceQuantities(
  { add }: IfcModel,
  room: FloorRoom,
  idPrefix: GlobalIdPrefix,
  space: StepReference,
): void {
  const area = add(`IFCQUANTITYAREA('NetFloorArea',$,$,${formatReal(room.areaM2)},$)`);
  const height = add(`IFCQUANTITYLENGTH('Height',$,$,${formatReal(room.heightM)},$)`);
  const quantities = add(
    `IFCELEMENTQUANTITY(${formatGlobalId(idPrefix, "quantities")},$,'Qto_SpaceBaseQuantities',$,'BaseQuantities',(${area},${height}))`,
  );
  add(
    `IFCRELDEFINESBYPROPERTIES(${formatGlobalId(idPrefix, "quantityAssignment")},$,$,$,(${space}),${quantities})`,
  );
}

/** Marks objects of one floor as not measured, with one property set that they share. */
export function addSurveyFlag(
  { add }: IfcModel,
  floorId: string,
  objects: StepReference[],
  flagName: "IsThicknessAssumed" | "IsAreaEstimated",
  remarkText: string,
): void {
  if (objects.length === 0) return;
  const idPrefix = createGlobalIdPrefix(`${flagName}/${floorId}`);
  const flag = add(`IFCPROPERTYSINGLEVALUE('${flagName}',$,IFCBOOLEAN(.T.),$)`);
  const remark = add(`IFCPROPERTYSINGLEVALUE('Remark',$,IFCTEXT(${formatString(remarkText)}),$)`);
  const properties = add(
    `IFCPROPERTYSET(${formatGlobalId(idPrefix, "properties")},$,'Raumfolio_Survey',$,(${flag},${remark}))`,
  );
  add(
    `IFCRELDEFINESBYPROPERTIES(${formatGlobalId(idPrefix, "propertyAssignment")},$,$,$,(${objects.join()}),${properties})`,
  );
}
