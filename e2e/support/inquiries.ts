import type { FlowContext } from "@/e2e/support/app-driver";

/** In the form's photo step, takes the photo that gets photoNumber. */
export async function takeInquiryPhoto({ app, t }: Omit<FlowContext, "page">, photoNumber: number) {
  await app.pressControl(t("inputs.photos.addNew"));
  await app.answerDialog(t("photos.sources.camera"));
  const label = t("inquiries.photoLabel", { number: photoNumber });
  await app.getControl(t("inputs.remove", { label })).waitFor();
}
