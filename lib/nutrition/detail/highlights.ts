import {
  findTableRow,
  hasShareOfEquivalents,
  type NutrientTable,
  type NutrientTableRow,
} from './nutrientTable';
import { HIGH_SHARE_PERCENT } from '../dailyShare';
import { isDefaultGoal } from '../isDefaultGoal';
import { isAtLeast } from '../numbers';

export const MIN_RICHEST_PERCENT = 5;

/** The amount in a portion from which a limited nutrient without a daily ceiling is high. */
const HIGH_AMOUNTS = new Map([
  // A fifth of the US Daily Values.
  ['saturated-fat', 4],
  ['cholesterol', 60],
  ['added-sugars', 10],
  ['sodium', 460],
  // A fifth of the EU's reference intake of 90 g.
  ['sugars', 18],
  // A fifth of the 400 mg a day that the FDA cites for healthy adults.
  ['caffeine', 80],
  // A fifth of a US standard drink of 14 g.
  ['alcohol', 2.8],
  // The least that a US label must declare.
  ['trans-fat', 0.5],
]);

/** Rows without a share come last. */
function compareByShare(first: NutrientTableRow, second: NutrientTableRow): number {
  return (second.dailyShare?.percent ?? -1) - (first.dailyShare?.percent ?? -1);
}

/** Returns the nutrients of which the portion gives the largest share of the day, largest first. */
export function listRichestRows(
  rows: readonly NutrientTableRow[],
  maxCount: number
): NutrientTableRow[] {
  return rows
    .filter(({ nutrient }) => isDefaultGoal(nutrient))
    .filter((row) => !hasShareOfEquivalents(row))
    .filter(
      ({ dailyShare }) =>
        dailyShare && !dailyShare.isCeiling && isAtLeast(dailyShare.percent, MIN_RICHEST_PERCENT)
    )
    .sort(compareByShare)
    .slice(0, maxCount);
}

function isHighRow({ nutrient, portionAmount, dailyShare }: NutrientTableRow): boolean {
  if (dailyShare) return dailyShare.isCeiling && isAtLeast(dailyShare.percent, HIGH_SHARE_PERCENT);
  const highAmount = HIGH_AMOUNTS.get(nutrient.id);
  return portionAmount !== null && highAmount !== undefined && isAtLeast(portionAmount, highAmount);
}

/** Returns the nutrients that people limit and that the portion is high in. */
export function listHighLimitedRows(table: NutrientTable): NutrientTableRow[] {
  // Where the added part is known, total sugars would flag plain fruit and milk, or repeat it.
  const hasAddedSugars = Boolean(findTableRow(table, 'added-sugars')?.portion);
  const isRedundant = (row: NutrientTableRow): boolean =>
    row.nutrient.id === 'sugars' && hasAddedSugars && row.dailyShare === null;
  return table.rows.filter((row) => isHighRow(row) && !isRedundant(row)).sort(compareByShare);
}
