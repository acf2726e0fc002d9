import { useEffect, useState } from 'react';

/** A shorter wait is not noticeable, and showing it would flicker. */
const SLOW_THRESHOLD_MS = 120;

/** Returns true once `isPending` has been true for long enough to show it. */
export function useIsSlow(isPending: boolean): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  if (hasTimedOut && !isPending) setHasTimedOut(false);
  useEffect(() => {
    if (!isPending) return;
    const timeout = setTimeout(() => setHasTimedOut(true), SLOW_THRESHOLD_MS);
    return () => clearTimeout(timeout);
  }, [isPending]);
  return isPending && hasTimedOut;
}
