import { useLayoutEffect, useReducer } from 'react';

/** Returns false in the first render, and true from a second one that precedes the paint. */
export function useIsMounted(): boolean {
  const [isMounted, markMounted] = useReducer(() => true, false);
  useLayoutEffect(() => markMounted(), []);
  return isMounted;
}
