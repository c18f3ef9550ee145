import { useState } from "react";
import type { RoomEditor } from "@/components/editor/use-room-editor";
import { type EditErrorReason, attemptEdit } from "@/domain/editor/edit-error";
import { type WallStep, isTraceClosed, traceWalls } from "@/domain/editor/outline";
import { isLengthPrefix } from "@/domain/editor/parse-length";
import { type RoomDraft, closeOutline } from "@/domain/editor/room-draft";
import { type WallInput, applyWallInput, createWallInput } from "@/domain/editor/wall-input";
import { useFormatters } from "@/hooks/use-formatters";

interface WallForm {
  /** The draft for which input was typed. */
  draft: RoomDraft;
  input: WallInput;
  submitError: EditErrorReason | null;
}

export interface WallTrace {
  input: WallInput;
  /** The added walls, with the typed one if it is valid. */
  steps: WallStep[];
  isNewWall: boolean;
  error: EditErrorReason | null;
  changeInput(changes: Partial<WallInput>): void;
  selectStep(stepIndex: number): void;
  submitWall(): void;
  submitOutline(): void;
}

/** The wall-by-wall form. It starts afresh whenever the editor's draft changes. */
export function useWallTrace({ draft, dispatch }: RoomEditor): WallTrace {
  const formatters = useFormatters();
  const addedSteps = draft.openSteps ?? [];
  const emptyForm: WallForm = { draft, input: createWallInput(addedSteps), submitError: null };
  const [editedForm, setEditedForm] = useState(emptyForm);
  const { input, submitError } = editedForm.draft === draft ? editedForm : emptyForm;

  function changeInput(changes: Partial<WallInput>): void {
    setEditedForm({ draft, input: { ...input, ...changes }, submitError: null });
  }

  function setSubmitError(error: EditErrorReason): void {
    setEditedForm({ draft, input, submitError: error });
  }

  const typed = attemptEdit(() => applyWallInput(addedSteps, input, formatters));
  const isErrorPremature = typed.error !== "invalidAngle" && isLengthPrefix(input.lengthText);

  function submitOutline(): void {
    const { value, error } = attemptEdit(() =>
      closeOutline(draft, applyWallInput(addedSteps, input, formatters)),
    );
    if (value) dispatch({ type: "setDraft", draft: value });
    else setSubmitError(error);
  }

  function submitWall(): void {
    if (!typed.value?.[input.stepIndex]) setSubmitError(typed.error ?? "invalidLength");
    else if (isTraceClosed(traceWalls(typed.value))) submitOutline();
    else dispatch({ type: "setDraft", draft: { ...draft, openSteps: typed.value } });
  }

  return {
    input,
    steps: typed.value ?? addedSteps,
    isNewWall: input.stepIndex === addedSteps.length,
    error: submitError ?? (isErrorPremature ? null : typed.error),
    changeInput,
    selectStep: (stepIndex) => changeInput(createWallInput(addedSteps, stepIndex)),
    submitWall,
    submitOutline,
  };
}
