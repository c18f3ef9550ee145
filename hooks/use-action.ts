import { useEffect, useRef, useState } from "react";
import { useToast } from "@/hooks/use-toast";

/** Wraps a user action: a failure is shown as a toast, and calls are ignored while one runs. */
export function useAction<ActionArguments extends unknown[]>(
  action: (...actionArguments: ActionArguments) => unknown,
): [run: (...actionArguments: ActionArguments) => Promise<void>, isRunning: boolean] {
  const { showError } = useToast();
  const isLockedRef = useRef(false);
  const [state, setState] = useState({ isRunning: false });

  // Unlocking after the commit also drops a second tap that was queued behind a synchronous action.
  useEffect(() => {
    if (!state.isRunning) isLockedRef.current = false;
  }, [state]);

  async function runAction(...actionArguments: ActionArguments): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setState({ isRunning: true });
    try {
      await action(...actionArguments);
    } catch (error) {
      showError(error);
    }
    setState({ isRunning: false });
  }

  return [runAction, state.isRunning];
}
