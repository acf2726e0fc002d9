import { TRANSITION_MS } from '@/lib/theme/tokens';
import { useIsMotionReduced } from '@/lib/theme/useIsMotionReduced';

export function useTransitionMs(): number {
  return useIsMotionReduced() ? 0 : TRANSITION_MS;
}
