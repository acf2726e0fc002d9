import { encodeOrigin, NO_VALUE_ORIGIN, TOP_AMOUNT_COUNT } from '@/lib/catalog/schema';
import { scaleToPortion } from '@/lib/nutrition/basis';
import type { FoodAmount } from '@/lib/nutrition/column';

import type { Row } from './createRows';
import { encodeCodes } from './encodeCodes';
import type { CatalogFood } from './mergeFoods';

export function createFoodValueRows(
  nutrientIds: readonly string[],
  foods: readonly CatalogFood[]
): Row[] {
  return foods.map((food) => {
    const values = nutrientIds.map((id) => food.values.get(id));
    const measuredValues = values.filter((value) => value !== undefined);
    const sampleCounts = measuredValues.map((value) => value.sampleCount ?? 0);
    return {
      food_index: food.index,
      origins: values
        .map((value) => (value ? encodeOrigin(value.origin) : NO_VALUE_ORIGIN))
        .join(''),
      amounts: JSON.stringify(measuredValues.map((value) => value.amount)),
      sample_counts: sampleCounts.some((count) => count > 0) ? JSON.stringify(sampleCounts) : null,
    };
  });
}

export function createValueColumnRows(
  nutrientIds: readonly string[],
  foods: readonly CatalogFood[]
): Row[] {
  return nutrientIds.map((id, columnIndex) => {
    const amounts = foods.map((food) => food.values.get(id)?.amount ?? null);
    const distinctAmounts = [...new Set([null, ...amounts])];
    const traceFoods = foods.filter((food) => food.values.get(id)?.origin === 'trace');
    return {
      column_index: columnIndex,
      nutrient_id: id,
      trace_indexes: JSON.stringify(traceFoods.map((food) => food.index)),
      amounts: JSON.stringify(distinctAmounts),
      codes: encodeCodes(amounts, distinctAmounts),
    };
  });
}

export function createTopAmountRows(
  nutrientIds: readonly string[],
  foods: readonly CatalogFood[]
): Row[] {
  return nutrientIds.map((id) => {
    const foodAmounts = foods
      .flatMap(({ index, values, serving }) => {
        const amount = values.get(id)?.amount;
        if (amount === undefined) return [];
        return { index, amount, servingAmount: scaleToPortion(amount, serving.grams) };
      })
      .sort((first, second) => second.servingAmount - first.servingAmount)
      .slice(0, TOP_AMOUNT_COUNT)
      .map(({ index, amount }): FoodAmount => [index, amount]);
    return { nutrient_id: id, food_amounts: JSON.stringify(foodAmounts) };
  });
}
