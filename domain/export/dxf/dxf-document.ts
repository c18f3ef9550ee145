// The sections around the entities that AutoCAD requires of an R2007 file.
import {
  formatHandle,
  MODEL_SPACE_HANDLE,
  type ModelSpace,
} from "@/domain/export/dxf/dxf-entities";
import { DXF_LAYERS, type LayerStyle } from "@/domain/export/dxf/dxf-layers";
import { formatDecimal } from "@/domain/export/format-decimal";
import { getBoundsCenter, getBoundsSize } from "@/domain/geometry/bounds";
import type { Bounds } from "@/domain/geometry/types";

/** Group codes alternating with their values. */
type Tags = (string | number)[];

const ROOT_DICTIONARY_HANDLE = "C";
const GROUP_DICTIONARY_HANDLE = "D";
const PLOT_STYLE_DICTIONARY_HANDLE = "E";
const PLOT_STYLE_HANDLE = "F";
const PAPER_SPACE_HANDLE = "12";
const VIEW_ASPECT_RATIO = 1.5;
const VIEW_MARGIN_RATIO = 1.1;
const UNIT_METERS = 6;

/** The records of a table take the handles that follow the table's own. */
const TABLES = {
  BLOCK_RECORD: { handle: 0x10, subclass: "AcDbBlockTableRecord" },
  VPORT: { handle: 0x20, subclass: "AcDbViewportTableRecord" },
  LTYPE: { handle: 0x30, subclass: "AcDbLinetypeTableRecord" },
  STYLE: { handle: 0x40, subclass: "AcDbTextStyleTableRecord" },
  VIEW: { handle: 0x50, subclass: "AcDbViewTableRecord" },
  UCS: { handle: 0x60, subclass: "AcDbUCSTableRecord" },
  APPID: { handle: 0x70, subclass: "AcDbRegAppTableRecord" },
  DIMSTYLE: { handle: 0x80, subclass: "AcDbDimStyleTableRecord" },
  LAYER: { handle: 0x90, subclass: "AcDbLayerTableRecord" },
};

function formatTags(...rows: Tags[]): string {
  return rows
    .flat()
    .map((value) => `${typeof value === "number" ? formatDecimal(value) : value}\n`)
    .join("");
}

function formatSection(name: string, content: string): string {
  return `0\nSECTION\n2\n${name}\n${content}0\nENDSEC\n`;
}

function formatHeader(space: ModelSpace, bounds: Bounds): string {
  return formatTags(
    [9, "$ACADVER", 1, "AC1021"],
    [9, "$DWGCODEPAGE", 3, "ANSI_1252"],
    [9, "$EXTMIN", 10, bounds.minX, 20, bounds.minY, 30, 0],
    [9, "$EXTMAX", 10, bounds.maxX, 20, bounds.maxY, 30, 0],
    [9, "$INSUNITS", 70, UNIT_METERS],
    [9, "$MEASUREMENT", 70, 1],
    [9, "$HANDSEED", 5, formatHandle(space.nextHandle)],
  );
}

function formatClass(name: string, className: string): string {
  return formatTags(
    [0, "CLASS", 1, name, 2, className, 3, "ObjectDBX Classes"],
    [90, 0, 91, 1, 280, 0, 281, 0],
  );
}

function formatTable(name: keyof typeof TABLES, records: string[]): string {
  const { handle, subclass } = TABLES[name];
  const isDimensionStyle = name === "DIMSTYLE";
  const header = formatTags(
    [0, "TABLE", 2, name, 5, formatHandle(handle), 330, 0],
    [100, "AcDbSymbolTable", 70, records.length],
    isDimensionStyle ? [100, "AcDbDimStyleTable"] : [],
  );
  const entries = records.map(
    (record, index) =>
      formatTags(
        [0, name, isDimensionStyle ? 105 : 5, formatHandle(handle + 1 + index)],
        [330, formatHandle(handle), 100, "AcDbSymbolTableRecord", 100, subclass],
      ) + record,
  );
  return `${header}${entries.join("")}0\nENDTAB\n`;
}

/** Without an active viewport, the plan can open off screen. */
function formatViewport(bounds: Bounds): string {
  const center = getBoundsCenter(bounds);
  const { width, height } = getBoundsSize(bounds);
  const viewHeight = Math.max(height, width / VIEW_ASPECT_RATIO) * VIEW_MARGIN_RATIO;
  return formatTags(
    [2, "*Active", 70, 0, 10, 0, 20, 0, 11, 1, 21, 1],
    [12, center.x, 22, center.y, 40, viewHeight, 41, VIEW_ASPECT_RATIO],
  );
}

