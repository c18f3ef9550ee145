import type { Size } from "@/domain/pdf/types";

const A4: Size = { width: 595, height: 842 };
const LETTER: Size = { width: 612, height: 792 };
const LETTER_REGION_CODES = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

export function getPageSize(regionCode: string | null): Size {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}
