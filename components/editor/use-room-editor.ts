import { type Dispatch, useReducer } from "react";
import {
  type EditorAction,
  type EditorState,
  createEditorState,
  reduceEditorState,
} from "@/domain/editor/editor-state";
import type { RoomDraft } from "@/domain/editor/room-draft";
import { useFormatters } from "@/hooks/use-formatters";

export interface RoomEditor extends EditorState {
  dispatch: Dispatch<EditorAction>;
}

export function useRoomEditor(createDraft: () => RoomDraft): RoomEditor {
  const [state, dispatch] = useReducer(
    reduceEditorState,
    useFormatters().unitSystem,
    (unitSystem) => createEditorState(createDraft(), unitSystem),
  );
  return { ...state, dispatch };
}
