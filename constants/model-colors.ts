import { type ColorScheme, colorsByScheme } from "@/constants/tokens";
import type { Surface } from "@/domain/mesh/solid";

interface ModelPalette {
  /** The colors of faces in full light. */
  surfaces: Record<Surface, string>;
  /** Mixed into a face as it turns away from the light. */
  shadow: string;
}

/** The 3D model's colors. Floors are deeper tones of the plan's, so white furniture stands out. */
export const modelColorsByScheme: Record<ColorScheme, ModelPalette> = {
  light: {
    shadow: "#475B7A",
    surfaces: {
      section: colorsByScheme.light.wall,
      wall: "#F1F6FC",
      threshold: "#DCDFE4",
      frame: "#FFFFFF",
      glazing: "#A5CDFFCC",
      furniture: "#FFFFFF",
      fabric: "#A9BCD9",
      wood: "#D2AE82",
      metal: "#D5DBE4",
      screen: "#334155",
      living: "#EADFCB",
      dining: "#EADFCB",
      kitchen: "#D2E7D9",
      bedroom: "#DFDAF1",
      bathroom: "#CDE2F3",
      hallway: "#E7E3DC",
      office: "#E7E3DC",
      storage: "#E7E3DC",
      other: "#E7E3DC",
    },
  },
  dark: {
    shadow: "#05080F",
    surfaces: {
      section: colorsByScheme.dark.wall,
      wall: "#667287",
      threshold: "#3D434E",
      frame: "#CBD5E1",
      glazing: "#60A5FAB3",
      furniture: "#C3CBD8",
      fabric: "#7890B8",
      wood: "#A58660",
      metal: "#939FB1",
      screen: "#111827",
      living: "#483F2D",
      dining: "#483F2D",
      kitchen: "#294436",
      bedroom: "#3A3657",
      bathroom: "#263E54",
      hallway: "#33373F",
      office: "#33373F",
      storage: "#33373F",
      other: "#33373F",
    },
  },
};
