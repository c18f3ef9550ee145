import type { IfcModel } from "@/domain/export/ifc/ifc-model";
import { formatReal, type StepReference } from "@/domain/export/ifc/step";
import type { Point } from "@/domain/geometry/types";

/** Adds a coordinate system relative to parent. Without xDirection it has its parent's axes. */
export function addPlacement(
  { add, upDirection }: IfcModel,
  parent: StepReference,
  { x, y }: Point,
  elevationM: number,
  xDirection?: Point,
): StepReference {
  const location = add(
    `IFCCARTESIANPOINT((${formatReal(x)},${formatReal(y)},${formatReal(elevationM)}))`,
  );
  const xAxis =
    xDirection && add(`IFCDIRECTION((${formatReal(xDirection.x)},${formatReal(xDirection.y)},0.))`);
  const axes = add(`IFCAXIS2PLACEMENT3D(${location},${xAxis ? `${upDirection},${xAxis}` : "$,$"})`);
  return add(`IFCLOCALPLACEMENT(${parent},${axes})`);
}

export function addPolygonProfile({ add }: IfcModel, polygon: Point[]): StepReference {
  const coordinates = polygon.map(({ x, y }) => `(${formatReal(x)},${formatReal(y)})`).join();
  const indices = polygon.map((_, index) => index + 1).join();
  const points = add(`IFCCARTESIANPOINTLIST2D((${coordinates}))`);
  const curve = add(`IFCINDEXEDPOLYCURVE(${points},(IFCLINEINDEX((${indices},1))),.F.)`);
  return add(`IFCARBITRARYCLOSEDPROFILEDEF(.AREA.,$,${curve})`);
}

/** The rectangle is centered on the origin, with widthM along x. */
export function addRectangleProfile(
  { add }: IfcModel,
  widthM: number,
  depthM: number,
): StepReference {
  return add(`IFCRECTANGLEPROFILEDEF(.AREA.,$,$,${formatReal(widthM)},${formatReal(depthM)})`);
}

/** Adds the shape of a product: profile, extruded upwards from the product's origin. */
export function addExtrudedShape(
  { add, identityAxes, upDirection, bodyContext }: IfcModel,
  profile: StepReference,
  heightM: number,
  style?: StepReference,
): StepReference {
  const solid = add(
    `IFCEXTRUDEDAREASOLID(${profile},${identityAxes},${upDirection},${formatReal(heightM)})`,
  );
  if (style) add(`IFCSTYLEDITEM(${solid},(${style}),$)`);
  const body = add(`IFCSHAPEREPRESENTATION(${bodyContext},'Body','SweptSolid',(${solid}))`);
  return add(`IFCPRODUCTDEFINITIONSHAPE($,$,(${body}))`);
}