/** In dashLengths, a negative length is a gap. */
function formatLinetype(name: string, dashLengths: number[] = []): string {
  const patternLength = dashLengths.reduce((sum, length) => sum + Math.abs(length), 0);
  return formatTags(
    [2, name, 70, 0, 3, "", 72, 65, 73, dashLengths.length, 40, patternLength],
    ...dashLengths.map((length) => [49, length, 74, 0]),
  );
}

function formatTables(bounds: Bounds): string {
  const layers = Object.entries<LayerStyle>(DXF_LAYERS).map(([name, style]) =>
    formatTags(
      [2, name, 70, 0, 62, style.colorIndex, 6, style.linetype ?? "Continuous"],
      [370, style.lineweight, 390, PLOT_STYLE_HANDLE],
    ),
  );
  return [
    formatTable("VPORT", [formatViewport(bounds)]),
    formatTable("LTYPE", [
      formatLinetype("ByBlock"),
      formatLinetype("ByLayer"),
      formatLinetype("Continuous"),
      formatLinetype("Dashed", [0.1, -0.06]),
    ]),
    formatTable("LAYER", layers),
    formatTable("STYLE", [
      formatTags(
        [2, "Standard", 70, 0, 40, 0, 41, 1, 50, 0, 71, 0, 42, 0.15],
        [3, "arial.ttf", 4, ""],
      ),
    ]),
    formatTable("VIEW", []),
    formatTable("UCS", []),
    formatTable("APPID", [formatTags([2, "ACAD", 70, 0])]),
    formatTable("DIMSTYLE", [formatTags([2, "Standard", 70, 0, 140, 0.15, 142, 0.05, 271, 2])]),
    formatTable("BLOCK_RECORD", [
      formatTags([2, "*Model_Space", 70, 0]),
      formatTags([2, "*Paper_Space", 70, 0]),
    ]),
  ].join("");
}

function formatEmptyBlock(name: string, ownerHandle: string, handle: number): string {
  const entityTags = [330, ownerHandle, 100, "AcDbEntity", 8, "0"];
  return formatTags(
    [0, "BLOCK", 5, formatHandle(handle), ...entityTags],
    [100, "AcDbBlockBegin", 2, name, 70, 0, 10, 0, 20, 0, 30, 0, 3, name, 1, ""],
    [0, "ENDBLK", 5, formatHandle(handle + 1), ...entityTags, 100, "AcDbBlockEnd"],
  );
}

function formatObjects(): string {
  const dictionaryTags = [100, "AcDbDictionary", 281, 1];
  return formatTags(
    [0, "DICTIONARY", 5, ROOT_DICTIONARY_HANDLE, 330, 0, ...dictionaryTags],
    [3, "ACAD_GROUP", 350, GROUP_DICTIONARY_HANDLE],
    [3, "ACAD_PLOTSTYLENAME", 350, PLOT_STYLE_DICTIONARY_HANDLE],
    [0, "DICTIONARY", 5, GROUP_DICTIONARY_HANDLE, 330, ROOT_DICTIONARY_HANDLE, ...dictionaryTags],
    [0, "ACDBDICTIONARYWDFLT", 5, PLOT_STYLE_DICTIONARY_HANDLE, 330, ROOT_DICTIONARY_HANDLE],
    [...dictionaryTags, 3, "Normal", 350, PLOT_STYLE_HANDLE],
    [100, "AcDbDictionaryWithDefault", 340, PLOT_STYLE_HANDLE],
    [0, "ACDBPLACEHOLDER", 5, PLOT_STYLE_HANDLE, 330, PLOT_STYLE_DICTIONARY_HANDLE],
  );
}

/** Returns the complete file, whose initial view shows bounds. */
export function formatDxfDocument(space: ModelSpace, bounds: Bounds): string {
  const classes =
    formatClass("ACDBDICTIONARYWDFLT", "AcDbDictionaryWithDefault") +
    formatClass("ACDBPLACEHOLDER", "AcDbPlaceHolder");
  const blocks =
    formatEmptyBlock("*Model_Space", MODEL_SPACE_HANDLE, 0x1a) +
    formatEmptyBlock("*Paper_Space", PAPER_SPACE_HANDLE, 0x1c);
  return [
    formatSection("HEADER", formatHeader(space, bounds)),
    formatSection("CLASSES", classes),
    formatSection("TABLES", formatTables(bounds)),
    formatSection("BLOCKS", blocks),
    formatSection("ENTITIES", space.tags.getText()),
    formatSection("OBJECTS", formatObjects()),
    "0\nEOF\n",
  ].join("");
}
