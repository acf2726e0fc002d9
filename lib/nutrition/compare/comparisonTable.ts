import { groupByCategory } from '../groupByCategory';
import { LOWER_BOUND_SIGN } from '../quantity';
import type { FoodSort } from './compareView';
import { explainCellShares, type Comparison } from './comparison';
import type { ComparisonRow } from './comparisonRow';
import { isSignificant } from './difference';
import { sortFoods, type FoodColumn } from './sortFoods';

export interface TableOptions {
  significantOnly: boolean;
  sort: FoodSort | null;
  /** The nutrients that match the filter field, or null if it is empty. */
  matchingIds: ReadonlySet<string> | null;
  expandedTitles: readonly string[];
}

export interface TableCategory {
  title: string;
  openRows: ComparisonRow[];
  /** The rows that show only while the category is expanded. */
  foldedRows: ComparisonRow[];
  isExpanded: boolean;
}

/** A comparison as the user has filtered and sorted it. The screen and every export read one. */
export interface ComparisonTable {
  comparison: Comparison;
  options: TableOptions;
  columns: readonly FoodColumn[];
  /** The rows that pass the filters, folded or not. */
  rows: readonly ComparisonRow[];
  categories: readonly TableCategory[];
}

export const DEFAULT_TABLE_OPTIONS: TableOptions = {
  significantOnly: false,
  sort: null,
  matchingIds: null,
  expandedTitles: [],
};

export function createComparisonTable(
  comparison: Comparison,
  options = DEFAULT_TABLE_OPTIONS
): ComparisonTable {
  const { significantOnly, sort, matchingIds, expandedTitles } = options;
  const rows = comparison
    .listRows()
    .filter((row) => !significantOnly || isSignificant(row.differencePercent))
    .filter((row) => !matchingIds || matchingIds.has(row.nutrient.id));

  const summarizedIds = comparison.summary.flatMap((statement) => statement.nutrientIds);
  const isOpen = ({ nutrient }: ComparisonRow): boolean =>
    matchingIds !== null || nutrient.isCompareCore || summarizedIds.includes(nutrient.id);
  const categories = groupByCategory(rows, (row) => row.nutrient).map(({ title, items }) => ({
    title,
    openRows: items.filter(isOpen),
    foldedRows: items.filter((row) => !isOpen(row)),
    isExpanded: expandedTitles.includes(title),
  }));
  return { comparison, options, columns: sortFoods(comparison, sort), rows, categories };
}

export function listShownRows({
  openRows,
  foldedRows,
  isExpanded,
}: TableCategory): ComparisonRow[] {
  return isExpanded ? [...openRows, ...foldedRows] : openRows;
}

const TABLE_NOTE =
  'The highest value in each row is bold. The difference is the gap between the highest and the lowest, as a share of the highest. A dash means no data, not zero.';
const LOWER_BOUND_NOTE = `${LOWER_BOUND_SIGN} means “at least”: a part of the food is not measured.`;

export function explainTable(comparison: Comparison): string {
  const hasLowerBound = comparison
    .listRows()
    .some(({ cells }) => cells.some(({ quantity }) => quantity?.isLowerBound));
  return [TABLE_NOTE, hasLowerBound && LOWER_BOUND_NOTE, explainCellShares(comparison)]
    .filter(Boolean)
    .join(' ');
}
