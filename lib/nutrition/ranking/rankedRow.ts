import type { Food } from '../food';
import { formatCount } from '../numbers';
import { formatQuantityRange, type Quantity } from '../quantity';
import type { Ranking } from './ranking';

const MEDALS = ['gold', 'silver', 'bronze'] as const;
export type Medal = (typeof MEDALS)[number];

export interface RankedRow {
  food: Food;
  /** Null for a further form listed under its variant group's row. */
  rank: number | null;
  medal: Medal | null;
  quantity: Quantity;
  /** The value ÷ the ranking's largest magnitude, from −1 to 1. */
  barFraction: number;
  isPartial: boolean;
  warnings: readonly string[];
  /** For a variant group with further forms, text such as "+3 forms, 63–1,804 mg". */
  formsSummary: string | null;
}

/** Returns the row of a food that has no rank of its own. */
export function getFormRow({ foods, metric, maxMagnitude }: Ranking, foodIndex: number): RankedRow {
  const fraction = maxMagnitude === 0 ? 0 : metric.values[foodIndex] / maxMagnitude;
  return {
    food: foods[foodIndex],
    rank: null,
    medal: null,
    quantity: metric.getQuantity(foodIndex),
    barFraction: Math.max(-1, Math.min(1, fraction)),
    isPartial: metric.partialFlags?.[foodIndex] === 1,
    warnings: metric.getWarnings(foodIndex),
    formsSummary: null,
  };
}

function summarizeForms({ metric, formsByGroup }: Ranking, food: Food): string | null {
  const forms = formsByGroup.get(food.variantGroup) ?? [];
  if (forms.length < 2) return null;
  const { values, getQuantity } = metric;
  const lowest = forms.reduce((best, index) => (values[index] < values[best] ? index : best));
  const highest = forms.reduce((best, index) => (values[index] > values[best] ? index : best));
  const range = formatQuantityRange(getQuantity(lowest), getQuantity(highest));
  return `+${formatCount(forms.length - 1, 'form')}, ${range}`;
}

export function getRankedRow(ranking: Ranking, position: number): RankedRow {
  const row = getFormRow(ranking, ranking.foodIndexes[position]);
  const rank = ranking.ranks[position];
  const isInPartialList = ranking.partialPosition !== null && position >= ranking.partialPosition;
  const medal = rank <= MEDALS.length && !isInPartialList ? MEDALS[rank - 1] : null;
  return { ...row, rank, medal, formsSummary: summarizeForms(ranking, row.food) };
}

/** Returns the first `maxCount` rows as displayed. */
export function listTopRows(ranking: Ranking, maxCount: number): RankedRow[] {
  const rowCount = Math.min(maxCount, ranking.foodIndexes.length - ranking.firstPosition);
  return Array.from({ length: rowCount }, (_, offset) =>
    getRankedRow(ranking, ranking.firstPosition + offset)
  );
}
