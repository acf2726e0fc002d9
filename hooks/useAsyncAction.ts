import { useEffect, useRef, useState } from 'react';

import { dismissToast, showToast } from '@/lib/state/toastStore';

type RunAction = (action: () => Promise<unknown>) => void;

/** The text to show after a failure, or a function that derives it from the error. */
type FailureMessage = string | ((error: unknown) => string);

interface FormAction {
  runAction: RunAction;
  isRunning: boolean;
  /** The failure message of the latest run, or null. */
  error: string | null;
}

interface RunListeners {
  onStart: () => void;
  onFailure: (message: string) => void;
  onEnd?: () => void;
}

/** Returns a function that runs one action at a time, so that a double tap runs it once. */
function useExclusiveRunner(
  failureMessage: FailureMessage,
  { onStart, onFailure, onEnd }: RunListeners
): RunAction {
  const isRunning = useRef(false);
  return async (action) => {
    if (isRunning.current) return;
    isRunning.current = true;
    onStart();
    try {
      await action();
    } catch (error) {
      onFailure(typeof failureMessage === 'string' ? failureMessage : failureMessage(error));
    }
    // The React Compiler skips a function that has a `finally` clause.
    isRunning.current = false;
    onEnd?.();
  };
}

/** For an action on a screen. A failure shows `failureMessage` in a toast. */
export function useScreenAction(failureMessage: FailureMessage): RunAction {
  return useExclusiveRunner(failureMessage, { onStart: dismissToast, onFailure: showToast });
}

/** For an action in a form or sheet, which shows the progress and the failure while it is open. */
export function useFormAction(failureMessage: FailureMessage): FormAction {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const runAction = useExclusiveRunner(failureMessage, {
    onStart: () => {
      setIsRunning(true);
      setError(null);
    },
    onFailure: (message) => (isMounted.current ? setError(message) : showToast(message)),
    onEnd: () => setIsRunning(false),
  });
  return { runAction, isRunning, error };
}
