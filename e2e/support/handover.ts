import type { Page } from "@playwright/test";
import { drawSignatureStrokes } from "@/dev/demo/signature-strokes";
import { SIGNATURE_PAD_SIZE } from "@/domain/handover/signatures";
import type { Party } from "@/domain/handover/types";
import type { FlowContext } from "@/e2e/support/app-driver";

/** Returns the card that edits a room, a meter or a key set. */
export function getItemCard(page: Page, name: string) {
  return page.getByRole("group", { name });
}

export async function drawSignature({ app, page, t }: FlowContext) {
  const pad = app.getControl(t("handover.signing.pad"), "img");
  await pad.hover();
  const box = (await pad.boundingBox())!;
  const scale = box.width / SIGNATURE_PAD_SIZE.width;
  const points = drawSignatureStrokes(4)[0].filter((_, index) => index % 5 === 0);
  for (const [index, { x, y }] of points.entries()) {
    await page.mouse.move(box.x + x * scale, box.y + y * scale);
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

export async function signAsParty(context: FlowContext, party: Party) {
  const { app, t } = context;
  await app.pressControl(t(`handover.signing.signAs.${party}`));
  await drawSignature(context);
  await app.pressControl(t("handover.signing.confirm"));
}

export async function declineAsTenant({ app, t }: FlowContext) {
  await app.pressControl(t("handover.signing.signAs.tenant"));
  await app.pressControl(t("handover.signing.decline"));
  await app.answerDialog(t("handover.signing.declineConfirm"));
}

export async function confirmFinishing({ app, t }: FlowContext) {
  await app.pressControl(t("handover.finishing.action"));
  await app.answerDialog(t("handover.finishing.confirm"));
}
