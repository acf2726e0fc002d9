import { useDeferredValue } from 'react';

import { useValueAfterPaint } from '@/lib/scheduling/useValueAfterPaint';
import { useLayout } from '@/lib/theme/useLayout';

/** Lower bounds, with the gap after each. */
const MIN_LEADING_WIDTH = 110;
const MIN_CHIP_WIDTH = 70;

/**
 * Returns how many chips to mount after the first `leadingWidth` of a `ChipRow`: those that can be
 * in view until they are painted, and then all.
 */
export function useMountedChipCount(leadingWidth = MIN_LEADING_WIDTH): number {
  const { width, isWide } = useLayout();
  const visibleCount = Math.ceil((width - leadingWidth) / MIN_CHIP_WIDTH);
  return useDeferredValue(useValueAfterPaint(Infinity, isWide ? Infinity : visibleCount));
}
