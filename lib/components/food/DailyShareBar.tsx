import type { ReactNode } from 'react';

import type { DailyShare } from '@/lib/nutrition/dailyShare';
import { gradients } from '@/lib/theme/themes';

import { ValueBar } from '../ui/ValueBar';

/** A bar whose track is one day. */
export function DailyShareBar({ share }: { share: DailyShare }): ReactNode {
  const gradient = share.isCeiling ? gradients.negative : gradients.primary;
  return <ValueBar fraction={Math.min(1, share.percent / 100)} gradient={gradient} />;
}
