import { formatCorners } from "@/dev/testing/room-geometries";
import { buildParsedRoom } from "@/dev/testing/room-records";
import { createEditorState, reduceEditorState } from "@/domain/editor/editor-state";
import { DOOR_SWINGS } from "@/domain/editor/openings";
import { createStoredRoomDraft } from "@/domain/editor/room-draft";
import { findTargetAt } from "@/domain/editor/selection";

const { geometry } = buildParsedRoom({
  openings: [{ kind: "door", wallIndex: 0, offsetM: 2.5, widthM: 1 }],
});
const tapAt = (x, y) => ({ type: "tapPlan", target: findTargetAt(geometry, { x, y }, 0.5) });
const typeWallLength = (text) => ({ type: "typeLength", name: "wallLength", text });

/** Starts with the bottom wall selected. */
function runActions(...actions) {
  const state = createEditorState(createStoredRoomDraft(geometry), "metric");
  return [tapAt(1, 0), ...actions].reduce(reduceEditorState, state);
}

test("a short length on the way to a long one does not move the door", () => {
  expect(runActions(typeWallLength("1"), typeWallLength("12")).draft).toEqual(
    runActions(typeWallLength("12")).draft,
  );
});

test("one undo reverts all keystrokes of a length", () => {
  const state = runActions(typeWallLength("5"), typeWallLength("5.5"), { type: "undo" });

  expect(state.draft.geometry).toBe(geometry);
});

test("a rejected length leaves the room unchanged and stays in its field", () => {
  const state = runActions(typeWallLength("42"), typeWallLength("420"));

  expect(state.draft.geometry).toBe(geometry);
  expect(state.rejectedInputs).toEqual([{ name: "wallLength", text: "420", error: "wallTooLong" }]);
});

test("an error stays while another field is edited", () => {
  const state = runActions(typeWallLength("x"), {
    type: "typeLength",
    name: "ceilingHeight",
    text: "3",
  });

  expect(state.rejectedInputs).toHaveLength(1);
});

test("clearing a field reverts its edit", () => {
  expect(runActions(typeWallLength("x"), typeWallLength(""))).toEqual(runActions());
});

test("clearing a field after returning to it keeps the length typed earlier", () => {
  const { draft } = runActions(
    typeWallLength("4.5"),
    { type: "focusField", name: "wallLength" },
    typeWallLength("5"),
    typeWallLength(""),
  );

  expect(draft).toEqual(runActions(typeWallLength("4.5")).draft);
});

test("choosing the other end applies the typed length there instead", () => {
  const { draft } = runActions(typeWallLength("5"), { type: "setMovingEnd", movingEnd: "end" });

  expect(formatCorners(draft.geometry.outline)).toEqual(["0,0", "0,3", "5,0", "5,3"]);
});

test("the first tap on a door only selects it", () => {
  const { selection, history } = runActions(tapAt(3, 0.2));

  expect(selection.openingId).toBe(geometry.openings[0].id);
  expect(history).toEqual([]);
});

test("each further tap on a door gives it the next swing", () => {
  const { draft } = runActions(tapAt(3, 0), tapAt(3, 0), tapAt(3, 0));

  expect(draft.geometry.openings[0].swing).toEqual(DOOR_SWINGS[1]);
});
