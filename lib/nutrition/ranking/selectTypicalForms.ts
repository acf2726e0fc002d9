import type { FoodList } from '../foodList';

/**
 * Keeps the most typical form of each variant group among `foodIndexes`, in their order. A form
 * with a lower `getPriority` is kept before a more typical one.
 */
export function selectTypicalForms(
  foods: FoodList,
  foodIndexes: readonly number[],
  getPriority: (foodIndex: number) => number = () => 0
): number[] {
  const formOrders = foods.getField('formOrder');
  const variantGroups = foods.getField('variantGroup');
  const compareForms = (first: number, second: number): number =>
    getPriority(first) - getPriority(second) || formOrders[first] - formOrders[second];

  const formByGroup = new Map<number, number>();
  foodIndexes.forEach((index) => {
    const variantGroup = variantGroups[index];
    const bestIndex = formByGroup.get(variantGroup);
    if (bestIndex === undefined || compareForms(index, bestIndex) < 0) {
      formByGroup.set(variantGroup, index);
    }
  });
  return foodIndexes.filter((index) => formByGroup.get(variantGroups[index]) === index);
}
