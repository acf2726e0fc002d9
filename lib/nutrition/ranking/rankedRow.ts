import type { DailyShare } from '../dailyShare';
import type { Food } from '../food';
import { formatQuantityRange, type Quantity } from '../quantity';
import type { AmountColumn } from './amountColumn';
import type { Ranking } from './ranking';
import { sortByValue } from './sortByValue';
import type { ValueRange } from './sortedList';

const MEDALS = ['gold', 'silver', 'bronze'] as const;
export type Medal = (typeof MEDALS)[number];

export interface RowAmount extends Pick<AmountColumn, 'nutrient' | 'basis' | 'basisText'> {
  quantity: Quantity;
}

/** What a ranking says about one food, apart from its place. */
export interface ValueRow {
  food: Food;
  quantity: Quantity;
  /** Null unless the basis is an amount eaten and the nutrient has a daily target. */
  dailyShare: DailyShare | null;
  /** One for each of `Ranking.amountColumns`. */
  amounts: readonly RowAmount[];
  /** From −1 to 1: the value ÷ the list's largest magnitude of the same sign. */
  barFraction: number;
  isPartial: boolean;
  warnings: readonly string[];
}

export interface RankedRow extends ValueRow {
  rank: number;
  medal: Medal | null;
  /** How many forms the row stands for, including its own. */
  formCount: number;
}

/** The forms of one food that pass a ranking's filters, in its order. */
export interface FormList {
  foodIndexes: readonly number[];
  /** Such as "63–1,804 mg". */
  rangeText: string;
  valueRange: ValueRange;
}

function getBarFraction(value: number, { minimum, maximum }: ValueRange): number {
  if (value === 0) return 0;
  return value / (value > 0 ? maximum : -minimum);
}

export function getValueRow(
  { foods, metric, amountColumns, getWarnings }: Ranking,
  foodIndex: number,
  valueRange: ValueRange
): ValueRow {
  return {
    food: foods.get(foodIndex),
    quantity: metric.getQuantity(foodIndex),
    dailyShare: metric.getDailyShare?.(foodIndex) ?? null,
    amounts: amountColumns.map(({ nutrient, basis, basisText, getQuantity }) => ({
      nutrient,
      basis,
      basisText,
      quantity: getQuantity(foodIndex),
    })),
    barFraction: getBarFraction(metric.values[foodIndex], valueRange),
    isPartial: metric.partialFlags?.[foodIndex] === 1,
    warnings: getWarnings(foodIndex),
  };
}

function getMedal(ranking: Ranking, position: number): Medal | null {
  const { getFoodIndex, getRank, partialPosition, metric, order } = ranking;
  if (partialPosition !== null && position >= partialPosition) return null;
  const isZero = metric.values[getFoodIndex(position)] === 0;
  if (order === 'desc' && isZero && !metric.isRelative) return null;
  return MEDALS[getRank(position) - 1] ?? null;
}

export function getRankedRow(ranking: Ranking, position: number): RankedRow {
  const row = getValueRow(ranking, ranking.getFoodIndex(position), ranking.valueRange);
  return Object.assign(row, {
    rank: ranking.getRank(position),
    medal: getMedal(ranking, position),
    formCount: ranking.countForms(row.food),
  });
}

/** Returns the first `maxCount` rows as displayed. */
export function listTopRows(ranking: Ranking, maxCount: number): RankedRow[] {
  const rowCount = Math.min(maxCount, ranking.rowCount - ranking.firstPosition);
  return Array.from({ length: rowCount }, (_, offset) =>
    getRankedRow(ranking, ranking.firstPosition + offset)
  );
}

export function listForms({ listFormIndexes, metric, order }: Ranking, food: Food): FormList {
  const { values, getQuantity } = metric;
  const foodIndexes = sortByValue(listFormIndexes(food), values, order);
  const endIndexes = [foodIndexes[0], foodIndexes[foodIndexes.length - 1]];
  const [lowestIndex, highestIndex] = order === 'asc' ? endIndexes : endIndexes.reverse();
  return {
    foodIndexes,
    rangeText: formatQuantityRange(getQuantity(lowestIndex), getQuantity(highestIndex)),
    valueRange: { minimum: values[lowestIndex], maximum: values[highestIndex] },
  };
}
