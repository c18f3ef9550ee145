import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { describeError } from "@/services/errors";
import type { TaskControl, TaskProgress } from "@/services/tasks/progress-tracker";

type TaskState =
  | { status: "idle" }
  | { status: "running"; progress: TaskProgress }
  | { status: "failed"; message: string };

export interface CancelableTask {
  state: TaskState;
  /** Resolves to undefined if operation fails or is canceled, or if another one is running. */
  run<Result>(operation: (control: TaskControl) => Promise<Result>): Promise<Result | undefined>;
  cancel(): void;
}

/** Runs one long operation at a time. Leaving the screen cancels it. */
export function useCancelableTask(): CancelableTask {
  const { t } = useTranslation();
  const [state, setState] = useState<TaskState>({ status: "idle" });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function finishTask(finalState: TaskState): void {
    controllerRef.current = null;
    setState(finalState);
  }

  async function runTask<Result>(
    operation: (control: TaskControl) => Promise<Result>,
  ): Promise<Result | undefined> {
    if (controllerRef.current) return undefined;
    const controller = new AbortController();
    controllerRef.current = controller;

    function showProgress(progress: TaskProgress): void {
      if (controllerRef.current === controller) setState({ status: "running", progress });
    }

    showProgress({
      label: t("export.progress.preparing"),
      stepNumber: 1,
      stepCount: 1,
      fraction: 0,
    });
    try {
      const result = await operation({ signal: controller.signal, onProgress: showProgress });
      if (controller.signal.aborted) return undefined;
      finishTask({ status: "idle" });
      return result;
    } catch (error) {
      if (controller.signal.aborted) return undefined;
      const message = describeError(t, error);
      finishTask({ status: "failed", message });
      AccessibilityInfo.announceForAccessibility(message);
      return undefined;
    }
  }

  function cancelTask(): void {
    controllerRef.current?.abort();
    finishTask({ status: "idle" });
  }

  return { state, run: runTask, cancel: cancelTask };
}
