import type { ExportBuilding, ExportTexts } from "@/domain/export/export-model";
import {
  createGlobalIdPrefix,
  formatGlobalId,
  type GlobalIdPrefix,
} from "@/domain/export/ifc/global-id";
import {
  createStepWriter,
  formatString,
  type StepReference,
  type StepWriter,
} from "@/domain/export/ifc/step";

/** An IFC file in progress, with the instances that its elements share. */
export interface IfcModel extends StepWriter {
  texts: ExportTexts;
  identityAxes: StepReference;
  upDirection: StepReference;
  bodyContext: StepReference;
  glassStyle: StepReference;
  building: StepReference;
  buildingIdPrefix: GlobalIdPrefix;
  buildingPlacement: StepReference;
  storeys: StepReference[];
}

export function addAggregation(
  { add }: StepWriter,
  parentIdPrefix: GlobalIdPrefix,
  parent: StepReference,
  children: StepReference[],
): void {
  add(
    `IFCRELAGGREGATES(${formatGlobalId(parentIdPrefix, "aggregation")},$,$,$,${parent},(${children.join()}))`,
  );
}

function addUnits({ add }: StepWriter): StepReference {
  const units = [
    add("IFCSIUNIT(*,.LENGTHUNIT.,$,.METRE.)"),
    add("IFCSIUNIT(*,.AREAUNIT.,$,.SQUARE_METRE.)"),
    add("IFCSIUNIT(*,.VOLUMEUNIT.,$,.CUBIC_METRE.)"),
    add("IFCSIUNIT(*,.PLANEANGLEUNIT.,$,.RADIAN.)"),
  ];
  return add(`IFCUNITASSIGNMENT((${units.join()}))`);
}

function addGlassStyle({ add }: StepWriter): StepReference {
  const color = add("IFCCOLOURRGB($,0.6,0.78,0.95)");
  const rendering = add(`IFCSURFACESTYLERENDERING(${color},0.6,$,$,$,$,$,$,.NOTDEFINED.)`);
  return add(`IFCSURFACESTYLE('Glass',.BOTH.,(${rendering}))`);
}

/** Starts a model with its project, site and building. */
export function createIfcModel(
  { id, name, addressLabel }: ExportBuilding,
  texts: ExportTexts,
): IfcModel {
  const writer = createStepWriter();
  const { add } = writer;
  const identityAxes = add(`IFCAXIS2PLACEMENT3D(${add("IFCCARTESIANPOINT((0.,0.,0.))")},$,$)`);
  const context = add(`IFCGEOMETRICREPRESENTATIONCONTEXT($,'Model',3,1.E-05,${identityAxes},$)`);
  const nameLiteral = formatString(name);

  const projectIdPrefix = createGlobalIdPrefix(`project/${id}`);
  const project = add(
    `IFCPROJECT(${formatGlobalId(projectIdPrefix, "object")},$,${nameLiteral},$,$,$,$,(${context}),${addUnits(writer)})`,
  );

  const siteIdPrefix = createGlobalIdPrefix(`site/${id}`);
  const sitePlacement = add(`IFCLOCALPLACEMENT($,${identityAxes})`);
  const site = add(
    `IFCSITE(${formatGlobalId(siteIdPrefix, "object")},$,${nameLiteral},$,$,${sitePlacement},$,$,.ELEMENT.,$,$,$,$,$)`,
  );
  addAggregation(writer, projectIdPrefix, project, [site]);

  const buildingIdPrefix = createGlobalIdPrefix(`building/${id}`);
  const buildingPlacement = add(`IFCLOCALPLACEMENT(${sitePlacement},${identityAxes})`);
  const address = addressLabel
    ? add(`IFCPOSTALADDRESS($,$,$,$,(${formatString(addressLabel)}),$,$,$,$,$)`)
    : "$";
  const building = add(
    `IFCBUILDING(${formatGlobalId(buildingIdPrefix, "object")},$,${nameLiteral},$,$,${buildingPlacement},$,$,.ELEMENT.,$,$,${address})`,
  );
  addAggregation(writer, siteIdPrefix, site, [building]);

  return {
    ...writer,
    texts,
    identityAxes,
    upDirection: add("IFCDIRECTION((0.,0.,1.))"),
    bodyContext: add(
      `IFCGEOMETRICREPRESENTATIONSUBCONTEXT('Body','Model',*,*,*,*,${context},$,.MODEL_VIEW.,$)`,
    ),
    glassStyle: addGlassStyle(writer),
    building,
    buildingIdPrefix,
    buildingPlacement,
    storeys: [],
  };
}

/** Links the storeys to the building and returns the complete file. */
export function finishIfcModel(model: IfcModel, exportedAt: Date): string {
  addAggregation(model, model.buildingIdPrefix, model.building, model.storeys);
  // Walls are uncut and the importer subtracts the openings, which is the Design Transfer View.
  return `ISO-10303-21;
HEADER;
FILE_DESCRIPTION(('ViewDefinition [DesignTransferView_V1.0]'),'2;1');
FILE_NAME('','${exportedAt.toISOString().slice(0, 19)}Z',(''),(''),'Raumfolio','Raumfolio','');
FILE_SCHEMA(('IFC4'));
ENDSEC;
DATA;
${model.getData()}ENDSEC;
END-ISO-10303-21;
`;
}
