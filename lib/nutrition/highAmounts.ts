import { scaleToPortion } from './basis';
import { getMinimumAmounts, type FoodAmount, type NutrientColumn } from './column';
import type { FoodList } from './foodList';

/** Returns a test of whether a food's serving has at least `minServingAmount` of a nutrient. */
export function createHighAmountTest(
  foods: FoodList,
  minServingAmount: number
): (foodIndex: number, amountPer100g: number) => boolean {
  const { readValue } = foods.getField('serving');
  return (index, amount) => scaleToPortion(amount, readValue(index).grams) >= minServingAmount;
}

/** Computes the result of `loadHighAmounts` from a whole column. */
export function findHighAmounts(
  foods: FoodList,
  column: NutrientColumn,
  minServingAmount: number
): FoodAmount[] {
  const isHighAmount = createHighAmountTest(foods, minServingAmount);
  const highAmounts: FoodAmount[] = [];
  getMinimumAmounts(column).forEach((amount, index) => {
    if (isHighAmount(index, amount)) highAmounts.push([index, amount]);
  });
  return highAmounts;
}
