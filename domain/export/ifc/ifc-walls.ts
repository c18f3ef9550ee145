import {
  createGlobalIdPrefix,
  formatGlobalId,
  type GlobalIdPrefix,
} from "@/domain/export/ifc/global-id";
import {
  addExtrudedShape,
  addPlacement,
  addPolygonProfile,
  addRectangleProfile,
} from "@/domain/export/ifc/ifc-geometry";
import type { IfcModel } from "@/domain/export/ifc/ifc-model";
import { formatReal, type StepReference } from "@/domain/export/ifc/step";
import type { FloorWall } from "@/domain/floor-plan/types";
import { computeDirection, projectPoint } from "@/domain/geometry/segments";
import type { Opening } from "@/domain/geometry/types";

/** Importers leave a skin over an opening that ends exactly on the wall's faces. */
const OPENING_OVERSHOOT_M = 0.01;
const PANEL_THICKNESS_M = 0.04;

interface WallReferences {
  wall: StepReference;
  /** The doors and windows in the wall's openings. */
  fillings: StepReference[];
}

function addFilling(
  model: IfcModel,
  opening: Opening,
  idPrefix: GlobalIdPrefix,
  openingPlacement: StepReference,
): StepReference {
  const isDoor = opening.kind === "door";
  const placement = model.add(`IFCLOCALPLACEMENT(${openingPlacement},${model.identityAxes})`);
  const profile = addRectangleProfile(model, opening.widthM, PANEL_THICKNESS_M);
  const shape = addExtrudedShape(
    model,
    profile,
    opening.heightM,
    isDoor ? undefined : model.glassStyle,
  );
  const globalId = formatGlobalId(idPrefix, "object");
  const size = `${formatReal(opening.heightM)},${formatReal(opening.widthM)}`;
  return model.add(
    isDoor
      ? `IFCDOOR(${globalId},$,'Door',$,$,${placement},${shape},$,${size},.DOOR.,$,$)`
      : `IFCWINDOW(${globalId},$,'Window',$,$,${placement},${shape},$,${size},.WINDOW.,$,$)`,
  );
}

/** In the wall's coordinates, x runs along its left face and the body lies at negative y. */
export function addWall(
  model: IfcModel,
  floorWall: FloorWall,
  storeyPlacement: StepReference,
): WallReferences {
  const { add } = model;
  const footprint = floorWall.footprint.map((corner) => {
    const { offset, leftDistance } = projectPoint(floorWall, corner);
    return { x: offset, y: leftDistance };
  });
  const wallPlacement = addPlacement(
    model,
    storeyPlacement,
    floorWall.start,
    0,
    computeDirection(floorWall),
  );
  const wallShape = addExtrudedShape(model, addPolygonProfile(model, footprint), floorWall.heightM);
  const wallId = formatGlobalId(createGlobalIdPrefix(`wall/${floorWall.id}`), "object");
  const wall = add(`IFCWALL(${wallId},$,'Wall',$,$,${wallPlacement},${wallShape},$,$)`);

  const fillings: StepReference[] = [];
  for (const opening of floorWall.openings) {
    const idPrefix = createGlobalIdPrefix(`opening/${opening.id}`);
    const center = { x: opening.offsetM + opening.widthM / 2, y: -floorWall.thicknessM / 2 };
    const placement = addPlacement(model, wallPlacement, center, opening.sillM);
    const profile = addRectangleProfile(
      model,
      opening.widthM,
      floorWall.thicknessM + 2 * OPENING_OVERSHOOT_M,
    );
    const shape = addExtrudedShape(model, profile, opening.heightM);
    const element = add(
      `IFCOPENINGELEMENT(${formatGlobalId(idPrefix, "opening")},$,'Opening',$,$,${placement},${shape},$,.OPENING.)`,
    );
    add(`IFCRELVOIDSELEMENT(${formatGlobalId(idPrefix, "voiding")},$,$,$,${wall},${element})`);
    if (opening.kind === "opening") continue;

    const filling = addFilling(model, opening, idPrefix, placement);
    add(`IFCRELFILLSELEMENT(${formatGlobalId(idPrefix, "filling")},$,$,$,${element},${filling})`);
    fillings.push(filling);
  }
  return { wall, fillings };
}
