import {
  buildExportBuilding,
  buildFurnishedRoom,
  buildRoomGrid,
  WRITER_OPTIONS,
} from "@/dev/testing/export-buildings";
import { writeIfc } from "@/domain/export/ifc/write-ifc";

const room = buildFurnishedRoom("a");

function writeFloors(...roomsByFloor) {
  return writeIfc(buildExportBuilding(...roomsByFloor), WRITER_OPTIONS);
}

function listInstances(file, type) {
  return file.split("\n").filter((line) => line.includes(`=${type}(`));
}

function listGlobalIds(file) {
  return file.match(/\('[0-3][\w$]{21}'/g);
}

/** Returns the types of the objects that have the survey flag flagName. */
function listFlaggedTypes(file, flagName) {
  const [, references] = file.match(
    new RegExp(`'${flagName}'.*?IFCRELDEFINESBYPROPERTIES\\(.*?\\((.*?)\\)`, "s"),
  );
  return references.split(",").map((reference) => file.match(new RegExp(`${reference}=(\\w+)`))[1]);
}

test.each([
  ["IFCPROJECT", 1],
  ["IFCSITE", 1],
  ["IFCBUILDING", 1],
  ["IFCBUILDINGSTOREY", 1],
  ["IFCSPACE", 1],
  ["IFCSLAB", 1],
  ["IFCWALL", 4],
  ["IFCDOOR", 2],
  ["IFCWINDOW", 1],
  ["IFCRELVOIDSELEMENT", 3],
  ["IFCRELFILLSELEMENT", 3],
  ["IFCFURNITURE", 2],
])("a furnished room gives %s %i times", async (type, expectedCount) => {
  expect(listInstances(await writeFloors([room]), type)).toHaveLength(expectedCount);
});

test("a space has the room's area as NetFloorArea", async () => {
  expect(await writeFloors([room])).toContain("IFCQUANTITYAREA('NetFloorArea',$,$,12.,$)");
});

test("a door that two rooms share appears once", async () => {
  expect(listInstances(await writeFloors(buildRoomGrid("a", 2, 1)), "IFCDOOR")).toHaveLength(3);
});

test("a plain opening voids its wall and stays empty", async () => {
  const file = await writeFloors([
    { ...room, openings: [{ ...room.openings[0], kind: "opening" }] },
  ]);

  expect(listInstances(file, "IFCRELVOIDSELEMENT")).toHaveLength(1);
  expect(listInstances(file, "IFCRELFILLSELEMENT")).toHaveLength(0);
});

test("the slab and every wall but the measured partition are marked as assumed", async () => {
  const file = await writeFloors(buildRoomGrid("a", 2, 1));
  const exteriorWallCount = listInstances(file, "IFCWALL").length - 1;

  expect(listFlaggedTypes(file, "IsThicknessAssumed")).toEqual([
    "IFCSLAB",
    ...Array(exteriorWallCount).fill("IFCWALL"),
  ]);
});

test("only a room kept as an estimate is marked as one", async () => {
  const [first, second] = buildRoomGrid("a", 2, 1);
  const file = await writeFloors([{ ...first, isEstimate: true }, second]);

  expect(listFlaggedTypes(file, "IsAreaEstimated")).toEqual(["IFCSPACE"]);
  expect(listInstances(file, "IFCSPACE")[0]).toContain("The area is an estimate.");
});

test("a floor without rooms is a storey without empty relationships", async () => {
  const file = await writeFloors([room], []);

  expect(listInstances(file, "IFCBUILDINGSTOREY")).toHaveLength(2);
  expect(file).not.toContain("()");
});

test("GlobalIds are unique although rooms repeat their element ids", async () => {
  const globalIds = listGlobalIds(
    await writeFloors(buildRoomGrid("a", 2, 2), buildRoomGrid("b", 2, 2)),
  );

  expect(new Set(globalIds).size).toBe(globalIds.length);
});

test("GlobalIds survive a renamed room and an added room", async () => {
  const addedRoom = { ...buildFurnishedRoom("b"), placement: { x: 10, y: 0, rotation: 0 } };
  const earlierIds = listGlobalIds(await writeFloors([room]));
  const laterIds = listGlobalIds(await writeFloors([addedRoom, { ...room, name: "Study" }]));

  expect(laterIds).toEqual(expect.arrayContaining(earlierIds));
});
