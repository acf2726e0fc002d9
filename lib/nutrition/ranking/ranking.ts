import { createFlags, partitionByFlag, type FoodIndexes } from '../foodIndexes';
import type { FoodList } from '../foodList';
import { getShortName } from '../nutrientNames';
import type { AmountColumn } from './amountColumn';
import type { Metric } from './metric';
import { listOmissions, type Omission } from './omissions';
import type { PersonalSelection } from './personalSelection';
import type { RankingQuery } from './rankingQuery';
import type { SortOrder } from './rankingView';
import { createRankOrder, type RankOrder } from './rankOrder';
import { listExcessOmissions, listRestrictedOmissions } from './restrictedOmissions';
import { selectRows, type RowSelection } from './selectRows';
import { listB12Marks, type MarkReader } from '../person/foodMarks';
import type { Person } from '../person/person';

/** With grouped variants, both the rows and `omissions` hold one form of each food. */
export interface Ranking extends RankOrder, RowSelection {
  /** The whole catalog, with the person's servings. */
  foods: FoodList;
  metric: Metric;
  order: SortOrder;
  /** How many forms pass the filters, with or without a value. */
  selectedCount: number;
  /** How many more forms pass them, but may not be suggested to the person. */
  restrictedCount: number;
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

function listAllOmissions(
  foods: FoodList,
  omittedIndexes: FoodIndexes,
  { restrictedFlags, excessIndexes, limitColumns }: PersonalSelection,
  metric: Metric,
  readMarks: MarkReader,
  person: Person
): Omission[] {
  const [restrictedIndexes, allowedIndexes] = partitionByFlag(omittedIndexes, restrictedFlags);
  const [omittedExcessIndexes, unrankedIndexes] = partitionByFlag(
    allowedIndexes,
    createFlags(excessIndexes, foods.length)
  );
  const limitInputs = limitColumns.map(({ nutrient, amounts, lowerBounds }) => ({
    name: getShortName(nutrient),
    amounts,
    lowerBounds,
  }));
  const inputs = [...metric.requiredInputs, ...limitInputs];
  return [
    ...listRestrictedOmissions(foods, restrictedIndexes, person),
    ...listExcessOmissions(foods, omittedExcessIndexes, readMarks),
    ...listOmissions(foods, unrankedIndexes, inputs, metric.exclusion),
  ];
}

export function createRanking(
  foods: FoodList,
  selection: PersonalSelection,
  metric: Metric,
  readMarks: MarkReader,
  query: RankingQuery
): Ranking {
  const { view, context, subject } = query;
  const { foodIndexes, limitColumns, restrictedIndexes, excessIndexes } = selection;
  const { rows, omittedIndexes } = selectRows(foods, selection, metric, query);
  return {
    ...rows,
    ...createRankOrder(rows.rowIndexes, metric, view),
    foods,
    metric,
    order: view.order,
    selectedCount: foodIndexes.length,
    restrictedCount: restrictedIndexes.length + excessIndexes.length,
    amountColumns: listAmountColumns(metric, limitColumns.slice(0, view.limits.length)),
    presetAmountColumns: limitColumns.slice(view.limits.length),
    omissions: listAllOmissions(
      foods,
      omittedIndexes,
      selection,
      metric,
      readMarks,
      context.person
    ),
    caution: metric.getCaution?.(rows.rowIndexes) ?? null,
    readMarks,
    getWarnings(index) {
      const marks = [...readMarks(index), ...listB12Marks(foods.get(index), subject.inputIds)];
      return [...marks.map((mark) => mark.text), ...(metric.getWarnings?.(index) ?? [])];
    },
  };
}
