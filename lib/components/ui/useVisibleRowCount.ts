import { useState } from 'react';

import { useLayout } from '@/lib/theme/useLayout';

/**
 * Returns an upper bound on the rows in view at mount, which a keyboard or a resize then leaves
 * unchanged. Both heights are lower bounds, in unscaled text.
 */
export function useVisibleRowCount(minRowHeight: number, minControlsHeight: number): number {
  const { height, fontScale } = useLayout();
  const rowHeight = minRowHeight * Math.min(1, fontScale);
  const [rowCount] = useState(Math.max(1, Math.ceil((height - minControlsHeight) / rowHeight)));
  return rowCount;
}
