import { describeServing } from '@/lib/nutrition/basis';
import { describeDailyShare } from '@/lib/nutrition/dailyShare';
import { FOOD_GROUP_LABELS } from '@/lib/nutrition/food';
import { getShortName } from '@/lib/nutrition/nutrientNames';
import { formatQuantity, SCORE_UNIT } from '@/lib/nutrition/quantity';
import type { Medal, RowAmount, ValueRow } from '@/lib/nutrition/ranking/rankedRow';
import type { RankingSubject } from '@/lib/nutrition/ranking/rankingSubject';

/** Returns the serving that a row's value or one of its amounts is for, if any is. */
export function describeRowServing(
  { food, amounts }: ValueRow,
  subject: RankingSubject
): string | null {
  const isPerServing = [subject, ...amounts].some(({ basis }) => basis === 'serving');
  return isPerServing ? describeServing(food.serving) : null;
}

/** Names an amount's basis only where it differs from the list's, or else from 100 g. */
export function describeAmount(
  { nutrient, quantity, basis, basisText }: RowAmount,
  subject: RankingSubject
): string {
  const text = `${getShortName(nutrient)} ${formatQuantity(quantity)}`;
  const listBasis = subject.basis ?? 'eaten';
  return basis === listBasis ? text : `${text} ${basisText}`;
}

/** Returns a row's accessibility label, which carries the source's full name. */
export function describeRow(
  row: ValueRow & { medal?: Medal | null },
  subject: RankingSubject,
  sourceLabel: string | null
): string {
  const { food, quantity, dailyShare } = row;
  const parts = [
    food.name,
    (quantity.unit === SCORE_UNIT ? 'score ' : '') + formatQuantity(quantity),
    subject.basis === 'serving' && `per ${describeServing(food.serving)}`,
    dailyShare && describeDailyShare(dailyShare),
    row.medal && `${row.medal} medal`,
    FOOD_GROUP_LABELS[food.group],
    sourceLabel,
    ...row.amounts.map((amount) => describeAmount(amount, subject)),
    row.isPartial && 'partial data',
    ...row.warnings,
  ];
  return parts.filter(Boolean).join(', ');
}
