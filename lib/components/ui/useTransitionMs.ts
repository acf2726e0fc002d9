import { useReducedMotion } from 'react-native-reanimated';

import { TRANSITION_MS } from '@/lib/theme/tokens';

export function useTransitionMs(): number {
  return useReducedMotion() ? 0 : TRANSITION_MS;
}
