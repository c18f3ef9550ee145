import { type EditErrorReason, attemptEdit } from "@/domain/editor/edit-error";
import { type LengthFieldName, MEASURED_ENDS, getLengthField } from "@/domain/editor/length-fields";
import { MIN_WALL_LENGTH_M } from "@/domain/editor/limits";
import { DOOR_SWINGS, getSwingIndex, setDoorSwing } from "@/domain/editor/openings";
import { parseLength } from "@/domain/editor/parse-length";
import type { RoomDraft } from "@/domain/editor/room-draft";
import {
  type Selection,
  type SelectionTarget,
  findSelectedOpening,
  listSidesClockwise,
} from "@/domain/editor/selection";
import type { SegmentEnd } from "@/domain/editor/sides";
import { computeLength } from "@/domain/geometry/segments";
import type { RoomGeometry } from "@/domain/geometry/types";
import type { UnitSystem } from "@/domain/units";

interface TypedLength {
  name: LengthFieldName;
  text: string;
  error: EditErrorReason | null;
}

export interface EditorState {
  unitSystem: UnitSystem;
  draft: RoomDraft;
  /** Earlier drafts, oldest first. */
  history: RoomDraft[];
  selection: Selection;
  /** The last edit, if it was typed. Further text for its field replaces that edit. */
  activeInput: TypedLength | null;
  /** Texts that did not change the draft. Each stays in its field, with its error. */
  rejectedInputs: TypedLength[];
}

export type EditorAction =
  | { type: "typeLength"; name: LengthFieldName; text: string }
  | { type: "select"; target: SelectionTarget }
  | { type: "tapPlan"; target: SelectionTarget }
  | { type: "setMovingEnd"; movingEnd: SegmentEnd }
  | { type: "focusField"; name: LengthFieldName }
  | { type: "setGeometry"; geometry: RoomGeometry }
  | { type: "setDraft"; draft: RoomDraft }
  | { type: "undo" };

function createSelection({ geometry }: RoomDraft): Selection {
  const longestSide = listSidesClockwise(geometry).reduce((longest, side) =>
    computeLength(side) > computeLength(longest) + MIN_WALL_LENGTH_M ? side : longest,
  );
  return { sideId: longestSide.id, openingId: null, movingEnd: "start", measuredEnd: "end" };
}

export function createEditorState(draft: RoomDraft, unitSystem: UnitSystem): EditorState {
  const selection = createSelection(draft);
  return { unitSystem, draft, history: [], selection, activeInput: null, rejectedInputs: [] };
}

function pushDraft(state: EditorState, draft: RoomDraft): EditorState {
  return { ...state, draft, history: [...state.history, state.draft], activeInput: null };
}

function popDraft(state: EditorState): EditorState {
  const draft = state.history[state.history.length - 1] ?? state.draft;
  return { ...state, draft, history: state.history.slice(0, -1), activeInput: null };
}

function pushGeometry(state: EditorState, geometry: RoomGeometry): EditorState {
  return pushDraft(state, { ...state.draft, geometry });
}

/** Each keystroke starts from the draft before the first, so "1" on the way to "12" has no effect. */
function typeLength(state: EditorState, name: LengthFieldName, text: string): EditorState {
  const baseState = state.activeInput?.name === name ? popDraft(state) : state;
  const otherInputs = state.rejectedInputs.filter((input) => input.name !== name);
  if (text === "") return { ...baseState, rejectedInputs: otherInputs };

  const { draft, selection, unitSystem } = baseState;
  const field = getLengthField(draft.geometry, selection, name);
  const { value, error } = attemptEdit(() => field.applyLength(parseLength(text, unitSystem)));
  const activeInput = { name, text, error };
  return {
    ...pushGeometry(baseState, value ?? draft.geometry),
    activeInput,
    rejectedInputs: error ? [...otherInputs, activeInput] : otherInputs,
  };
}

/** Ends the previous input, so that new text is a new edit and clearing it keeps the earlier one. */
function focusField(state: EditorState, name: LengthFieldName): EditorState {
  const { activeInput, selection } = state;
  return {
    ...state,
    selection: { ...selection, measuredEnd: MEASURED_ENDS[name] ?? selection.measuredEnd },
    activeInput: activeInput?.error ? activeInput : null,
  };
}

/** Only the ceiling height's field remains on screen, and only from one wall to the next. */
function selectTarget(state: EditorState, target: SelectionTarget): EditorState {
  return {
    ...state,
    selection: { ...state.selection, ...target },
    activeInput: null,
    rejectedInputs: state.rejectedInputs.filter(
      ({ name }) => name === "ceilingHeight" && target.openingId === null,
    ),
  };
}

/** A tap on the selected door gives it the next swing. Any other tap selects its target. */
function tapPlan(state: EditorState, target: SelectionTarget): EditorState {
  const { geometry } = state.draft;
  const opening = findSelectedOpening(geometry, state.selection);
  if (opening?.kind !== "door" || opening.id !== target.openingId) {
    return selectTarget(state, target);
  }
  const swing = DOOR_SWINGS[(getSwingIndex(opening.swing) + 1) % DOOR_SWINGS.length];
  return pushGeometry(state, setDoorSwing(geometry, opening, swing));
}

/** A length that was just typed is applied again, so the end can be chosen afterward. */
function setMovingEnd(state: EditorState, movingEnd: SegmentEnd): EditorState {
  const { activeInput } = state;
  const nextState = { ...state, selection: { ...state.selection, movingEnd } };
  return activeInput?.name === "wallLength"
    ? typeLength(nextState, activeInput.name, activeInput.text)
    : nextState;
}

export function reduceEditorState(state: EditorState, action: EditorAction): EditorState {
  switch (action.type) {
    case "typeLength":
      return typeLength(state, action.name, action.text);
    case "select":
      return selectTarget(state, action.target);
    case "tapPlan":
      return tapPlan(state, action.target);
    case "setMovingEnd":
      return setMovingEnd(state, action.movingEnd);
    case "focusField":
      return focusField(state, action.name);
    case "setGeometry":
      return pushGeometry(state, action.geometry);
    case "setDraft":
      return selectTarget(pushDraft(state, action.draft), createSelection(action.draft));
    case "undo":
      return { ...popDraft(state), rejectedInputs: [] };
  }
}
