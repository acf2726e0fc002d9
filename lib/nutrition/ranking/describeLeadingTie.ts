import { formatCount } from '../numbers';
import { formatQuantity } from '../quantity';
import type { Ranking } from './ranking';

/** Returns text such as "198 foods tie at 0 mg". `ranking` has at least one row. */
export function describeLeadingTie({ getFoodIndex, leadingTieCount, metric }: Ranking): string {
  const quantity = { ...metric.getQuantity(getFoodIndex(0)), isTrace: false };
  return `${formatCount(leadingTieCount, 'food')} tie at ${formatQuantity(quantity)}`;
}
