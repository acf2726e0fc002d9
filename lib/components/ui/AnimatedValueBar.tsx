import type { ReactNode } from 'react';

import { useValueAfterPaint } from '@/lib/scheduling/useValueAfterPaint';

import { useTransitionMs } from './useTransitionMs';
import { ValueBar } from './ValueBar';

/** A transition's first frame shows the previous value, so it starts after that frame is painted. */
export function AnimatedValueBar({ fraction }: { fraction: number }): ReactNode {
  const transitionMs = useValueAfterPaint(useTransitionMs(), 0);
  const paintedFraction = useValueAfterPaint(fraction, fraction);
  return (
    <ValueBar
      fraction={transitionMs > 0 ? paintedFraction : fraction}
      transitionMs={transitionMs}
    />
  );
}
