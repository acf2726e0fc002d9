import { useDeferredValue } from 'react';

import { useValueAfterPaint } from './useValueAfterPaint';

/** Like `useValueAfterPaint`, for a long render: input interrupts it. */
export function useDeferredValueAfterPaint<T>(value: T, initialValue: T): T {
  return useDeferredValue(useValueAfterPaint(value, initialValue));
}
