export interface LayerStyle {
  /** An AutoCAD Color Index. 7 is black on a light background and white on a dark one. */
  colorIndex: number;
  /** Hundredths of a millimeter on paper. */
  lineweight: number;
  linetype?: "Dashed";
}

export const DXF_LAYERS = {
  "0": { colorIndex: 7, lineweight: 25 },
  "A-WALL": { colorIndex: 7, lineweight: 35 },
  "A-WALL-PATT": { colorIndex: 7, lineweight: 9 },
  "A-DOOR": { colorIndex: 1, lineweight: 18 },
  "A-GLAZ": { colorIndex: 150, lineweight: 18 },
  "A-FLOR-OPNG": { colorIndex: 8, lineweight: 13, linetype: "Dashed" },
  "A-FURN": { colorIndex: 8, lineweight: 13 },
  "A-AREA": { colorIndex: 94, lineweight: 9 },
  "A-AREA-IDEN": { colorIndex: 7, lineweight: 18 },
  "A-ANNO-DIMS": { colorIndex: 8, lineweight: 13 },
  "A-ANNO-TEXT": { colorIndex: 7, lineweight: 25 },
} satisfies Record<string, LayerStyle>;

export type DxfLayer = keyof typeof DXF_LAYERS;
