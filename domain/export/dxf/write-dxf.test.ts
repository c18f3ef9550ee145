import {
  buildExportBuilding,
  buildFurnishedRoom,
  WRITER_OPTIONS,
} from "@/dev/testing/export-buildings";
import { writeDxf } from "@/domain/export/dxf/write-dxf";
import { createFormatters } from "@/domain/formatters";

const room = buildFurnishedRoom("a");

/** Returns each record as a map from group code to its values. */
async function writeRecords(roomsByFloor, options = WRITER_OPTIONS) {
  const lines = (await writeDxf(buildExportBuilding(...roomsByFloor), options)).split("\n");
  const records = [];
  for (let index = 0; index + 1 < lines.length; index += 2) {
    if (lines[index] === "0") records.push({});
    (records.at(-1)[lines[index]] ??= []).push(lines[index + 1]);
  }
  return records;
}

function listEntities(records, type, layer) {
  return records.filter((record) => record[0][0] === type && record[8]?.[0] === layer);
}

function listTexts(records, layer) {
  return listEntities(records, "MTEXT", layer).map((record) => record[1][0]);
}

test("the drawing unit is the meter", async () => {
  expect(await writeDxf(buildExportBuilding([room]), WRITER_OPTIONS)).toContain(
    "$INSUNITS\n70\n6\n",
  );
});

test("a room is one closed polyline on A-AREA", async () => {
  expect(listEntities(await writeRecords([[room]]), "LWPOLYLINE", "A-AREA")).toMatchObject([
    { 70: ["1"], 10: ["0", "4", "4", "0"], 20: ["0", "0", "3", "3"] },
  ]);
});

test.each(["A-WALL", "A-DOOR", "A-GLAZ", "A-FURN"])("layer %s has outlines", async (layer) => {
  expect(listEntities(await writeRecords([[room]]), "LWPOLYLINE", layer)).not.toHaveLength(0);
});

test("a door with a known swing has a quarter arc", async () => {
  const door = { ...room.openings[0], swing: { hinge: "start", side: "left" } };
  const [arc] = listEntities(
    await writeRecords([[{ ...room, openings: [door] }]]),
    "ARC",
    "A-DOOR",
  );

  expect(arc[51][0] - arc[50][0]).toBeCloseTo(90);
});

test("a name that is too long for its room stays whole", async () => {
  const name = "Living room with a view of the lake and the mountains behind it";

  expect(listTexts(await writeRecords([[{ ...room, name }]]), "A-AREA-IDEN")).toEqual([
    name,
    "12.00 m²",
  ]);
});

test("labels and dimensions follow the unit setting", async () => {
  const formatters = createFormatters({ language: "en", unitSystem: "imperial" });
  const records = await writeRecords([[room]], { ...WRITER_OPTIONS, formatters });

  expect(listTexts(records, "A-AREA-IDEN")).toContain("129.17 ft²");
  expect(listTexts(records, "A-ANNO-DIMS")).toContainEqual(expect.stringMatching(/^\d+′ \d+″$/));
});

test("floors lie side by side from the lowest", async () => {
  const records = await writeRecords([[room], [buildFurnishedRoom("b")]]);
  const [lower, upper] = listEntities(records, "LWPOLYLINE", "A-AREA");

  expect(Math.min(...upper[10])).toBeGreaterThan(Math.max(...lower[10]) + 3);
  expect(upper[20]).toEqual(lower[20]);
});

test("every floor has a title, also one without rooms", async () => {
  expect(listTexts(await writeRecords([[room], []]), "A-ANNO-TEXT")).toEqual([
    ...["Level 0", "Lake House", "Floor area: 12.00 m²", "The thickness is assumed."],
    ...["Level 1", "Lake House", "Floor area: 0 m²"],
  ]);
});

test("the title of a floor with an estimate carries the remark", async () => {
  const records = await writeRecords([[{ ...room, isEstimate: true }]]);

  expect(listTexts(records, "A-ANNO-TEXT")).toEqual(
    expect.arrayContaining(["Floor area: ≈ 12.00 m²", "The area is an estimate."]),
  );
});

test("handles are unique", async () => {
  const handles = (await writeRecords([[room]])).flatMap(
    (record) => record[5] ?? record[105] ?? [],
  );

  expect(new Set(handles).size).toBe(handles.length);
});

test("entities belong to the model space", async () => {
  const records = await writeRecords([[room]]);
  const blockRecord = records.find((record) => record[2]?.[0] === "*Model_Space");

  expect(listEntities(records, "LWPOLYLINE", "A-AREA")[0][330]).toEqual(blockRecord[5]);
});
