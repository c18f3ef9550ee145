import { createGlobalIdPrefix, formatGlobalId } from "@/domain/export/ifc/global-id";
import {
  addExtrudedShape,
  addPlacement,
  addPolygonProfile,
  addRectangleProfile,
} from "@/domain/export/ifc/ifc-geometry";
import { addAggregation, type IfcModel } from "@/domain/export/ifc/ifc-model";
import { addSpaceQuantities, addSurveyFlag } from "@/domain/export/ifc/ifc-properties";
import { addWall } from "@/domain/export/ifc/ifc-walls";
import { computeSlabOutlines } from "@/domain/export/ifc/slab-outlines";
import { formatReal, formatString, type StepReference } from "@/domain/export/ifc/step";
import { SLAB_THICKNESS_M, type Storey } from "@/domain/export/storeys";
import type { FloorRoom } from "@/domain/floor-plan/types";
import type { Furniture, Point } from "@/domain/geometry/types";

const ORIGIN: Point = { x: 0, y: 0 };
/** The schema forbids a solid with a size of zero. */
const MIN_EXTENT_M = 0.001;

/** By convention, Name is the room's number and LongName is its name. */
function addSpace(
  model: IfcModel,
  room: FloorRoom,
  level: number,
  storeyPlacement: StepReference,
): StepReference {
  const idPrefix = createGlobalIdPrefix(`space/${room.id}`);
  const number = `'${level}.${String(room.number).padStart(2, "0")}'`;
  const description = formatString(room.isEstimate ? model.texts.estimateRemark : null);
  const placement = model.add(`IFCLOCALPLACEMENT(${storeyPlacement},${model.identityAxes})`);
  const shape = addExtrudedShape(model, addPolygonProfile(model, room.outline), room.heightM);
  const space = model.add(
    `IFCSPACE(${formatGlobalId(idPrefix, "object")},$,${number},${description},'${room.roomType}',${placement},${shape},${formatString(room.name)},.ELEMENT.,.SPACE.,$)`,
  );
  addSpaceQuantities(model, room, idPrefix, space);
  return space;
}

function addSlab(
  model: IfcModel,
  outline: Point[],
  slabKey: string,
  storeyPlacement: StepReference,
): StepReference {
  const globalId = formatGlobalId(createGlobalIdPrefix(`slab/${slabKey}`), "object");
  const placement = addPlacement(model, storeyPlacement, ORIGIN, -SLAB_THICKNESS_M);
  const shape = addExtrudedShape(model, addPolygonProfile(model, outline), SLAB_THICKNESS_M);
  return model.add(`IFCSLAB(${globalId},$,'Slab',$,$,${placement},${shape},$,.FLOOR.)`);
}

function addFurniture(
  model: IfcModel,
  item: Furniture,
  storeyPlacement: StepReference,
): StepReference {
  const globalId = formatGlobalId(createGlobalIdPrefix(`furniture/${item.id}`), "object");
  const xDirection = { x: Math.cos(item.rotation), y: Math.sin(item.rotation) };
  const placement = addPlacement(model, storeyPlacement, item.center, item.elevationM, xDirection);
  const shape = addExtrudedShape(
    model,
    addRectangleProfile(model, item.widthM, item.depthM),
    item.heightM,
  );
  return model.add(
    `IFCFURNITURE(${globalId},$,${formatString(item.category)},$,$,${placement},${shape},$,$)`,
  );
}

/** Adds the slabs, walls, doors, windows and furniture of a storey, and returns them. */
function addElements(
  model: IfcModel,
  { floor, geometry }: Storey,
  placement: StepReference,
): StepReference[] {
  const slabs = computeSlabOutlines(geometry).map((outline, index) =>
    addSlab(model, outline, `${floor.id}/${index}`, placement),
  );
  const elements = [...slabs];
  const assumedElements = [...slabs];
  for (const floorWall of geometry.walls) {
    const { wall, fillings } = addWall(model, floorWall, placement);
    elements.push(wall, ...fillings);
    if (floorWall.isThicknessAssumed) assumedElements.push(wall);
  }
  for (const item of geometry.rooms.flatMap((room) => room.furniture)) {
    const hasVolume = Math.min(item.widthM, item.depthM, item.heightM) >= MIN_EXTENT_M;
    if (hasVolume) elements.push(addFurniture(model, item, placement));
  }
  addSurveyFlag(
    model,
    floor.id,
    assumedElements,
    "IsThicknessAssumed",
    model.texts.assumedThicknessRemark,
  );
  return elements;
}

export function addStorey(model: IfcModel, storey: Storey): void {
  const { floor, geometry, elevationM } = storey;
  const idPrefix = createGlobalIdPrefix(`storey/${floor.id}`);
  const placement = addPlacement(model, model.buildingPlacement, ORIGIN, elevationM);
  const reference = model.add(
    `IFCBUILDINGSTOREY(${formatGlobalId(idPrefix, "object")},$,${formatString(floor.label)},$,$,${placement},$,$,.ELEMENT.,${formatReal(elevationM)})`,
  );
  model.storeys.push(reference);
  // The schema forbids a relationship with an empty list.
  if (geometry.rooms.length === 0) return;

  const spaces = geometry.rooms.map((room) => addSpace(model, room, floor.level, placement));
  const estimatedSpaces = spaces.filter((_, index) => geometry.rooms[index].isEstimate);
  addAggregation(model, idPrefix, reference, spaces);
  addSurveyFlag(model, floor.id, estimatedSpaces, "IsAreaEstimated", model.texts.estimateRemark);

  const elements = addElements(model, storey, placement);
  model.add(
    `IFCRELCONTAINEDINSPATIALSTRUCTURE(${formatGlobalId(idPrefix, "containment")},$,$,$,(${elements.join()}),${reference})`,
  );
}
