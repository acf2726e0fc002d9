import { useLayout } from '@/lib/theme/useLayout';

/** Returns an upper bound on the rows in view. Both heights are lower bounds, in unscaled text. */
export function useVisibleRowCount(minRowHeight: number, minControlsHeight: number): number {
  const { height, fontScale } = useLayout();
  return Math.max(
    1,
    Math.ceil((height - minControlsHeight) / minRowHeight / Math.min(1, fontScale))
  );
}
