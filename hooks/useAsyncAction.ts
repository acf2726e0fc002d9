import { useRef, useState } from 'react';

import { dismissToast, showToast } from '@/lib/state/toastStore';

type RunAction = (action: () => Promise<unknown>) => void;

/** Returns a function that runs one action at a time, so that a double tap runs it once. */
function useExclusiveRunner(onStart: () => void, onFailure: () => void): RunAction {
  const isRunning = useRef(false);
  return async (action) => {
    if (isRunning.current) return;
    isRunning.current = true;
    onStart();
    try {
      await action();
    } catch {
      onFailure();
    } finally {
      isRunning.current = false;
    }
  };
}

/** For an action on a screen. A failure shows `failureMessage` in a toast. */
export function useScreenAction(failureMessage: string): RunAction {
  return useExclusiveRunner(dismissToast, () => showToast(failureMessage));
}

/** For an action in a form or sheet. After a failure, `error` is `failureMessage`. */
export function useFormAction(failureMessage: string): {
  runAction: RunAction;
  error: string | null;
} {
  const [error, setError] = useState<string | null>(null);
  const runAction = useExclusiveRunner(
    () => setError(null),
    () => setError(failureMessage)
  );
  return { runAction, error };
}
