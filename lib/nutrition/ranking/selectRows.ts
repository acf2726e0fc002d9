import type { Food } from '../food';
import { concatIndexes, partitionByValue, type FoodIndexes } from '../foodIndexes';
import { selectByFields, type FoodList } from '../foodList';
import type { Metric } from './metric';
import type { PersonalSelection } from './personalSelection';
import type { RankingQuery } from './rankingQuery';
import { selectTypicalForms } from './selectTypicalForms';

export interface RowSelection {
  /** The foods that have a row, in name order. */
  rowIndexes: FoodIndexes;
  /** How many forms the row of `food` stands for, including its own. */
  countForms(food: Food): number;
  /** Lists those forms, in name order. */
  listFormIndexes(food: Food): FoodIndexes;
}

/** Separates the foods that get a row from those that no filter removes, but that get none. */
export function selectRows(
  foods: FoodList,
  selection: PersonalSelection,
  { values, partialFlags }: Metric,
  { view, context: { focusedFoodIndex } }: RankingQuery
): { rows: RowSelection; omittedIndexes: FoodIndexes } {
  const [valuedIndexes, unvaluedIndexes] = partitionByValue(selection.foodIndexes, values);
  const omittedIndexes = concatIndexes(
    selection.unmeasuredIndexes,
    selection.restrictedIndexes,
    selection.excessIndexes,
    unvaluedIndexes
  );
  if (!view.groupVariants) {
    const rows: RowSelection = {
      rowIndexes: valuedIndexes,
      countForms: () => 1,
      listFormIndexes: (food) => Int32Array.of(food.index),
    };
    return { rows, omittedIndexes };
  }

  const preferences = { focusedFoodIndex, partialFlags };
  const { typicalIndexes, formCounts } = selectTypicalForms(foods, valuedIndexes, preferences);
  const rows: RowSelection = {
    rowIndexes: typicalIndexes,
    countForms: (food) => formCounts[food.variantGroup],
    listFormIndexes: ({ index, variantGroup }) =>
      formCounts[variantGroup] > 0
        ? selectByFields(foods, { variantGroup: (group) => group === variantGroup }, valuedIndexes)
        : Int32Array.of(index),
  };
  const hasNoRow = (group: number): boolean => formCounts[group] === 0;
  const omittedForms = selectByFields(foods, { variantGroup: hasNoRow }, omittedIndexes);
  return { rows, omittedIndexes: selectTypicalForms(foods, omittedForms).typicalIndexes };
}
