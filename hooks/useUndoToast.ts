import { useEffect, useRef } from 'react';

import { showUndoToast } from '@/lib/state/toastStore';

/** Returns a function that shows an Undo toast. The toast is dismissed when the caller unmounts. */
export function useUndoToast(): (message: string, undoAction: () => void) => void {
  const dismissToast = useRef<() => void>(undefined);
  useEffect(() => () => dismissToast.current?.(), []);
  return (message, undoAction) => {
    dismissToast.current = showUndoToast(message, undoAction);
  };
}
