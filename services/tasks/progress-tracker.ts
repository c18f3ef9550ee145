export interface TaskProgress {
  /** Translated description of the current step. */
  label: string;
  stepNumber: number;
  stepCount: number;
  /** The completed fraction of the whole task, from 0 to 1. */
  fraction: number;
}

export interface TaskControl {
  signal: AbortSignal;
  onProgress: (progress: TaskProgress) => void;
}

export class TaskCanceledError extends Error {
  constructor() {
    super("The task's signal was aborted.");
    this.name = "TaskCanceledError";
  }
}

/** startStep and advanceStep yield to the event loop, and reject once the task is canceled. */
export interface ProgressTracker {
  startStep: (label: string) => Promise<void>;
  /** stepFraction is the completed fraction of the current step. */
  advanceStep: (stepFraction: number) => Promise<void>;
  /** Only reports. For progress events of a native operation that cannot be interrupted. */
  reportStepFraction: (stepFraction: number) => void;
}

export function createProgressTracker(stepCount: number, control?: TaskControl): ProgressTracker {
  let label = "";
  let stepNumber = 0;

  function reportStepFraction(stepFraction: number): void {
    const fraction = (stepNumber - 1 + stepFraction) / stepCount;
    control?.onProgress({ label, stepNumber, stepCount, fraction });
  }

  async function advanceStep(stepFraction: number): Promise<void> {
    reportStepFraction(stepFraction);
    // A timer, because React Native handles no touch and renders no frame between microtasks.
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (control?.signal.aborted) throw new TaskCanceledError();
  }

  function startStep(stepLabel: string): Promise<void> {
    label = stepLabel;
    stepNumber += 1;
    return advanceStep(0);
  }

  return { startStep, advanceStep, reportStepFraction };
}
