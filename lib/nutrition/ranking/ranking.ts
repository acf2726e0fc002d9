import type { FoodList } from '../foodList';
import { getShortName } from '../nutrientNames';
import type { AmountColumn } from './amountColumn';
import type { Metric } from './metric';
import { listOmissions, type Omission } from './omissions';
import type { RankingQuery } from './rankingQuery';
import type { SortOrder } from './rankingView';
import { createRankOrder, type RankOrder } from './rankOrder';
import { listExcessOmissions, listRestrictedOmissions } from './restrictedOmissions';
import type { FoodSelection } from './selectFoods';
import { selectTypicalForms } from './selectTypicalForms';
import { listB12Marks, type MarkReader } from '../person/foodMarks';
import type { RestrictionTest } from '../person/restrictions';

/** With grouped variants, both the rows and `omissions` hold one form of each food. */
export interface Ranking extends RankOrder {
  /** The whole catalog, with the person's servings. */
  foods: FoodList;
  metric: Metric;
  order: SortOrder;
  /** How many forms pass the filters, with or without a value. */
  selectedCount: number;
  /** How many more forms pass them, but may not be suggested to the person. */
  restrictedCount: number;
  /** The forms that pass the filters and have a value, by `Food.variantGroup`. Empty if ungrouped. */
  formsByGroup: ReadonlyMap<number, readonly number[]>;
  /** The amounts that each row shows: a ratio's two nutrients, then those that the user limited. */
  amountColumns: readonly AmountColumn[];
  /** The amounts that a preset limits. Rows omit them, and a handout lists them. */
  presetAmountColumns: readonly AmountColumn[];
  omissions: readonly Omission[];
  /** A caution about the list as a whole. */
  caution: string | null;
  /** Gives the marks that a food has for the person. */
  readMarks: MarkReader;
  /** Gives the texts of those marks, and of the warnings that hold for anyone. */
  getWarnings(foodIndex: number): string[];
}

/** A selection whose `foodIndexes` holds only what may be suggested to the person. */
interface PersonalSelection extends FoodSelection {
  /** Indexes of the foods that pass every filter, but are restricted. */
  restrictedIndexes: readonly number[];
  /** Indexes of the foods that a recommendation omits, because a serving passes a maximum. */
  excessIndexes: ReadonlySet<number>;
  isRestricted: RestrictionTest;
  readMarks: MarkReader;
}

function groupForms(
  variantGroups: readonly number[],
  foodIndexes: readonly number[]
): Map<number, number[]> {
  const formsByGroup = new Map<number, number[]>();
  foodIndexes.forEach((foodIndex) => {
    const variantGroup = variantGroups[foodIndex];
    const forms = formsByGroup.get(variantGroup);
    if (forms) forms.push(foodIndex);
    else formsByGroup.set(variantGroup, [foodIndex]);
  });
  return formsByGroup;
}

function getColumnKey({ nutrient, basis }: AmountColumn): string {
  return `${nutrient.id} ${basis}`;
}

export function listDistinctColumns(columns: readonly AmountColumn[]): AmountColumn[] {
  return [...new Map(columns.map((column) => [getColumnKey(column), column])).values()];
}

function listAmountColumns(
  { valueColumn, inputColumns = [] }: Metric,
  limitColumns: readonly AmountColumn[]
): AmountColumn[] {
  const valueKey = valueColumn && getColumnKey(valueColumn);
  return listDistinctColumns([...inputColumns, ...limitColumns]).filter(
    (column) => getColumnKey(column) !== valueKey
  );
}

export function createRanking(
  foods: FoodList,
  selection: PersonalSelection,
  metric: Metric,
  { view, context, subject }: RankingQuery
): Ranking {
  const { foodIndexes, limitColumns, excessIndexes, isRestricted, readMarks } = selection;
  const { values, partialFlags } = metric;
  let rowIndexes: number[] = [];
  let omittedIndexes = selection.unmeasuredIndexes.concat(selection.restrictedIndexes, [
    ...excessIndexes,
  ]);
  for (let position = 0, rowCount = 0; position < foodIndexes.length; position++) {
    const index = foodIndexes[position];
    // Only NaN fails this. On Hermes, calling `Number.isNaN` and `push` doubles the loop's time.
    if (values[index] >= -Infinity) rowIndexes[rowCount++] = index;
    else omittedIndexes.push(index);
  }

  let formsByGroup = new Map<number, number[]>();
  if (view.groupVariants) {
    const variantGroups = foods.getField('variantGroup');
    formsByGroup = groupForms(variantGroups, rowIndexes);
    // A form with all of a formula's values is preferred to one with partial data.
    rowIndexes = selectTypicalForms(foods, rowIndexes, (index) =>
      index === context.focusedFoodIndex ? -1 : (partialFlags?.[index] ?? 0)
    );
    omittedIndexes = selectTypicalForms(
      foods,
      omittedIndexes.filter((index) => !formsByGroup.has(variantGroups[index]))
    );
  }

  const restrictedIndexes = omittedIndexes.filter(isRestricted);
  const omittedExcessIndexes = omittedIndexes.filter((index) => excessIndexes.has(index));
  const unrankedIndexes = omittedIndexes.filter(
    (index) => !isRestricted(index) && !excessIndexes.has(index)
  );
  const limitInputs = limitColumns.map(({ nutrient, amounts, lowerBounds }) => ({
    name: getShortName(nutrient),
    amounts,
    lowerBounds,
  }));
  const inputs = [...metric.requiredInputs, ...limitInputs];
  return {
    ...createRankOrder(rowIndexes, metric, view),
    foods,
    metric,
    order: view.order,
    selectedCount: foodIndexes.length,
    restrictedCount: selection.restrictedIndexes.length + excessIndexes.size,
    formsByGroup,
    amountColumns: listAmountColumns(metric, limitColumns.slice(0, view.limits.length)),
    presetAmountColumns: limitColumns.slice(view.limits.length),
    omissions: [
      ...listRestrictedOmissions(foods, restrictedIndexes, context.person),
      ...listExcessOmissions(foods, omittedExcessIndexes, readMarks),
      ...listOmissions(foods, unrankedIndexes, inputs, metric.exclusion),
    ],
    caution: metric.getCaution?.(rowIndexes) ?? null,
    readMarks,
    getWarnings(index) {
      const marks = [...readMarks(index), ...listB12Marks(foods.get(index), subject.inputIds)];
      return [...marks.map((mark) => mark.text), ...(metric.getWarnings?.(index) ?? [])];
    },
  };
}
