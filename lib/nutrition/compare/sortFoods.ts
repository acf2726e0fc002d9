import { isTie } from '../numbers';
import { getShortName, uncapitalizeName } from '../nutrientNames';
import type { ComparedFood } from './comparedFood';
import type { FoodSort } from './compareView';
import { isPair, type Comparison } from './comparison';

export interface FoodColumn {
  food: ComparedFood;
  /** The food's index in `Comparison.foods` and in each row's cells. */
  index: number;
  /** The shared rank by the sorted nutrient. Null without a sort or a value. */
  rank: number | null;
}

/** Returns the table's columns from left to right. Foods without a value go last. */
export function sortFoods(comparison: Comparison, sort: FoodSort | null): FoodColumn[] {
  const { foods, listRows } = comparison;
  const [sortedRow] = listRows(({ id }) => id === sort?.nutrientId);
  if (!sort || !sortedRow || isPair(comparison)) {
    return foods.map((food, index) => ({ food, index, rank: null }));
  }

  // A lower bound cannot show that a food is low in something.
  const quantities = sortedRow.cells.map(({ quantity }) =>
    sort.order === 'asc' && quantity?.isLowerBound ? null : quantity
  );
  const values = quantities.flatMap((quantity) => quantity?.value ?? []);
  const countPreceding = (value: number): number =>
    values
      .filter((other) => !isTie(other, value))
      .filter((other) => (sort.order === 'desc' ? other > value : other < value)).length;
  const lastRank = foods.length + 1;
  return foods
    .map((food, index) => {
      const quantity = quantities[index];
      return { food, index, rank: quantity && countPreceding(quantity.value) + 1 };
    })
    .sort(
      (first, second) =>
        (first.rank ?? lastRank) - (second.rank ?? lastRank) || first.index - second.index
    );
}

/** Names the sorted nutrient, whose row can be folded or filtered out, or else says how to sort. */
export function describeSort(comparison: Comparison, sort: FoodSort | null): string | null {
  if (isPair(comparison)) return null;
  const [row] = comparison.listRows(({ id }) => id === sort?.nutrientId);
  return row ? `Sorted by ${uncapitalizeName(getShortName(row.nutrient))}` : 'Tap a row to sort';
}
