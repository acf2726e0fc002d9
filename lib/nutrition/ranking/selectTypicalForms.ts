import type { Food } from '../food';

/**
 * Keeps the most typical form of each variant group among `foodIndexes`, in their order. A form
 * with a lower `getPriority` is kept before a more typical one.
 */
export function selectTypicalForms(
  foods: readonly Food[],
  foodIndexes: readonly number[],
  getPriority: (foodIndex: number) => number = () => 0
): number[] {
  const compareForms = (first: number, second: number): number =>
    getPriority(first) - getPriority(second) || foods[first].formOrder - foods[second].formOrder;

  const formByGroup = new Map<number, number>();
  foodIndexes.forEach((index) => {
    const { variantGroup } = foods[index];
    const bestIndex = formByGroup.get(variantGroup);
    if (bestIndex === undefined || compareForms(index, bestIndex) < 0) {
      formByGroup.set(variantGroup, index);
    }
  });
  return foodIndexes.filter((index) => formByGroup.get(foods[index].variantGroup) === index);
}
