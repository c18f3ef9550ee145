import type { FlowContext } from "@/e2e/support/app-driver";

/** From the Buildings tab, adds a building and waits for its screen. */
export async function addBuilding(
  { app, t }: Omit<FlowContext, "page">,
  name: string,
  address = "",
) {
  await app.pressControl(t("buildings.add"));
  await app.enterText(t("buildings.form.name"), name);
  await app.enterText(t("buildings.form.address"), address);
  await app.pressControl(t("buildings.form.save"));
  await app.getControl(t("buildings.edit")).waitFor();
}
