import { DEMO_IDS } from "@/dev/demo/ids";
import { openNewFloor } from "@/e2e/support/floors";
import { dragPointer, getCenter, startDrag } from "@/e2e/support/pointer";
import type { Scenario } from "@/e2e/support/scenarios";

export const drawAndCorrectRooms: Scenario = async ({ app, t, captureState }) => {
  await app.loadDemoData();
  await app.openRoute(`/floors/${DEMO_IDS.lakeHouseGround}/draw`);
  await captureState("editor-rectangle");
  await app.pressControl(t("editor.shapes.lShape"), "radio");
  await captureState("editor-l-shape");
  await app.enterText(t("editor.fields.wallLength"), "420");
  await captureState("editor-length-error");
  await app.enterText(t("editor.fields.wallLength"), "420 cm");
  await app.pressControl(t("editor.add.window"));
  await captureState("editor-window");
  await app.pressControl(t("editor.opening.done"));
  await app.getText(t("editor.wall.hint")).scrollIntoViewIfNeeded();
  await captureState("editor-wall-openings");
  await app.pressControl(t("editor.wall.previous"));
  await app.pressControl(t("editor.add.door"));
  await app.enterText(t("editor.fields.fromLeft"), "0,4");
  await captureState("editor-door");

  await app.pressControl(t("editor.shapes.wallByWall"), "radio");
  await captureState("editor-trace-empty");
  await app.enterText(t("editor.trace.length", { number: 1 }), "5");
  await app.pressControl(t("editor.trace.add"));
  await captureState("editor-trace-turn");
  await app.enterText(t("editor.trace.length", { number: 2 }), "2.4");
  await app.pressControl(t("editor.trace.add"));
  await app.enterText(t("editor.trace.angle"), "45");
  await app.enterText(t("editor.trace.length", { number: 3 }), "2");
  await app.pressControl(t("editor.trace.add"));
  await app.enterText(t("editor.trace.length", { number: 4 }), "3.59");
  await captureState("editor-trace");
  await app.pressControl(t("editor.trace.close"));
  await app.pressControl(t("rooms.types.dining"), "radio");
  await captureState("editor-name");
  await app.pressControl(t("rooms.form.save"));
  await app.getControl(t("rooms.form.save")).waitFor({ state: "hidden" });

  await app.openRoute(`/rooms/${DEMO_IDS.hall}/correct`);
  await captureState("editor-correct");
  await app.pressControl(t("editor.reset.action"));
  await captureState("editor-reset");
};

export const nameDrawnRoom: Scenario = async ({ app, page, t, captureState }) => {
  await openNewFloor({ app, page, t }, "Boathouse");
  await app.pressControl(t("floors.draw"));
  await app.pressControl(t("rooms.form.save"));
  await captureState("editor-name-panel");
};

export const arrangeFloor: Scenario = async ({ app, page, t, captureState }) => {
  await openNewFloor({ app, page, t }, "Boathouse");
  await app.openRoute(`${new URL(page.url()).pathname}/arrange`);
  await captureState("arrange-empty");
  await app.pressControl(t("common.close"));

  await app.loadDemoData();
  await app.openRoute(`/floors/${DEMO_IDS.lakeHouseGround}/arrange`);
  await captureState("arrange-rooms");

  const bath = await getCenter(
    page
      .getByRole("img")
      .getByText("Bath", { exact: true })
      .or(page.getByRole("img").getByText("4", { exact: true })),
  );
  await startDrag(page, bath, { x: bath.x + 25, y: bath.y + 5 });
  await captureState("arrange-snap");
  await page.mouse.move(bath.x + 25, bath.y - 20, { steps: 4 });
  await page.mouse.up();
  await captureState("arrange-overlap");
  await app.pressControl(t("editor.undo"));

  await app.pressControl(t("arrange.wholeFloor"), "radio");
  await captureState("arrange-floor");
  const handle = await getCenter(page.getByTestId("rotation-handle"));
  await dragPointer(page, handle, { x: handle.x + 40, y: handle.y });
  await captureState("arrange-floor-turned");
};
