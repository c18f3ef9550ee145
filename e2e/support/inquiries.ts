import type { TFunction } from "i18next";
import type { AppDriver } from "./app-driver";

interface FlowContext {
  app: AppDriver;
  t: TFunction;
}

/** In the form's photo step, takes the photo that gets photoNumber. */
export async function takeInquiryPhoto({ app, t }: FlowContext, photoNumber: number) {
  await app.pressControl(t("inputs.photos.addNew"));
  await app.answerDialog(t("photos.sources.camera"));
  const label = t("inquiries.photoLabel", { number: photoNumber });
  await app.getControl(t("inputs.remove", { label })).waitFor();
}

export async function addBuilding({ app, t }: FlowContext, name: string, address: string) {
  await app.pressControl(t("buildings.add"));
  await app.enterText(t("buildings.form.name"), name);
  await app.enterText(t("buildings.form.address"), address);
  await app.pressControl(t("buildings.form.save"));
  await app.getControl(t("buildings.detail.addFloor")).first().waitFor();
}
