import type { DailyTargets } from '@/lib/nutrition/dailyShare';
import { DAILY_VALUE_TARGETS } from '@/lib/nutrition/dailyValues';

/** Returns the targets against which every screen and handout measures a share of the day. */
export function useDailyTargets(): DailyTargets {
  return DAILY_VALUE_TARGETS;
}
