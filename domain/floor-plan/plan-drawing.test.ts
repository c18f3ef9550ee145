import fc from "fast-check";
import { buildRectangleOutline } from "@/dev/fakes/roomplan-json";
import { buildRoomRecord } from "@/dev/testing/room-records";
import { buildFloorGeometry } from "@/domain/floor-plan/floor-geometry";
import { buildPlanDrawing } from "@/domain/floor-plan/plan-drawing";
import { renderPlanSvg } from "@/domain/floor-plan/plan-svg";
import { computeScaleBar } from "@/domain/floor-plan/scale-bar";
import { estimateTextWidth } from "@/domain/floor-plan/text-width";
import { createFormatters } from "@/domain/formatters";
import { isPointInPolygon } from "@/domain/geometry/polygons";

const formatters = createFormatters({ language: "en", unitSystem: "metric" });
const imperialFormatters = createFormatters({ language: "en", unitSystem: "imperial" });
const outline = buildRectangleOutline(4, 3);
const kitchen = buildRoomRecord("Kitchen", {
  outline,
  openings: [{ kind: "door", wallIndex: 0, offsetM: 1, widthM: 0.9 }],
});

const drawRooms = (rooms, options = {}) =>
  buildPlanDrawing(buildFloorGeometry(rooms), { formatters, scale: 50, ...options });
const filterByLayer = (items, layer) => items.filter((item) => item.layer === layer);
const listTexts = (drawing, layer) => filterByLayer(drawing.texts, layer).map(({ text }) => text);

describe("symbols", () => {
  test("a scanned door is a closed leaf", () => {
    const drawing = drawRooms([kitchen]);

    expect(filterByLayer(drawing.polygons, "door")).toHaveLength(1);
    expect(drawing.arcs).toEqual([]);
  });

  test("a door with a swing has a quarter circle around its hinge", () => {
    const openings = [{ ...kitchen.openings[0], swing: { hinge: "end", side: "left" } }];

    expect(drawRooms([{ ...kitchen, openings }]).arcs).toMatchObject([
      {
        center: { x: expect.closeTo(1.9), y: expect.closeTo(0) },
        startAngle: expect.closeTo(Math.PI / 2),
        endAngle: expect.closeTo(Math.PI),
      },
    ]);
  });

  test("an edge without a wall is an open edge", () => {
    const drawing = drawRooms([buildRoomRecord("Porch", { outline, wallIndexes: [0, 2, 3] })]);

    expect(filterByLayer(drawing.lines, "openEdge")).toMatchObject([
      { start: { x: expect.closeTo(4) }, end: { x: expect.closeTo(4) } },
    ]);
  });
});

describe("labels", () => {
  test("an estimated area carries ≈", () => {
    expect(listTexts(drawRooms([{ ...kitchen, isEstimate: true }]), "roomArea")).toEqual([
      "≈ 12.00 m²",
    ]);
  });

  test.each([
    [50, ["Kitchen and pantry"]],
    [18, ["Kitchen", "and pantry"]],
    [8, ["1"]],
  ])("at %d points per meter the name reads %j", (scale, expectedLines) => {
    const drawing = drawRooms([{ ...kitchen, name: "Kitchen and pantry" }], { scale });

    expect(listTexts(drawing, "roomName")).toEqual(expectedLines);
  });

  test("a shrinking label keeps a name of any length whole", () => {
    const name = "Long name ".repeat(30);

    expect(
      listTexts(
        drawRooms([{ ...kitchen, name }], { scale: 8, labelOverflow: "shrink" }),
        "roomName",
      ),
    ).toEqual([name]);
  });

  test("a label stays inside an L-shaped room at any scale", () => {
    const lShape = [
      [0, 0],
      [6, 0],
      [6, 1.5],
      [1.5, 1.5],
      [1.5, 6],
      [0, 6],
    ].map(([x, y]) => ({ x, y }));
    const room = buildRoomRecord("Upper hallway", { outline: lShape });
    fc.assert(
      fc.property(fc.integer({ min: 12, max: 200 }), (scale) => {
        const [{ text, position, fontSizeM }] = drawRooms([room], { scale }).texts;
        const width = estimateTextWidth(text, fontSizeM, true);
        const corners = buildRectangleOutline(width, fontSizeM).map(({ x, y }) => ({
          x: position.x - width / 2 + x,
          y: position.y - fontSizeM / 2 + y,
        }));

        expect(corners.filter((corner) => !isPointInPolygon(corner, lShape))).toEqual([]);
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  test("a label moves off a table in the middle of the room", () => {
    const table = {
      category: "table",
      center: { x: 2, y: 1.5 },
      widthM: 3,
      depthM: 1,
      heightM: 0.75,
    };
    const [{ anchor }] = drawRooms([
      buildRoomRecord("Office", { outline, objects: [table] }),
    ]).texts;

    expect(Math.abs(anchor.y - 1.5)).toBeGreaterThan(0.75);
  });

  test("rooms on top of each other have separate labels", () => {
    const [first, second] = filterByLayer(
      drawRooms([kitchen, { ...kitchen, id: "copy" }]).texts,
      "roomName",
    );

    expect(Math.abs(first.anchor.y - second.anchor.y)).toBeGreaterThan(2 * first.fontSizeM);
  });
});

describe("dimensions", () => {
  test("a single room shows every edge in the user's unit", () => {
    expect(
      listTexts(drawRooms([kitchen], { formatters: imperialFormatters }), "dimension"),
    ).toEqual(["13′ 1″", "13′ 1″", "9′ 10″", "9′ 10″"]);
  });

  test("a floor shows the inner sizes along its top and left side", () => {
    const bath = buildRoomRecord("Bath", {
      outline: buildRectangleOutline(2, 3),
      placement: { x: 4.12, y: 0, rotation: 0 },
    });

    expect(listTexts(drawRooms([kitchen, bath]), "dimension").sort()).toEqual([
      "2.00 m",
      "3.00 m",
      "4.00 m",
    ]);
  });

  test("a floor without rooms has none", () => {
    expect(drawRooms([]).lines).toEqual([]);
  });

  test.each([
    [formatters, { width: 100, label: "2 m" }],
    [imperialFormatters, { width: expect.closeTo(76.2), label: "5 ft" }],
  ])("the scale bar has a round length (%#)", (unitFormatters, expectedBar) => {
    expect(computeScaleBar(50, 120, unitFormatters)).toMatchObject(expectedBar);
  });
});

test("a room name stays text in the SVG", () => {
  const svg = renderPlanSvg(buildFloorGeometry([{ ...kitchen, name: "<b>&" }]), {
    width: 400,
    height: 300,
    formatters,
  });

  expect(svg).toContain(">&#60;b&#62;&#38;</text>");
});
