import { useBatchedCount } from '@/lib/scheduling/useBatchedCount';
import { useLayout } from '@/lib/theme/useLayout';

/** Lower bounds, with the gap after each. */
const MIN_LEADING_WIDTH = 110;
const MIN_CHIP_WIDTH = 70;
/** An update from a timer, such as a search's results, waits for the batch that is rendering. */
const BATCH_SIZE = 2;

/**
 * Returns how many of `totalCount` chips to mount after the first `leadingWidth` of a `ChipRow`:
 * those that can be in view, and more after each paint.
 */
export function useMountedChipCount(totalCount: number, leadingWidth = MIN_LEADING_WIDTH): number {
  const { width, isWide } = useLayout();
  const visibleCount = isWide ? totalCount : Math.ceil((width - leadingWidth) / MIN_CHIP_WIDTH);
  return useBatchedCount(totalCount, visibleCount, BATCH_SIZE);
}
