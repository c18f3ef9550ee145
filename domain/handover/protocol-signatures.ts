import type { TFunction } from "i18next";
import { colorsByScheme } from "@/constants/tokens";
import type { Formatters } from "@/domain/formatters";
import {
  buildSignaturePath,
  computeSignatureViewBox,
  SIGNATURE_STROKE_WIDTH,
} from "@/domain/handover/signatures";
import { PARTIES, type HandoverRecord, type Stroke } from "@/domain/handover/types";
import { joinLabels } from "@/domain/labels";
import { html, type Html } from "@/domain/pdf/html";
import { layoutText, renderLines, sumHeights } from "@/domain/pdf/text-layout";
import type { PdfPart } from "@/domain/pdf/types";

const COLUMN_GAP = 32;
const SIGNATURE_HEIGHT = 52;
const RULE_GAP = 4;

function renderStrokes(strokes: Stroke[], width: number): Html {
  return html`<svg
    viewBox="${computeSignatureViewBox(strokes)}"
    preserveAspectRatio="xMinYMax"
    style="width:${width}pt;height:${SIGNATURE_HEIGHT}pt"
  >
    <path
      d="${buildSignaturePath(strokes)}"
      fill="none"
      stroke="${colorsByScheme.light.primary}"
      stroke-width="${SIGNATURE_STROKE_WIDTH}"
      stroke-linecap="round"
      stroke-linejoin="round"
    />
  </svg>`;
}

/** The statement that the parties sign, and both signatures side by side, in one block. */
export function createSignatureBlock(
  t: TFunction,
  { formatDateTime }: Formatters,
  { content, signatures }: HandoverRecord,
): PdfPart {
  return ({ width }) => {
    const columnWidth = (width - COLUMN_GAP) / 2;
    const statementLines = layoutText(
      `${t("handover.signing.statement")} ${t("handover.disclaimer")}`,
      "secondary",
      width,
    );
    const fieldHeight = SIGNATURE_HEIGHT + 4 * RULE_GAP;
    const columns = PARTIES.map((party) => {
      const signature = signatures[party];
      const caption = joinLabels(
        t(`handover.parties.${party}`),
        signature && formatDateTime(signature.recordedAt),
      );
      const captionLines = [
        ...layoutText(caption, "label", columnWidth),
        ...layoutText(content[`${party}Name`], "body", columnWidth),
      ];
      const field =
        signature?.status === "signed"
          ? renderStrokes(signature.strokes, columnWidth)
          : renderLines(layoutText(t("handover.statuses.declined"), "danger", columnWidth));
      return {
        content: html`<div style="width:${columnWidth}pt">
          <div
            class="row align-end rule-strong"
            style="height:${fieldHeight}pt;padding-bottom:${RULE_GAP}pt;margin-bottom:${RULE_GAP}pt"
          >
            ${field}
          </div>
          ${renderLines(captionLines)}
        </div>`,
        height: fieldHeight + RULE_GAP + sumHeights(captionLines),
      };
    });
    return [
      {
        content: html`${renderLines(statementLines)}
          <div class="row spread">${renderLines(columns)}</div>`,
        height: sumHeights(statementLines) + Math.max(...columns.map(({ height }) => height)),
        marginTop: 24,
      },
    ];
  };
}
