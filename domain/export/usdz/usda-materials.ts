import { modelColorsByScheme } from "@/constants/model-colors";
import { formatDecimal } from "@/domain/export/format-decimal";
import type { Mesh } from "@/domain/mesh/types";

export const ROOT_PRIM_NAME = "Building";
const MATERIALS_PATH = `/${ROOT_PRIM_NAME}/Materials`;

/** UsdPreviewSurface expects linear colors. */
function convertSrgbToLinear(channel: number): number {
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

/** hexColor is "#RRGGBB" or "#RRGGBBAA". */
function formatMaterial([name, hexColor]: [string, string]): string {
  const [red, green, blue, opacity = 1] = hexColor
    .match(/\w\w/g)!
    .map((digits) => parseInt(digits, 16) / 255);
  return `def Material "${name}" {
  token outputs:surface.connect = <${MATERIALS_PATH}/${name}/Surface.outputs:surface>
  def Shader "Surface" {
    uniform token info:id = "UsdPreviewSurface"
    color3f inputs:diffuseColor = (${[red, green, blue].map(convertSrgbToLinear).map(formatDecimal).join()})
    float inputs:opacity = ${formatDecimal(opacity)}
    float inputs:roughness = ${opacity < 1 ? 0.1 : 0.8}
    token outputs:surface
  }
}
`;
}

/** The materials have the colors of the app's 3D viewer. */
export function formatMaterialsPrim(): string {
  const materials = Object.entries(modelColorsByScheme.light.surfaces).map(formatMaterial);
  return `def Scope "Materials" {\n${materials.join("")}}\n`;
}

export function getMaterialPath(mesh: Mesh): string {
  return `${MATERIALS_PATH}/${"roomType" in mesh ? mesh.roomType : mesh.material}`;
}
